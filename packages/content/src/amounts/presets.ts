import type { PresetId } from '@wagelight/core/month/threshold';

export interface Preset {
  label: string;
  /** What it is, for someone who does not know the abbreviation. */
  summary: string;
  /** A first wording of what reaching it means, for the user to change. */
  meaning: string;
  /** The rules in Measures that explain it. */
  rules: { ruleId: string; title: string }[];
}

const SGA_RULE = { ruleId: 'sga', title: 'Substantial gainful activity' };

export const PRESETS: Record<PresetId, Preset> = {
  'trial-work': {
    label: 'Trial Work Period',
    summary: 'Nine months to try working',
    meaning: 'Going over may use one of my nine trial months.',
    rules: [
      { ruleId: 'trial-work-period', title: 'How trial months work' },
      { ruleId: 'more-than-not-at-least', title: 'More than, not at least' },
    ],
  },
  sga: {
    label: 'SGA',
    summary: 'Substantial gainful activity',
    meaning: 'Going over may count as substantial work.',
    rules: [SGA_RULE],
  },
  'sga-blind': {
    label: 'SGA (blind)',
    summary: 'Substantial gainful activity, if you are blind',
    meaning: 'Going over may count as substantial work.',
    rules: [SGA_RULE, { ruleId: 'blind-amount', title: 'The amount for blindness' }],
  },
};
