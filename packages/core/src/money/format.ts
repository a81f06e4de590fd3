import { groupThousands } from '../text';
import type { Cents, DecimalText } from './money';

export const ESTIMATE_FOOTER = 'Estimate from your timesheet — not advice or a determination.';

/** "1270.00", for spreadsheets and forms. */
export function formatPlainCents(cents: Cents): string {
  const size = Math.abs(cents);
  return `${cents < 0 ? '-' : ''}${Math.floor(size / 100)}.${String(size % 100).padStart(2, '0')}`;
}

/** "26.00" or "15.375": at least two decimals, and never rounded. */
export function formatPlainAmount(amount: DecimalText): string {
  const [whole, fraction = ''] = amount.split('.');
  return `${whole ?? ''}.${fraction.padEnd(2, '0')}`;
}

/** "$26.00" or "$15.375", from a stored amount or rate. */
export function formatAmount(amount: DecimalText): string {
  return `$${formatPlainAmount(amount).replace(/^\d+/, groupThousands)}`;
}

/** "$1,270.00" or "−$12.50" */
export function formatCents(cents: Cents): string {
  return `${cents < 0 ? '−' : ''}${formatAmount(formatPlainCents(Math.abs(cents)))}`;
}

/** "$1,270", with cents only when there are any. */
export function formatShortAmount(amount: DecimalText): string {
  return formatAmount(amount).replace(/\.00$/, '');
}
