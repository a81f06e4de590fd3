import { formatAmount, formatPlainAmount } from '@wagelight/core/money/format';
import type { DecimalText } from '@wagelight/core/money/money';
import type { OutgoingKind } from '@wagelight/core/month/outgoings';
import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import Percent from 'lucide-react-native/icons/percent';

interface KindLook {
  title: string;
  icon: LucideIcon;
  about: string;
  example: string;
  valueLabel: string;
  format: (value: DecimalText) => string;
  toTyped: (value: DecimalText) => string;
}

export const OUTGOING_KINDS: Record<OutgoingKind, KindLook> = {
  deduction: {
    title: 'Deductions',
    icon: Percent,
    about:
      'A deduction is a percentage that comes out of your pay, such as tax. Take-home is your gross less these.',
    example: 'Payroll tax',
    valueLabel: 'Percent of gross',
    format: percent => `${percent}%`,
    toTyped: percent => percent,
  },
  cost: {
    title: 'Monthly costs',
    icon: House,
    about:
      'A cost is what you pay each month, such as rent. Remaining is your take-home less these.',
    example: 'Rent',
    valueLabel: 'Amount each month',
    format: formatAmount,
    toTyped: formatPlainAmount,
  },
};
