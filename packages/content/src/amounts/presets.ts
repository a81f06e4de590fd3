import type { PresetId } from '@wagelight/core/month/threshold';

export interface Preset {
  label: string;
  /** What it is, for someone who does not know the abbreviation. */
  summary: string;
  /** A first wording of what reaching it means, for the user to change. */
  meaning: string;
  /** The rules in Measures that explain it. */
  ruleIds: string[];
}

export const PRESETS: Record<PresetId, Preset> = {
  'trial-work': {
    label: 'Trial Work Period',
    summary: 'Nine months to try working',
    meaning: 'Going over may use one of my nine trial months.',
    ruleIds: ['trial-work-period', 'more-than-not-at-least', 'eighty-hours'],
  },
  sga: {
    label: 'SGA',
    summary: 'Substantial gainful activity',
    meaning: 'Going over may count as substantial work.',
    ruleIds: ['sga', 'disability-work-costs'],
  },
  'sga-blind': {
    label: 'SGA (blind)',
    summary: 'Substantial gainful activity, if you are blind',
    meaning: 'Going over may count as substantial work.',
    ruleIds: ['sga', 'blind-amount', 'disability-work-costs'],
  },
};
