import type { LoggedReport, ReportWithCopy } from '@wagelight/core/paychecks/reported';
import { formatMonths } from '@wagelight/core/paychecks/scope';
import { formatDate } from '@wagelight/core/time/format';
import type { Paper } from '@wagelight/documents/paper/paper';
import { exportWageReport } from '@wagelight/documents/wageReport/export';
import { keptPaper } from '@wagelight/documents/wageReport/keep';
import { readReport } from '@wagelight/record/paychecks/readReports';
import { deleteReport } from '@wagelight/record/paychecks/reports';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, type ReactElement } from 'react';
import { useRecordQuery } from '../../../data/useRecordQuery';
import { useRun } from '../../../data/useRun';
import { useSendDocument } from '../../../data/useSendDocument';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppNavigation, useClose } from '../../../navigation/useAppNavigation';
import { confirm } from '../../../store/questions';
import { describeFailure } from '../../../store/toasts';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { FactLine } from '../../../ui/FactLine';
import { IconButton } from '../../../ui/IconButton';
import { Loaded } from '../../../ui/Loaded';
import { Notice } from '../../../ui/Notice';
import { Page } from '../../../ui/Page';
import { PaperView } from '../wageReport/PaperView';
import { SendButtons } from '../wageReport/SendButtons';
import { METHOD_NAMES } from './methodNames';

const TITLE = 'What you reported';

function Details({ report }: { report: LoggedReport }): ReactElement {
  const navigation = useAppNavigation();
  const facts = {
    For: formatMonths(report),
    'Reported on': formatDate(report.reportedOn),
    How: METHOD_NAMES[report.method],
    To: report.recipient,
    'Receipt number': report.receipt || 'None',
  };
  return (
    <Card>
      {Object.entries(facts).map(([label, value]) => (
        <FactLine key={label} label={label} value={value} figures={false} />
      ))}
      <Button
        label="Edit details"
        icon={Pencil}
        fill="tinted"
        onPress={() => navigation.navigate('EditReport', { report })}
      />
    </Card>
  );
}

function openCopy(copy: string): { paper: Paper } | { problem: string } {
  try {
    return { paper: keptPaper(copy) };
  } catch (error) {
    return { problem: describeFailure(error) };
  }
}

function KeptReportPage({ report }: { report: ReportWithCopy }): ReactElement {
  const close = useClose();
  const run = useRun();
  const send = useSendDocument();
  const { copy, ...logged } = report;
  const opened = useMemo(() => openCopy(copy), [copy]);
  const isWhole = 'paper' in opened;

  const remove = async (): Promise<void> => {
    const message =
      'Its saved copy and receipt number go too, and you may need them as proof. This cannot be undone.';
    if (
      await confirm({ title: 'Delete this report?', message, label: 'Delete', destructive: true })
    ) {
      await run(deleteReport, report.id);
      close();
    }
  };

  return (
    <Page
      title={TITLE}
      action={
        <IconButton icon={Trash} label="Delete report" ink="danger" outlined onPress={remove} />
      }
      isList={isWhole}
      showsMoney={isWhole}
      footer={isWhole && <SendButtons onSend={way => send(exportWageReport(report), way)} />}
    >
      {isWhole ? (
        <PaperView paper={opened.paper}>
          <Details report={logged} />
          <Notice
            icon={Lock}
            message="This is the copy that was kept. Later edits do not change it."
          />
        </PaperView>
      ) : (
        <>
          <Details report={logged} />
          <Notice tone="danger" message={opened.problem} />
        </>
      )}
    </Page>
  );
}

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  const query = useRecordQuery(readReport, route.params.id);
  if (query.data) return <KeptReportPage report={query.data} />;
  return (
    <Page title={TITLE}>
      <Loaded query={query}>{() => <Notice message="This report has been deleted." />}</Loaded>
    </Page>
  );
}
