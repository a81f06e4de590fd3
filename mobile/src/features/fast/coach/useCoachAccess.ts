import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { CoachSetup } from '@wagelight/coach/sharing';
import { readCoachSetup } from '@wagelight/record/coach/setup';
import { useRecord } from '../../../data/recordContext';
import { useServices } from '../../../services/context';

export interface CoachAccess extends CoachSetup {
  /** Only whether there is a key. The key itself is never cached. */
  keyState: 'saved' | 'missing' | 'unreadable';
}

/** Null while there is no provider. */
export function useCoachAccess(): UseQueryResult<CoachAccess | null> {
  const record = useRecord();
  const { keychain } = useServices();
  return useQuery({
    queryKey: ['coach-access'],
    async queryFn(): Promise<CoachAccess | null> {
      const setup = await record.read(readCoachSetup);
      if (!setup) return null;
      const keyState = await keychain.read(setup.provider).then(
        key => (key === null ? 'missing' : 'saved'),
        () => 'unreadable' as const,
      );
      return { ...setup, keyState };
    },
  });
}
