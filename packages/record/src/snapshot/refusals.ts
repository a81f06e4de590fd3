import { Refusal } from '@wagelight/core/refusal';

const MEGABYTE = 1_000_000;
export const SNAPSHOT_LIMIT = 100 * MEGABYTE;

/** Why a copy cannot be restored. */
export const COPY_PROBLEMS = {
  empty: 'This copy is empty.',
  'cut-off': 'This copy is cut off or garbled.',
  foreign: 'This file is not a Wagelight copy.',
  newer: 'This copy was saved by a newer version of Wagelight. Update the app to restore it.',
  'too-large': `This file is larger than ${SNAPSHOT_LIMIT / MEGABYTE} MB, the most that a copy can be.`,
  none: 'This copy is no longer there.',
  downloading: 'This copy is still downloading from iCloud.',
  unavailable: 'iCloud Drive is off or signed out.',
  unreadable: 'This copy could not be read.',
} as const;

export function damaged(detail: string): Refusal {
  return new Refusal(`This copy is damaged: ${detail}.`);
}
