import { formatCents } from '@wagelight/core/money/format';
import { changeSinceReport, type MonthPay } from '@wagelight/core/paychecks/monthPay';
import { WAY_NAMES } from '@wagelight/core/paychecks/threeWays';
import { formatDate } from '@wagelight/core/time/format';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useLive } from '../../../store/useLive';
import { Notice } from '../../../ui/Notice';

export function ChangeNotice({ pay }: { pay: MonthPay }): ReactNode {
  const navigation = useAppNavigation();
  const change = useLive(now => changeSinceReport(pay, now));
  if (!change) return null;

  const { id, reportedOn, clientName } = change.report;
  const totals = change.totals.map(
    ({ way, reported, present }) =>
      `${WAY_NAMES[way]}: ${formatCents(reported)} then, ${formatCents(present)} now.`,
  );
  const lines = [
    `This month no longer matches your report of ${formatDate(reportedOn)}${clientName === null ? '' : ` for ${clientName}`}.`,
    ...(totals.length > 0 ? totals : ['The totals are the same, but a day or a paycheck is not.']),
  ];
  return (
    <Notice
      tone="warning"
      title="Changed since you reported"
      message={lines.join('\n')}
      actions={[
        { label: 'See what you reported', onPress: () => navigation.navigate('Report', { id }) },
      ]}
    />
  );
}
