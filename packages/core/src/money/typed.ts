import { z } from 'zod';
import { formatShortAmount } from './format';
import { Exact, type DecimalText } from './money';

/** How one kind of field reads a number. */
interface NumberKind {
  /** The symbols and words that people put around it. */
  dressing: RegExp;
  example: string;
  decimals: number;
  most: number;
  tooLarge: string;
}

type TypedNumber = { value: DecimalText } | { problem: string };

const LONGEST_INPUT = 40;

const AMOUNT: NumberKind = {
  dressing: /^(?:(?:us)?\$|usd) ?| ?(?:\$|usd|dollars?)$/g,
  example: 'an amount, such as 1,270 or 30.50',
  decimals: 2,
  most: 10_000_000,
  tooLarge: `Enter at most ${formatShortAmount('10000000')}.`,
};

const RATE: NumberKind = {
  dressing: /^(?:(?:us)?\$|usd) ?| ?(?:\$|usd|dollars?)? ?(?:(?:\/ ?|an |per )(?:h|hr|hour))?$/g,
  example: 'an hourly rate, such as 26 or 30.50',
  decimals: 4,
  most: 10_000,
  tooLarge: `Enter at most ${formatShortAmount('10000')} an hour.`,
};

const PERCENT: NumberKind = {
  dressing: /^% ?| ?(?:%|percent)$/g,
  example: 'a percentage, such as 7.65',
  decimals: 4,
  most: 100,
  tooLarge: 'Enter at most 100%.',
};

/** Thousands marked by one separator throughout, then decimals marked by another. */
const GROUPED = /^([1-9]\d{0,2}([,. ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const UNGROUPED = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;

/** Evens out wide characters, spacing and the unseen marks that come along with pasted text. */
function plainText(typed: string): string {
  // Normalizing the whole text would also turn 30² into 302.
  return typed
    .replace(/[\uff01-\uff5e]+/g, wide => wide.normalize('NFKC'))
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .toLowerCase()
    .trim();
}

/** Reads a number as people type it, or says why it cannot be read for certain. */
function readTypedNumber(typed: string, kind: NumberKind): TypedNumber {
  const text = plainText(typed);
  if (text.length > LONGEST_INPUT) return { problem: `That is too long. Enter ${kind.example}.` };

  const digits = text.replace(kind.dressing, '');
  if (/^[-−–(]/.test(digits)) return { problem: `This cannot be negative. Enter ${kind.example}.` };
  if (/^[\d., ]+%$/.test(digits))
    return { problem: `That is a percentage. Enter ${kind.example}.` };
  if (/^\$[\d., ]+$/.test(digits))
    return { problem: `That is a dollar amount. Enter ${kind.example}.` };

  const grouped = GROUPED.exec(digits);
  const ungrouped = UNGROUPED.exec(digits);
  const asThousands =
    grouped && new Exact(`${grouped[1]?.replace(/\D/g, '') ?? ''}.${grouped[3] ?? ''}0`);
  const asDecimal = ungrouped && new Exact(`0${ungrouped[1] ?? ''}.${ungrouped[2] ?? ''}0`);

  let value = asThousands ?? asDecimal;
  if (!value) return { problem: `Enter ${kind.example}.` };

  // One separator before three digits can mark either thousands or decimals.
  if (asThousands && asDecimal) {
    const hasPoint = digits.includes('.');
    if (hasPoint && kind.decimals < 3) {
      return {
        problem: `The point in ${digits} could mark thousands or decimals. Enter ${asThousands.toFixed()} or ${asDecimal.toFixed(2)}.`,
      };
    }
    if (hasPoint || kind.most < 1000) value = asDecimal;
  }

  // 1,2700 is a slip for 1,270 or 12,700, and must not pass as 1.27.
  if (!asThousands && digits.includes(',') && (ungrouped?.[2]?.length ?? 0) > kind.decimals)
    return { problem: `Check the comma in ${digits}. Enter ${kind.example}.` };

  if (value.decimalPlaces() > kind.decimals)
    return { problem: `Use at most ${kind.decimals} decimal places.` };
  if (value.gt(kind.most)) return { problem: kind.tooLarge };
  return { value: value.toFixed() };
}

export function numberField(kind: NumberKind): z.ZodType<DecimalText, string> {
  return z.string().transform((typed, context) => {
    const read = readTypedNumber(typed, kind);
    if ('value' in read) return read.value;
    context.addIssue(read.problem);
    return z.NEVER;
  });
}

export const amountField = numberField(AMOUNT);
export const rateField = numberField(RATE);
export const percentField = numberField(PERCENT);
