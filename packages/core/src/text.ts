import { z } from 'zod';
import { Refusal } from './refusal';

const NAME_LIMIT = 60;

// The phone's SQLite driver cuts text at a NUL, and half an emoji cannot be stored as UTF-8.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ud800-\udfff\ufffe\uffff]/gu;

/** Free text as typed, less the characters that no one can see or store. */
export function cleanText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(UNSTORABLE, '');
}

export function cleanName(text: string): string {
  return cleanText(text)
    .replace(/\u200b/g, '')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Ignores case, and the curly apostrophe that the iPhone's keyboard types for a straight one. */
export function isSameName(a: string, b: string): boolean {
  const plain = (name: string): string => name.toLowerCase().replace(/’/g, "'");
  return plain(a) === plain(b);
}

/** `count(2, 'sitting')` is "2 sittings". */
export function count(amount: number, singular: string, plural = `${singular}s`): string {
  return `${groupThousands(String(amount))} ${amount === 1 ? singular : plural}`;
}

export function groupThousands(digits: string): string {
  return digits.length > 3 ? digits.replace(/\B(?=(\d{3})+$)/g, ',') : digits;
}

function atMost(limit: number): z.ZodString {
  return z.string().max(limit, `Use at most ${count(limit, 'character')}.`);
}

/** A required one-line name or label. */
export function nameField(missing: string, limit = NAME_LIMIT): z.ZodType<string, string> {
  return z.string().transform(cleanName).pipe(atMost(limit).min(1, missing));
}

export function optionalNameField(limit = NAME_LIMIT): z.ZodType<string, string> {
  return z.string().transform(cleanName).pipe(atMost(limit));
}

export function textField(limit: number): z.ZodType<string, string> {
  return z.string().transform(cleanText).pipe(atMost(limit));
}

/** Commands check their input with the same schema as its form. */
export function checked<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Refusal(issue?.message ?? result.error.message, issue?.path.join('.') || undefined);
}
