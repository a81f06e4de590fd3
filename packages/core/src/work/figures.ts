import { sumBy } from '../collections';
import { Money, type Cents } from '../money/money';
import { grossOf, secondsOf, type Priced } from './pricing';
import type { Stint } from './slices';

/** A length of time, exact and in the two forms that get printed. */
export interface Hours {
  seconds: number;
  /** For "4:30". */
  minutes: number;
  /** For "4.50". */
  hundredths: number;
}

/** One printed row's numbers. */
export interface Figures {
  worked: Hours;
  /** Regular and overtime add up to worked. */
  regular: Hours;
  overtime: Hours;
  /** Worked, plus what a billing increment adds. */
  billed: Hours;
  /** Null when rates are off. */
  cents: Cents | null;
}

function step(before: number, seconds: number): Hours {
  const after = before + seconds;
  return {
    seconds,
    minutes: Math.round(after / 60) - Math.round(before / 60),
    hundredths: Math.round(after / 36) - Math.round(before / 36),
  };
}

/** For a length that stands alone, such as a note's. */
export function toHours(seconds: number): Hours {
  return step(0, seconds);
}

function combine(a: Hours, b: Hours, sign: 1 | -1 = 1): Hours {
  return {
    seconds: a.seconds + sign * b.seconds,
    minutes: a.minutes + sign * b.minutes,
    hundredths: a.hundredths + sign * b.hundredths,
  };
}

/** A row's overtime as a share of its printed hours, so that the row also adds up across. */
function overtimeWithin(worked: Hours, owed: Hours): Hours {
  if (owed.seconds === 0) return toHours(0);
  if (owed.seconds === worked.seconds) return worked;
  const within = (unit: 'minutes' | 'hundredths'): number =>
    Math.max(0, Math.min(owed[unit], worked[unit]));
  return { seconds: owed.seconds, minutes: within('minutes'), hundredths: within('hundredths') };
}

/**
 * Gives rows their figures, in the order they are printed. Each is the step between rounded
 * running totals, so the rows add up to the rounded total: thirds of $10 are 3.33, 3.34, 3.33.
 */
export function rowFigures(withMoney: boolean): (row: readonly Priced<Stint>[]) => Figures {
  let printed = sumFigures([], withMoney);
  let gross = Money.zero;
  return row => {
    const seconds = secondsOf(row);
    const worked = step(printed.worked.seconds, seconds);
    const overtimeSoFar = toHours(
      printed.overtime.seconds + sumBy(row, entry => entry.overtimeSeconds),
    );
    const overtime = overtimeWithin(worked, combine(overtimeSoFar, printed.overtime, -1));
    if (withMoney) gross = gross.plus(grossOf(row));

    const figures: Figures = {
      worked,
      regular: combine(worked, overtime, -1),
      overtime,
      billed: step(printed.billed.seconds, seconds + sumBy(row, entry => entry.roundingSeconds)),
      cents: printed.cents === null ? null : gross.cents() - printed.cents,
    };
    printed = addFigures(printed, figures);
    return figures;
  };
}

function addFigures(a: Figures, b: Figures): Figures {
  return {
    worked: combine(a.worked, b.worked),
    regular: combine(a.regular, b.regular),
    overtime: combine(a.overtime, b.overtime),
    billed: combine(a.billed, b.billed),
    cents: a.cents === null || b.cents === null ? null : a.cents + b.cents,
  };
}

/** A subtotal is the sum of its printed rows. */
export function sumFigures(rows: readonly { figures: Figures }[], withMoney: boolean): Figures {
  if (rows.length > 0) return rows.map(row => row.figures).reduce(addFigures);
  const none = toHours(0);
  return { worked: none, regular: none, overtime: none, billed: none, cents: withMoney ? 0 : null };
}
