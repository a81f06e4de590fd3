import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { monthOf, type Month } from '@wagelight/core/time/calendar';
import { glanceAt, type Glance } from '@wagelight/core/trial/glance';
import { readTrial } from '@wagelight/record/trial/readTrial';
import { useRecord } from '../../../data/recordContext';
import { useToday } from '../../../store/liveClock';
import { useLive } from '../../../store/useLive';

export interface TrialGlance {
  query: UseQueryResult;
  glance: Glance | null;
}

export function useTrialGlance(month: Month): TrialGlance {
  const record = useRecord();
  const thisMonth = monthOf(useToday());
  // The count can take years of work to read, so no command on another screen waits for it.
  const query = useQuery({
    queryKey: ['trial glance', thisMonth],
    queryFn: () => record.read(readTrial, thisMonth),
    enabled: useIsFocused(),
  });
  const trial = query.isSuccess ? query.data : null;
  return { query, glance: useLive(now => trial && glanceAt(trial, month, thisMonth, now)) };
}
