import type { MonthPay } from '@wagelight/core/paychecks/monthPay';
import { count } from '@wagelight/core/text';
import { monthOf, type Month } from '@wagelight/core/time/calendar';
import { formatDate, monthName } from '@wagelight/core/time/format';
import { readMonthPay } from '@wagelight/record/paychecks/readMonthPay';
import FileText from 'lucide-react-native/icons/file-text';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactNode } from 'react';
import { useRecordQuery } from '../../data/useRecordQuery';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useToday } from '../../store/liveClock';
import { Button } from '../../ui/Button';
import { RowCard } from '../../ui/Card';
import { LinkRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { ChangeNotice } from './reports/ChangeNotice';
import { ThreeWaysCard } from './ThreeWaysCard';

function paychecksHint({ source: { paychecks, scope } }: MonthPay): string {
  const { length } = paychecks.filter(({ payDate }) => monthOf(payDate) === scope.firstMonth);
  return `${length === 0 ? 'None' : count(length, 'paycheck')} logged for ${monthName(scope.firstMonth)}`;
}

function reportsHint({ reports: [latest] }: MonthPay): string {
  if (!latest) return 'Keep proof of what you sent';
  const whose = latest.clientName === null ? '' : ` for ${latest.clientName}`;
  return `${monthName(latest.month)} reported on ${formatDate(latest.reportedOn)}${whose}`;
}

export function MonthPaychecks({ month }: { month: Month }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Loaded query={useRecordQuery(readMonthPay, month, useToday())}>
      {pay => (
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
          <ChangeNotice pay={pay} />
          <ThreeWaysCard pay={pay} />
        </>
      )}
    </Loaded>
  );
}
