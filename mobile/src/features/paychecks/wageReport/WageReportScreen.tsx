import type { KeptReport } from '@wagelight/core/paychecks/reported';
import { oneMonth, type ReportScope } from '@wagelight/core/paychecks/scope';
import { buildWageReport, type WageSource } from '@wagelight/core/paychecks/wageReport';
import { exportWageReport } from '@wagelight/documents/wageReport/export';
import { keepReport } from '@wagelight/documents/wageReport/keep';
import { wageReportPaper } from '@wagelight/documents/wageReport/paper';
import { readReport } from '@wagelight/record/paychecks/readReports';
import { readWageSource } from '@wagelight/record/paychecks/readWageSource';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useRecord } from '../../../data/recordContext';
import { useRecordQuery } from '../../../data/useRecordQuery';
import { thisOccasion } from '../../../data/useRun';
import { useSendDocument } from '../../../data/useSendDocument';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useServices } from '../../../services/context';
import type { ShareSheet } from '../../../services/exports';
import { Button } from '../../../ui/Button';
import { Loaded } from '../../../ui/Loaded';
import { Page } from '../../../ui/Page';
import { AddNameCard } from '../../settings/AddNameCard';
import { useEachMinute } from '../useEachMinute';
import { PaperView } from './PaperView';
import { ScopePickers } from './ScopePickers';
import { SendButtons } from './SendButtons';

function Preview({ source, children }: { source: WageSource; children: ReactNode }): ReactElement {
  const at = useEachMinute();
  const paper = useMemo(() => wageReportPaper(buildWageReport(source, at.now), at), [source, at]);
  return (
    <PaperView paper={paper}>
      {children}
      {source.workerName === '' && <AddNameCard document="report" />}
    </PaperView>
  );
}

/** Stays until the report that was just sent has been logged. */
function LogOffer({ shared }: { shared: KeptReport }): ReactNode {
  const navigation = useAppNavigation();
  const { data: logged } = useRecordQuery(readReport, shared.id);
  if (logged !== null) return null;
  return (
    <Button
      label="I reported this"
      icon={MailCheck}
      fill="tinted"
      onPress={() => navigation.navigate('LogReport', { month: shared.lastMonth, shared })}
    />
  );
}

export function WageReportScreen({ route }: ScreenProps<'WageReport'>): ReactElement {
  const { device } = useServices();
  const record = useRecord();
  const send = useSendDocument();
  const [scope, setScope] = useState(oneMonth(route.params.month));
  const [sent, setSent] = useState<{ scope: ReportScope; kept: KeptReport }>();
  const query = useRecordQuery(readWageSource, scope);

  const sendNow = async (way: keyof ShareSheet): Promise<void> => {
    // The preview can still hold the months before the last tap.
    const kept = keepReport(await record.read(readWageSource, scope), thisOccasion(device));
    if ((await send(exportWageReport(kept), way)) === 'done') setSent({ scope, kept });
  };

  return (
    <Page
      title="Wage report"
      isList={query.isSuccess}
      showsMoney
      footer={
        <>
          {sent?.scope === scope && <LogOffer shared={sent.kept} />}
          <SendButtons onSend={sendNow} />
        </>
      }
    >
      <Loaded query={query}>
        {source => (
          <Preview source={source}>
            <ScopePickers scope={scope} onChange={setScope} />
          </Preview>
        )}
      </Loaded>
    </Page>
  );
}
