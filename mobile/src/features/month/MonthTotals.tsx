import { formatCents, formatShortAmount } from '@wagelight/core/money/format';
import { monthFigures, type MonthSource } from '@wagelight/core/month/figures';
import { formatDuration, monthName, speakDuration } from '@wagelight/core/time/format';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement, ReactNode } from 'react';
import { useLiveWords } from '../../store/useLive';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { StatTile, StatTiles } from '../../ui/StatTile';
import { Text } from '../../ui/Text';
import { ClientShares } from './ClientShares';
import { ClimbChart } from './ClimbChart';
import { StandingLine } from './StandingLine';

interface MonthTotalsProps {
  source: MonthSource;
  /** Stands under the tiles, and is not redrawn as the clock runs. */
  children: ReactNode;
}

export function MonthTotals({ source, children }: MonthTotalsProps): ReactElement {
  const figures = useLiveWords(at => monthFigures(source, at));
  const { seconds, gross, takeHome, remaining, progress } = figures;
  return (
    <>
      <Card>
        <Column
          accessible
          role="group"
          aria-label={`Gross: ${formatCents(gross)}, estimate, ${speakDuration(seconds)} worked`}
        >
          <Row wrap>
            <Text variant="label" ink="muted" grow>
              Gross · estimate
            </Text>
            {seconds > 0 && (
              <Text variant="small" ink="muted">
                {formatDuration(seconds)} worked
              </Text>
            )}
          </Row>
          <Text variant="figure" figures>
            {formatCents(gross)}
          </Text>
        </Column>
        {seconds > 0 ? (
          <ClimbChart source={source} figures={figures} />
        ) : (
          <Text ink="muted">
            No work is recorded in {monthName(source.month)}. Time on the clock adds up here.
          </Text>
        )}
        {source.threshold && progress && (
          <Column>
            <Text variant="small" ink="muted">
              {source.threshold.label}: {formatShortAmount(source.threshold.amount)}
            </Text>
            <StandingLine progress={progress} />
          </Column>
        )}
      </Card>
      <StatTiles>
        <StatTile label="Take-home" icon={Wallet} value={formatCents(takeHome)} hint="estimate" />
        <StatTile
          label="Remaining"
          icon={PiggyBank}
          tone={remaining < 0 ? 'danger' : undefined}
          value={formatCents(remaining)}
          hint="estimate"
        />
      </StatTiles>
      {children}
      {seconds > 0 && <ClientShares figures={figures} />}
    </>
  );
}
