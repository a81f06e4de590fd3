import { groupBy } from '@wagelight/core/collections';
import { usableZone } from '@wagelight/core/time/zone';
import { isWellFormed, type Sitting } from '@wagelight/core/work/sitting';
import type { Tx } from '../sql/database';
import { toSliceRows } from '../work/writeSitting';
import { damaged } from './refusals';
import { insertJsonRows } from './tableJson';

const SITTINGS_PER_STEP = 500;

/** Without their notes, which make no slices. */
async function readSittingsAfter(tx: Tx, last: Sitting | undefined): Promise<Sitting[]> {
  const fromFirst = tx.selectFrom('sittings').orderBy('id').limit(SITTINGS_PER_STEP);
  const page = last ? fromFirst.where('id', '>', last.id) : fromFirst;
  const segments = groupBy(
    await tx
      .selectFrom('segments')
      .selectAll()
      .where('sittingId', 'in', page.select('id'))
      .orderBy('start')
      .orderBy('end', order => order.asc().nullsLast())
      .execute(),
    segment => segment.sittingId,
  );
  return (await page.selectAll().execute()).map(row => ({
    ...row,
    zone: usableZone(row.zone, row.offsetMinutes),
    byHand: row.byHand === 1,
    segments: segments.get(row.id) ?? [],
    notes: [],
  }));
}

/** Checks each sitting and cuts it into days, a few hundred at a time to keep memory flat. */
export async function rebuildSlices(tx: Tx, onStep: (sittings: number) => void): Promise<void> {
  let sittings = await readSittingsAfter(tx, undefined);
  while (sittings.length > 0) {
    if (!sittings.every(isWellFormed)) throw damaged('a sitting’s times do not fit together');
    const slices = sittings.flatMap(toSliceRows);
    if (slices[0]) {
      const rowsJson = JSON.stringify(slices.map(Object.values));
      await insertJsonRows(tx, 'slices', Object.keys(slices[0]), rowsJson);
    }
    onStep(sittings.length);
    sittings = await readSittingsAfter(tx, sittings.at(-1));
  }
}
