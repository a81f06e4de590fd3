import { monthOf, type Month } from '@wagelight/core/time/calendar';
import { dayOf } from '@wagelight/core/time/zone';
import { readRunningSitting } from '@wagelight/record/work/readSitting';
import { useRecordQuery } from '../../data/useRecordQuery';
import { useLiveWords } from '../../store/useLive';

/** The month that work done now is paid into. A running sitting keeps the zone it began in. */
export function useWatchedMonth(): Month {
  const { data: running } = useRecordQuery(readRunningSitting);
  return useLiveWords(({ now, zone }) => monthOf(dayOf(now, running?.zone ?? zone)));
}
