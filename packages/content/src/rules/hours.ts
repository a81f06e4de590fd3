import type { Rule } from '@wagelight/core/measures/rule';
import { SOURCES } from './sources';

export const HOURS_RULES: readonly Rule[] = [
  {
    id: 'overtime',
    group: 'hours',
    title: 'Overtime',
    sentence:
      'Hours over 40 in a workweek are overtime for employees covered by the federal rule, and must be paid at one and a half times the regular rate or more.',
    keyword: 'overtime',
    sources: [SOURCES.overtimePage],
    action: {
      label: 'Check this week’s hours',
      phrase: 'checking this week’s hours',
      schedule: { repeat: 'weekly', weekday: 5, hour: 16, minute: 0 },
    },
  },
  {
    id: 'short-breaks',
    group: 'hours',
    title: 'Short breaks',
    sentence:
      'Short breaks of about 5 to 20 minutes are working time for employees covered by federal wage law.',
    keyword: 'breaks',
    sources: [SOURCES.breaksRule],
  },
  {
    id: 'meal-breaks',
    group: 'hours',
    title: 'Meal breaks',
    sentence:
      'A meal break is off the clock only when you have no duties at all, and usually lasts 30 minutes or more, for employees covered by federal wage law.',
    keyword: 'meal',
    sources: [SOURCES.mealsRule],
  },
  {
    id: 'rounding',
    group: 'hours',
    title: 'Rounded hours',
    sentence:
      'Rounding must not short your hours over time, though federal wage law lets an employer round your start and stop to the nearest 5, 6 or 15 minutes.',
    keyword: 'rounding',
    sources: [SOURCES.roundingRule],
    action: {
      label: 'Compare your pay stub with your timesheet',
      phrase: 'checking your pay stub',
      schedule: { repeat: 'monthly', dayOfMonth: 15, hour: 9, minute: 0 },
    },
  },
  {
    id: 'estimated-tax',
    group: 'hours',
    title: 'Estimated tax',
    sentence:
      'Estimated federal tax is generally due four times a year, on April 15, June 15, September 15 and January 15, if you will owe $1,000 or more beyond what is withheld from your pay.',
    keyword: 'tax',
    sources: [SOURCES.estimatedTaxLaw],
    action: {
      label: 'Pay estimated tax',
      phrase: 'paying estimated tax',
      schedule: {
        repeat: 'dates',
        dates: ['01-08', '04-08', '06-08', '09-08'],
        hour: 9,
        minute: 0,
      },
    },
  },
  {
    id: 'self-employment-tax',
    group: 'hours',
    title: 'Self-employment tax',
    sentence:
      'You must file a tax return if self-employment earns you $400 or more in a year after business costs, and you generally owe self-employment tax as well as income tax.',
    keyword: 'tax',
    sources: [SOURCES.taxCenter],
    action: {
      label: 'Set money aside for tax',
      phrase: 'setting money aside for tax',
      schedule: { repeat: 'monthly', dayOfMonth: 1, hour: 9, minute: 0 },
    },
  },
];
