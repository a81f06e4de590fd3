import type { Rule } from '@wagelight/core/measures/rule';
import { FASTING_RULES } from './fasting';
import { HOURS_RULES } from './hours';
import { SSDI_RULES } from './ssdi';
import { SSI_RULES } from './ssi';

export const RULES: readonly Rule[] = [
  ...SSDI_RULES,
  ...SSI_RULES,
  ...HOURS_RULES,
  ...FASTING_RULES,
];

export function findRule(id: string): Rule | undefined {
  return RULES.find(rule => rule.id === id);
}
