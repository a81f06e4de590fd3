import type { LoggedReport } from '@wagelight/core/paychecks/reported';
import { formatMonths, monthToReport } from '@wagelight/core/paychecks/scope';
import { formatDate } from '@wagelight/core/time/format';
import { readReports } from '@wagelight/record/paychecks/readReports';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useRecordQuery } from '../../../data/useRecordQuery';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useToday } from '../../../store/liveClock';
import { Button } from '../../../ui/Button';
import { RowCard } from '../../../ui/Card';
import { LinkRow } from '../../../ui/ListRow';
import { Loaded } from '../../../ui/Loaded';
import { Page } from '../../../ui/Page';
import { Placeholder } from '../../../ui/Placeholder';
import { METHOD_NAMES } from './methodNames';

const REPORTS_AT_A_TIME = 24;

const EMPTY = (
  <Placeholder
    icon={MailCheck}
    title="No reports logged yet"
    message="Each time you report wages to an agency or a caseworker, log it here. You keep the date, the receipt number and a copy of the figures."
  />
);

function hintOf({ reportedOn, method, recipient, clientName }: LoggedReport): string {
  const sent = `${METHOD_NAMES[method]} to ${recipient} on ${formatDate(reportedOn)}`;
  return clientName === null ? sent : `${sent}, for ${clientName}`;
}

export function ReportsScreen({ route }: ScreenProps<'Reports'>): ReactElement {
  const navigation = useAppNavigation();
  const month = monthToReport(route.params.month, useToday());
  const [shown, setShown] = useState(REPORTS_AT_A_TIME);
  const query = useRecordQuery(readReports, shown + 1);

  const list = (reports: LoggedReport[]): ReactElement => (
    <>
      <RowCard>
        {reports.slice(0, shown).map(report => (
          <LinkRow
            key={report.id}
            icon={MailCheck}
            title={formatMonths(report)}
            hint={hintOf(report)}
            onPress={() => navigation.navigate('Report', { id: report.id })}
          />
        ))}
      </RowCard>
      {reports.length > shown && (
        <Button
          label="Show earlier reports"
          fill="outline"
          onPress={() => setShown(shown + REPORTS_AT_A_TIME)}
        />
      )}
    </>
  );

  return (
    <Page
      title="I reported"
      footer={
        <Button
          label="Log a report"
          icon={Plus}
          onPress={() => navigation.navigate('LogReport', { month })}
        />
      }
    >
      <Loaded query={query}>{reports => (reports.length > 0 ? list(reports) : EMPTY)}</Loaded>
    </Page>
  );
}
