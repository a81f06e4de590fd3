import { reportDetailsSchema, type LoggedReport } from '@wagelight/core/paychecks/reported';
import { formatMonths, oneMonth } from '@wagelight/core/paychecks/scope';
import { keepReport } from '@wagelight/documents/wageReport/keep';
import { readReports } from '@wagelight/record/paychecks/readReports';
import { readWageSource } from '@wagelight/record/paychecks/readWageSource';
import { logReport } from '@wagelight/record/paychecks/reports';
import { useState, type ReactElement } from 'react';
import { useRecord } from '../../../data/recordContext';
import { useRecordQuery } from '../../../data/useRecordQuery';
import { thisOccasion, useRun } from '../../../data/useRun';
import type { RootRoutes, ScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services/context';
import { useToday } from '../../../store/liveClock';
import { showToast } from '../../../store/toasts';
import { FormFooter } from '../../../ui/form/FormSheet';
import { useSaveForm } from '../../../ui/form/useSaveForm';
import { NotLoaded } from '../../../ui/Loaded';
import { Notice } from '../../../ui/Notice';
import { Page } from '../../../ui/Page';
import { Text } from '../../../ui/Text';
import { ScopePickers } from '../wageReport/ScopePickers';
import { ReportFields } from './ReportFields';

const TITLE = 'Log a report';

function LogReportForm({
  month,
  shared,
  last,
}: RootRoutes['LogReport'] & { last?: LoggedReport }): ReactElement {
  const { device } = useServices();
  const record = useRecord();
  const run = useRun();
  const [scope, setScope] = useState(oneMonth(month));
  const form = useSaveForm({
    schema: reportDetailsSchema,
    initial: {
      reportedOn: useToday(),
      method: last?.method ?? '',
      recipient: last?.recipient ?? '',
      receipt: '',
    },
    async save(details) {
      const kept =
        shared ?? keepReport(await record.read(readWageSource, scope), thisOccasion(device));
      await run(logReport, { ...details, kept });
      showToast({ tone: 'success', message: 'Report logged, with a copy.' });
    },
  });

  return (
    <Page title={TITLE} footer={<FormFooter form={form} />}>
      {shared ? (
        <Text variant="heading">
          {formatMonths(shared)}, {shared.clientName ?? 'all clients'}
        </Text>
      ) : (
        <ScopePickers scope={scope} onChange={setScope} />
      )}
      <ReportFields form={form} />
      <Notice
        message={`Wagelight keeps a copy of the wage report ${shared ? 'that you just shared' : 'as it stands now'}. Later edits cannot change it. Logging sends nothing to anyone.`}
      />
    </Page>
  );
}

export function LogReportScreen({ route }: ScreenProps<'LogReport'>): ReactElement {
  const query = useRecordQuery(readReports, 1);
  if (query.data) return <LogReportForm {...route.params} last={query.data[0]} />;
  return (
    <Page title={TITLE}>
      <NotLoaded query={query} />
    </Page>
  );
}
