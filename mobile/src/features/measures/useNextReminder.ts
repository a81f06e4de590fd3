import { nextAction } from '@wagelight/core/measures/plan';
import type { Upcoming } from '@wagelight/core/today/sentence';
import { readMeasures } from '@wagelight/record/measures/readMeasures';
import { useRecordQuery } from '../../data/useRecordQuery';
import { useLiveWords } from '../../store/useLive';

export function useNextReminder(): Upcoming | null {
  const { data: measures = [] } = useRecordQuery(readMeasures);
  return useLiveWords(at => nextAction(measures, at));
}
