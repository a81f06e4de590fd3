import type { Id } from '@wagelight/core/id';
import type { DecimalText } from '@wagelight/core/money/money';
import type { PresetId } from '@wagelight/core/month/threshold';
import type { Month } from '@wagelight/core/time/calendar';
import type { Bit } from '../sql/bit';

export interface MonthTables {
  thresholds: {
    from: Month;
    label: string;
    preset: PresetId | null;
    amount: DecimalText | null;
    meaning: string;
    alertAt80: Bit;
  };
  /** The user's figures for years that the app came without. */
  presetAmounts: { preset: PresetId; year: number; amount: DecimalText };
  deductions: { id: Id; from: Month; label: string; percent: DecimalText | null };
  monthlyCosts: { id: Id; from: Month; label: string; amount: DecimalText | null };
}
