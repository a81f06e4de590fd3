import type { OpenRecord } from '@wagelight/record/open';
import { createContext, use } from 'react';

export const RecordContext = createContext<OpenRecord | null>(null);

export function useRecord(): OpenRecord {
  const record = use(RecordContext);
  if (!record) throw new Error('The record is not open');
  return record;
}
