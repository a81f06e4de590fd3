import type { Rule } from '@wagelight/core/measures/rule';
import { SOURCES } from './sources';

export const FASTING_RULES: readonly Rule[] = [
  {
    id: 'who-should-not-fast',
    group: 'fasting',
    title: 'Who should not fast',
    sentence:
      'Talk to a doctor before you fast, because fasting is not advised for anyone who is under 18, is pregnant, needs insulin, has had an eating disorder or tends to have trouble with body salts (electrolytes).',
    keyword: 'doctor',
    sources: [SOURCES.mayoClinic],
  },
  {
    id: 'fasting-with-diabetes',
    group: 'fasting',
    title: 'Fasting with diabetes',
    sentence:
      'Plan any fast with your clinician if you have diabetes, because the main danger is low blood sugar.',
    keyword: 'diabetes',
    sources: [SOURCES.diabetesInstitute],
  },
];
