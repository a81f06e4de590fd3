import type { Id } from '@wagelight/core/id';
import { formatCents } from '@wagelight/core/money/format';
import { Money } from '@wagelight/core/money/money';
import { amountField } from '@wagelight/core/money/typed';
import { againstClock } from '@wagelight/core/paychecks/againstClock';
import type { PayPeriod } from '@wagelight/core/paychecks/paycheck';
import { formatDuration, speakDuration } from '@wagelight/core/time/format';
import { readClockSource } from '@wagelight/record/paychecks/readPaycheckList';
import type { ReactElement } from 'react';
import { useRecordQuery } from '../../data/useRecordQuery';
import { useLive } from '../../store/useLive';
import { Card } from '../../ui/Card';
import { FactLine } from '../../ui/FactLine';
import { NotLoaded } from '../../ui/Loaded';
import { Text } from '../../ui/Text';
import { differenceWords } from './differenceWords';

interface ClockComparisonProps {
  id: Id;
  clientId: Id;
  period: PayPeriod;
  typedGross: string;
}

export function ClockComparison({
  period,
  typedGross,
  ...ids
}: ClockComparisonProps): ReactElement {
  const query = useRecordQuery(readClockSource, period);
  const { data: amount } = amountField.safeParse(typedGross);
  const paycheck = { ...ids, ...period, gross: Money.of(amount ?? '0').cents() };
  const clock = useLive(now => (query.isSuccess ? againstClock(query.data, now)(paycheck) : null));
  if (!clock) return <NotLoaded query={query} />;

  return (
    <Card label="Your timesheet for this period">
      <FactLine
        label="Time worked"
        value={formatDuration(clock.seconds)}
        spokenValue={speakDuration(clock.seconds)}
      />
      <FactLine label="Estimate" value={formatCents(clock.estimate)} />
      {amount !== undefined && (
        <Text weight="bold" ink={clock.difference < 0 ? 'warning' : 'neutral'}>
          {differenceWords(clock)}
        </Text>
      )}
    </Card>
  );
}
