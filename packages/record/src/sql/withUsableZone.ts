import type { Zone } from '@wagelight/core/time/instant';
import { usableZone } from '@wagelight/core/time/zone';

export function withUsableZone<Row extends { zone: Zone; offsetMinutes: number }>({
  offsetMinutes,
  ...row
}: Row): Omit<Row, 'offsetMinutes'> {
  return { ...row, zone: usableZone(row.zone, offsetMinutes) };
}
