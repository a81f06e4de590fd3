import Decimal from 'decimal.js';
import { memoize } from '../collections';

/** A plain decimal such as `1270` or `30.5`: how amounts, rates and percentages are stored. */
export type DecimalText = string;
/** Money after its one rounding, for display. */
export type Cents = number;

/** Enough digits that no product of a rate, a time and a percentage is ever rounded. */
export const Exact = Decimal.clone({ precision: 60, rounding: Decimal.ROUND_HALF_UP });

const SECONDS_PER_HOUR = 3600;
const centsPerHour = memoize((hourly: DecimalText) => new Exact(hourly).times(100));

/**
 * An exact amount. It is held in 3,600ths of a cent, so that pay for any number of seconds
 * needs no division, and three thirds of an hour add up to exactly one.
 */
export class Money {
  static readonly zero = new Money(new Exact(0));

  private readonly parts: Decimal;

  private constructor(parts: Decimal) {
    this.parts = parts;
  }

  static of(dollars: DecimalText): Money {
    return new Money(new Exact(dollars).times(100 * SECONDS_PER_HOUR));
  }

  static ofCents(cents: Cents): Money {
    return new Money(new Exact(cents).times(SECONDS_PER_HOUR));
  }

  static earned(hourly: DecimalText, seconds: number): Money {
    return new Money(centsPerHour(hourly).times(seconds));
  }

  static sum(amounts: readonly Money[]): Money {
    return amounts.reduce((sum, amount) => sum.plus(amount), Money.zero);
  }

  plus(other: Money): Money {
    return this === Money.zero ? other : new Money(this.parts.plus(other.parts));
  }

  minus(other: Money): Money {
    return new Money(this.parts.minus(other.parts));
  }

  times(factor: Decimal.Value): Money {
    return new Money(this.parts.times(factor));
  }

  /** Rounded half away from zero. */
  cents(): Cents {
    // Half a cent is a whole number of parts, so a fraction of a part cannot change the result.
    const parts = this.parts.trunc().toNumber();
    const cents = Math.floor((Math.abs(parts) + SECONDS_PER_HOUR / 2) / SECONDS_PER_HOUR);
    return parts < 0 && cents > 0 ? -cents : cents;
  }

  /** Whole seconds at `hourly` until this amount, to the cent, meets `target`. */
  secondsUntil(target: Cents, hourly: DecimalText): number {
    const missing = Money.ofCents(target - 0.5).minus(this).parts;
    return missing.lte(0) ? 0 : missing.div(centsPerHour(hourly)).ceil().toNumber();
  }
}
