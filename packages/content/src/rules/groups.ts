import type { RuleGroupId } from '@wagelight/core/measures/rule';

export interface RuleGroup {
  id: RuleGroupId;
  label: string;
  title: string;
  about: string;
}

export const RULE_GROUPS: readonly RuleGroup[] = [
  {
    id: 'ssdi',
    label: 'SSDI',
    title: 'Social Security Disability Insurance (SSDI)',
    about: 'How work counts during the trial and after it.',
  },
  {
    id: 'ssi',
    label: 'SSI',
    title: 'Supplemental Security Income (SSI)',
    about: 'What to report, and how wages count.',
  },
  {
    id: 'hours',
    label: 'Hours',
    title: 'Hours and tax',
    about: 'Federal rules only. Your state may have its own.',
  },
  {
    id: 'fasting',
    label: 'Fasting',
    title: 'Fasting',
    about: 'Long fasts are not safe for everyone.',
  },
];
