import { YEARLY_AMOUNTS } from '@wagelight/content/amounts/yearly';
import {
  thresholdIn,
  type PresetFigures,
  type Threshold,
  type ThresholdHistory,
  type ThresholdSetting,
} from '@wagelight/core/month/threshold';
import type { Month } from '@wagelight/core/time/calendar';
import type { Db } from '../sql/database';
import { prepared, type Slots } from '../sql/prepared';
import type { MonthTables } from './tables';

const selectChanges = prepared(db => db.selectFrom('thresholds').selectAll().orderBy('from'));
const selectChangeInForce = prepared((db, slot: Slots<{ month: Month }>) =>
  db
    .selectFrom('thresholds')
    .selectAll()
    .where('from', '<=', slot.month)
    .orderBy('from', 'desc')
    .limit(1),
);
const selectGivenFigures = prepared(db => db.selectFrom('presetAmounts').selectAll());

function toSetting(row: MonthTables['thresholds']): ThresholdSetting | null {
  const wording = { label: row.label, meaning: row.meaning, alertAt80: row.alertAt80 === 1 };
  if (row.preset !== null) return { ...wording, preset: row.preset, amount: null };
  return row.amount === null ? null : { ...wording, preset: null, amount: row.amount };
}

/** The published figures, and the user's own for other years. Look one up with `figureFor`. */
export async function readPresetFigures(db: Db): Promise<PresetFigures> {
  const figures = { ...YEARLY_AMOUNTS };
  for (const { preset, year, amount } of await selectGivenFigures(db, {})) {
    if (figures[preset].some(figure => figure.year === year)) continue;
    figures[preset] = [...figures[preset], { year, amount, source: null }].sort(
      (a, b) => a.year - b.year,
    );
  }
  return figures;
}

async function toHistory(db: Db, rows: MonthTables['thresholds'][]): Promise<ThresholdHistory> {
  return {
    changes: rows.map(row => ({ from: row.from, setting: toSetting(row) })),
    figures: await readPresetFigures(db),
  };
}

/** Enough for `thresholdIn` to resolve any month. */
export async function readThresholdHistory(db: Db): Promise<ThresholdHistory> {
  return toHistory(db, await selectChanges(db, {}));
}

export async function readThreshold(db: Db, month: Month): Promise<Threshold | null> {
  return thresholdIn(await toHistory(db, await selectChangeInForce(db, { month })), month);
}
