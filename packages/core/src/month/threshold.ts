import { Money, type Cents, type DecimalText } from '../money/money';
import { inForce, yearOf, type Month } from '../time/calendar';

export const PRESET_IDS = ['trial-work', 'sga', 'sga-blind'] as const;
export type PresetId = (typeof PRESET_IDS)[number];

/** A preset's monthly amount in one year. */
export interface YearFigure {
  year: number;
  amount: DecimalText;
  /** Where it was published. Null for a figure that the user gave. */
  source: string | null;
}

/** Each preset's figures, earliest first. */
export type PresetFigures = Record<PresetId, readonly YearFigure[]>;

interface Wording {
  label: string;
  meaning: string;
  alertAt80: boolean;
}

/** What the user set: a preset, whose amount follows the year, or an amount of their own. */
export type ThresholdSetting = Wording &
  ({ preset: PresetId; amount: null } | { preset: null; amount: DecimalText });

export interface ThresholdHistory {
  /** Earliest first. A null setting removes the threshold from that month on. */
  changes: { from: Month; setting: ThresholdSetting | null }[];
  figures: PresetFigures;
}

/** The amount that matters in one month. */
export interface Threshold extends Wording {
  amount: DecimalText;
  preset: PresetId | null;
  /** The year whose figure stands in, when the preset has none for this month's year. */
  borrowedFrom: number | null;
}

/** That year's figure, or else the last one before it, or else the earliest. Check its `year`. */
export function figureFor(figures: PresetFigures, preset: PresetId, year: number): YearFigure {
  const figure = figures[preset].filter(each => each.year <= year).at(-1) ?? figures[preset][0];
  if (!figure) throw new Error(`Preset ${preset} has no figure`);
  return figure;
}

export function thresholdIn(history: ThresholdHistory, month: Month): Threshold | null {
  const setting = inForce(history.changes, month)?.setting;
  if (!setting) return null;
  if (setting.preset === null) return { ...setting, borrowedFrom: null };
  const { year, amount } = figureFor(history.figures, setting.preset, yearOf(month));
  return { ...setting, amount, borrowedFrom: year === yearOf(month) ? null : year };
}

export function centsOf({ amount }: Threshold): Cents {
  return Money.of(amount).cents();
}

/** From this share of the amount on, a month is near it. */
export const NEAR_PERCENT = 80;

export function nearMark(amount: Cents): Cents {
  return Math.ceil((amount * NEAR_PERCENT) / 100);
}
