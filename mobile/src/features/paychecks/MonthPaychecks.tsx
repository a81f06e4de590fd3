import type { MonthPay } from '@wagelight/core/paychecks/monthPay';
import { count } from '@wagelight/core/text';
import { monthOf, type Month } from '@wagelight/core/time/calendar';
import { formatDate, monthName } from '@wagelight/core/time/format';
import FileText from 'lucide-react-native/icons/file-text';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../../ui/Button';
import { RowCard } from '../../ui/Card';
import { LinkRow } from '../../ui/ListRow';

function paychecksHint({ paychecks, month }: MonthPay): string {
  const { length } = paychecks.filter(({ payDate }) => monthOf(payDate) === month);
  return `${length === 0 ? 'None' : count(length, 'paycheck')} logged for ${monthName(month)}`;
}

function reportsHint({ reports: [latest] }: MonthPay): string {
  if (!latest) return 'Keep proof of what you sent';
  const whose = latest.clientName === null ? '' : ` for ${latest.clientName}`;
  return `${monthName(latest.month)} reported on ${formatDate(latest.reportedOn)}${whose}`;
}

export function MonthPaychecks({ month, pay }: { month: Month; pay: MonthPay }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      <Button
        label="Log a paycheck"
        icon={Plus}
        fill="tinted"
        onPress={() => navigation.navigate('Paycheck', {})}
      />
      <RowCard>
        <LinkRow
          icon={Receipt}
          title="Paychecks"
          hint={paychecksHint(pay)}
          onPress={() => navigation.navigate('Paychecks')}
        />
        <LinkRow
          icon={FileText}
          title="Wage report"
          hint="A page to share or keep"
          onPress={() => navigation.navigate('WageReport', { month })}
        />
        <LinkRow
          icon={MailCheck}
          title="I reported"
          hint={reportsHint(pay)}
          onPress={() => navigation.navigate('Reports', { month })}
        />
      </RowCard>
    </>
  );
}
