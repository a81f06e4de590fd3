import { formatCents, formatShortAmount } from '@wagelight/core/money/format';
import { monthThreeWays, type MonthPay } from '@wagelight/core/paychecks/monthPay';
import { WAY_NAMES, WAYS, type Way } from '@wagelight/core/paychecks/threeWays';
import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import { useLive } from '../../store/useLive';
import { Card } from '../../ui/Card';
import { FactLine } from '../../ui/FactLine';
import { Text } from '../../ui/Text';

const MEANINGS: Record<Way, string> = {
  worked: 'What your timesheet comes to.',
  paid: 'Paychecks dated in the month.',
  byPeriod: 'Paychecks split over the days they cover.',
};

export function ThreeWaysCard({ pay }: { pay: MonthPay }): ReactNode {
  const ways = useLive(now => monthThreeWays(pay, now));
  if (!ways || (!pay.isOnBenefits && ways.over.length === 0)) return null;
  const overWords = pay.threshold ? `Over ${formatShortAmount(pay.threshold.amount)}. ` : '';

  return (
    <Card label="The month three ways">
      {WAYS.map(way => {
        const isOver = ways.over.includes(way);
        return (
          <FactLine
            key={way}
            label={WAY_NAMES[way]}
            value={formatCents(ways.totals[way])}
            hint={(isOver ? overWords : '') + MEANINGS[way]}
            weight="bold"
            ink={isOver ? 'warning' : undefined}
          />
        );
      })}
      <Divider />
      <Text variant="small" ink="muted">
        Supplemental Security Income (SSI) counts wages by pay date. Disability insurance (SSDI)
        also starts from the pay date, unless evidence such as a pay stub’s period shows that you
        earned the pay in another month.
      </Text>
    </Card>
  );
}
