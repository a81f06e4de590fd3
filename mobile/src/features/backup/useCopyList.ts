import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { RowCounts } from '@wagelight/core/copies/contents';
import { SECOND } from '@wagelight/core/time/instant';
import { readSnapshot, type Snapshot } from '@wagelight/record/snapshot/format';
import { listCopies, type CopyList, type ListedCopy } from '@wagelight/record/snapshot/listCopies';
import { useEffect, useRef } from 'react';
import { useRecord } from '../../data/recordContext';
import { useServices } from '../../services/context';

/** On a new phone, copies are listed late and arrive later still. */
const LOOK_AGAIN = 2 * SECOND;

type Copies = CopyList & { recordCounts: RowCounts };

export function useCopyList(): UseQueryResult<Copies> {
  const services = useServices();
  const record = useRecord();
  const known = useRef<{ present?: Snapshot; copies?: ListedCopy[] }>({});
  useEffect(() => record.onChange(() => (known.current = {})), [record]);

  return useQuery({
    queryKey: ['copies'],
    async queryFn() {
      const seen = known.current;
      seen.present ??= await record.read(readSnapshot, services.device.now());
      const list = await listCopies(services, seen.present, seen.copies);
      seen.copies = list.copies;
      return { ...list, recordCounts: seen.present.counts };
    },
    refetchInterval: LOOK_AGAIN,
  });
}
