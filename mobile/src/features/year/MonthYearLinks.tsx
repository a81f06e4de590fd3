import { monthOf, yearOf, type Month } from '@wagelight/core/time/calendar';
import { ledgerOf, type LedgerSource } from '@wagelight/core/trial/ledger';
import { countWords } from '@wagelight/core/trial/words';
import { readLedger } from '@wagelight/record/trial/readLedger';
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

interface LinksProps {
  year: number;
  trial: TrialGlance | null;
  counted: LedgerSource | null;
}

function Links({ year, trial, counted }: LinksProps): ReactElement {
  const navigation = useAppNavigation();
  const openLedger = (): void => navigation.navigate('TrialMonths');
  const { hint, ninth } = useLive(now => {
    if (!counted) return { hint: 'Keep count of your nine', ninth: null };
    const ledger = ledgerOf(counted, now);
    return { hint: countWords(ledger), ninth: ledger.ninth };
  });
  const isInTrial =
    trial !== null &&
    trial.month >= (counted?.firstMonth ?? trial.month) &&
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
  const thisMonth = monthOf(useToday());
  // Read apart, so that stepping through the months does not count them all again.
  const ledgerQuery = useRecordQuery(readLedger, thisMonth);
  return (
    <Loaded query={useRecordQuery(readTrialGlance, month, thisMonth)}>
      {trial => (
        <Loaded query={ledgerQuery}>
          {counted => <Links year={yearOf(month)} trial={trial} counted={counted} />}
        </Loaded>
      )}
    </Loaded>
  );
}
