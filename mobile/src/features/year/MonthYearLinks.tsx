import { monthOf, yearOf, type Month } from '@wagelight/core/time/calendar';
import { ledgerOf } from '@wagelight/core/trial/ledger';
import { countWords } from '@wagelight/core/trial/words';
import { readTrialGlance, type TrialGlance } from '@wagelight/record/trial/readTrial';
import ChartBar from 'lucide-react-native/icons/chart-bar';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement, ReactNode } from 'react';
import { useRecordQuery } from '../../data/useRecordQuery';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useToday } from '../../store/liveClock';
import { useLive } from '../../store/useLive';
import { RowCard } from '../../ui/Card';
import { LinkRow } from '../../ui/ListRow';
import { Loaded } from '../../ui/Loaded';
import { HoursMeter } from './trial/HoursMeter';
import { NineNotice } from './trial/NineNotice';

function Links({ year, trial }: { year: number; trial: TrialGlance | null }): ReactElement {
  const navigation = useAppNavigation();
  const openLedger = (): void => navigation.navigate('TrialMonths');
  const { hint, ninth } = useLive(now => {
    if (!trial?.ledger) return { hint: 'Keep count of your nine', ninth: null };
    const ledger = ledgerOf(trial.ledger, now);
    return { hint: countWords(ledger), ninth: ledger.ninth };
  });
  const isInTrial =
    trial !== null &&
    trial.month >= (trial.ledger?.firstMonth ?? trial.month) &&
    trial.month <= (ninth ?? trial.month);
  return (
    <>
      {trial && ninth !== null && (
        <NineNotice ninth={ninth} history={trial.history} onReadMore={openLedger} />
      )}
      <RowCard>
        <LinkRow
          icon={ChartBar}
          title="The year"
          hint={`${year}, month by month`}
          onPress={() => navigation.navigate('Year', { year })}
        />
        {trial && (
          <LinkRow icon={ListChecks} title="Trial months" hint={hint} onPress={openLedger} />
        )}
      </RowCard>
      {isInTrial && <HoursMeter source={trial.source} month={trial.month} />}
    </>
  );
}

export function MonthYearLinks({ month }: { month: Month }): ReactNode {
  return (
    <Loaded query={useRecordQuery(readTrialGlance, month, monthOf(useToday()))}>
      {trial => <Links year={yearOf(month)} trial={trial} />}
    </Loaded>
  );
}
