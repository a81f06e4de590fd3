import { newId } from '../id';
import type { Instant } from '../time/instant';

const STAMP = /(\d{4}-\d\d-\d\d) (\d\d)\.(\d\d)\.(\d\d) UTC/;

function stampOf(instant: Instant): string {
  return `${new Date(instant).toISOString().slice(0, 19).replace('T', ' ').replace(/:/g, '.')} UTC`;
}

/** Dates a copy that has not been downloaded. Null for a file that the user has renamed. */
export function savedAtOf(name: string): Instant | null {
  const instant = Date.parse(STAMP.exec(name)?.[0].replace(STAMP, '$1T$2:$3:$4Z') ?? '');
  return Number.isNaN(instant) ? null : instant;
}

export function isCopyName(name: string): boolean {
  return /\.json$/i.test(name);
}

/** No two are alike, so that no phone can write over another's copy, or its own. */
export function newCopyName(now: Instant, rowCount: number): string {
  return `Wagelight ${stampOf(now)} ${newId()}-${rowCount}.json`;
}

export function rowCountOf(copyName: string): number {
  return Number(/-(\d+)\.json$/.exec(copyName)?.[1] ?? 0);
}

const SAFETY_REASONS = ['restore', 'deletion'] as const;
export type SafetyReason = (typeof SAFETY_REASONS)[number];

/** Safety copies are numbered, because a phone's clock can be wrong about their order. */
export function safetyNumberOf(name: string): number {
  return parseInt(name, 10) || 0;
}

export function newSafetyName(
  existing: readonly string[],
  reason: SafetyReason,
  now: Instant,
): string {
  return `${Math.max(0, ...existing.map(safetyNumberOf)) + 1} ${stampOf(now)} ${reason}.json`;
}

export function safetyReasonOf(name: string): SafetyReason | null {
  return SAFETY_REASONS.find(reason => name.endsWith(` ${reason}.json`)) ?? null;
}
