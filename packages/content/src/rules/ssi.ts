import type { Rule } from '@wagelight/core/measures/rule';
import { SOURCES } from './sources';

export const SSI_RULES: readonly Rule[] = [
  {
    id: 'report-wages',
    group: 'ssi',
    title: 'Report wages by the 6th',
    sentence:
      'Report last month’s wages by the 6th, as Social Security asks of people on Supplemental Security Income (SSI).',
    keyword: 'wages',
    sources: [SOURCES.wageReporting],
    action: {
      label: 'Report last month’s wages',
      phrase: 'reporting your wages',
      schedule: { repeat: 'monthly', dayOfMonth: 3, hour: 9, minute: 0 },
    },
  },
  {
    id: 'late-report',
    group: 'ssi',
    title: 'Late after the 10th',
    sentence:
      'Report a change within 10 days after the end of its month, because a later report can cost you $25, $50 or $100 of Supplemental Security Income (SSI).',
    keyword: 'change',
    sources: [SOURCES.ssiLateRule],
    action: {
      label: 'Report last month’s changes',
      phrase: 'reporting any changes',
      schedule: { repeat: 'monthly', dayOfMonth: 7, hour: 9, minute: 0 },
    },
  },
  {
    id: 'keep-pay-stubs',
    group: 'ssi',
    title: 'Keep pay stubs',
    sentence:
      'Save all your pay stubs, including those for overtime, vacation and bonuses, because Social Security needs to see each one for Supplemental Security Income (SSI).',
    keyword: 'stubs',
    sources: [SOURCES.earningsSpotlight],
    action: {
      label: 'Put away your pay stubs',
      phrase: 'putting away your pay stubs',
      schedule: { repeat: 'weekly', weekday: 5, hour: 17, minute: 0 },
    },
  },
  {
    id: 'ssi-gross-when-paid',
    group: 'ssi',
    title: 'Wages count when paid',
    sentence:
      'Supplemental Security Income (SSI) counts your wages before deductions in the month they are paid to you or credited or set aside for you.',
    keyword: 'paid',
    sources: [SOURCES.ssiWagesRule],
  },
  {
    id: 'ssi-counted-wages',
    group: 'ssi',
    title: 'How much of wages counts',
    sentence:
      'Supplemental Security Income (SSI) counts only part of a month’s wages; it takes off any of a $20 allowance not used on other income, then $65, then disability work costs, and counts half of the rest.',
    keyword: 'half',
    sources: [SOURCES.ssiExclusionsRule],
  },
  {
    id: 'ssi-two-month-lag',
    group: 'ssi',
    title: 'Two months later',
    sentence:
      'Your income this month usually decides your Supplemental Security Income (SSI) payment two months later.',
    keyword: 'later',
    sources: [SOURCES.ssiTimingRule],
  },
  {
    id: 'ssi-self-employed',
    group: 'ssi',
    title: 'Self-employed on SSI',
    sentence:
      'Supplemental Security Income (SSI) divides a year’s self-employment earnings after business costs evenly among that year’s months.',
    keyword: 'evenly',
    sources: [SOURCES.ssiSelfEmploymentRule],
  },
  {
    id: 'ssi-no-trial',
    group: 'ssi',
    title: 'No trial months on SSI',
    sentence: 'There are no trial work months in Supplemental Security Income (SSI).',
    keyword: 'trial',
    sources: [SOURCES.trialWorkPage],
  },
];
