import type { Rule } from '@wagelight/core/measures/rule';
import { SOURCES } from './sources';

export const SSDI_RULES: readonly Rule[] = [
  {
    id: 'report-work',
    group: 'ssdi',
    title: 'Report your work',
    sentence:
      'Tell Social Security about changes in your work, and keep the receipt: starting, stopping, more hours, more pay, or a change in the work costs that come from your disability.',
    keyword: 'changes',
    sources: [SOURCES.handbook],
    action: {
      label: 'Report your work and any changes',
      phrase: 'reporting your work',
      schedule: { repeat: 'monthly', dayOfMonth: 3, hour: 9, minute: 0 },
      seenWith: 'report-wages',
    },
  },
  {
    id: 'trial-work-period',
    group: 'ssdi',
    title: 'Trial work period',
    sentence:
      'You get nine trial work months on Social Security disability insurance, together or spread out, and the trial is over once nine fall within any 60 months in a row.',
    keyword: 'trial',
    sources: [SOURCES.yearlyNotice, SOURCES.trialWorkPage],
    action: {
      label: 'Count your trial months',
      phrase: 'counting your trial months',
      schedule: { repeat: 'monthly', dayOfMonth: 1, hour: 9, minute: 0 },
    },
  },
  {
    id: 'more-than-not-at-least',
    group: 'ssdi',
    title: 'Over the amount, not at it',
    sentence:
      'Earnings use up a Social Security trial work month only when they go over that year’s monthly amount, so earning exactly the amount does not use one.',
    keyword: 'amount',
    amount: 'trial-work',
    sources: [SOURCES.yearlyNotice, SOURCES.trialWorkRule],
    action: {
      label: 'Check this month’s earnings',
      phrase: 'checking this month’s earnings',
      schedule: { repeat: 'monthly', dayOfMonth: 20, hour: 9, minute: 0 },
    },
  },
  {
    id: 'eighty-hours',
    group: 'ssdi',
    title: '80 hours for yourself',
    sentence:
      'More than 80 hours of self-employment in a month uses up a Social Security trial work month, no matter how little you earn.',
    keyword: 'hours',
    sources: [SOURCES.redBook],
    action: {
      label: 'Check this month’s hours',
      phrase: 'checking this month’s hours',
      schedule: { repeat: 'weekly', weekday: 1, hour: 9, minute: 0 },
    },
  },
  {
    id: 'pay-during-trial',
    group: 'ssdi',
    title: 'Benefits during the trial',
    sentence:
      'Your disability insurance benefit is paid in full during your trial work months as long as you report the work and still have your disability, however much you earn.',
    keyword: 'report',
    sources: [SOURCES.redBook],
  },
  {
    id: 'gross-pay',
    group: 'ssdi',
    title: 'Pay before taxes',
    sentence:
      'Social Security looks at an employee’s gross pay, which is the pay before taxes or anything else is taken out.',
    keyword: 'gross',
    sources: [SOURCES.redBook, SOURCES.earningsManual],
  },
  {
    id: 'self-employed-net',
    group: 'ssdi',
    title: 'Working for yourself',
    sentence:
      'Social Security counts self-employment by the net earnings left after business costs, not by what you billed.',
    keyword: 'net',
    sources: [SOURCES.selfEmploymentHandout],
  },
  {
    id: 'earned-or-paid',
    group: 'ssdi',
    title: 'Month earned or month paid',
    sentence:
      'Wages count as earned in the month they were paid unless there is evidence of another month, once you are on Social Security disability insurance.',
    keyword: 'evidence',
    sources: [SOURCES.budgetAct],
  },
  {
    id: 'sga',
    group: 'ssdi',
    title: 'Substantial gainful activity (SGA)',
    sentence:
      'Social Security usually treats work as substantial when the earnings it counts average more than that year’s monthly amount, and calls this substantial gainful activity (SGA).',
    keyword: 'substantial',
    amount: 'sga',
    sources: [SOURCES.sgaManual, SOURCES.reentitlementRule],
  },
  {
    id: 'blind-amount',
    group: 'ssdi',
    title: 'If you are blind',
    sentence:
      'The higher monthly earnings amount for blind people applies only to Social Security disability insurance, because Supplemental Security Income (SSI) has no substantial-work test for them.',
    keyword: 'blind',
    amount: 'sga-blind',
    sources: [SOURCES.sgaPage, SOURCES.sgaManual],
  },
  {
    id: 'extended-eligibility',
    group: 'ssdi',
    title: 'The 36 months after the trial',
    sentence:
      'For 36 months after your trial work period your benefit can be paid for any month in which Social Security does not count your work as substantial, without a new application.',
    keyword: '36',
    sources: [SOURCES.reentitlementRule, SOURCES.graceRule, SOURCES.eligibilityGuides],
  },
  {
    id: 'grace-period',
    group: 'ssdi',
    title: 'Grace period',
    sentence:
      'You are still paid for the first month after your trial that Social Security counts as substantial work and for the next two months, whatever you earn in those two.',
    keyword: 'paid',
    sources: [SOURCES.graceRule],
  },
  {
    id: 'after-36-months',
    group: 'ssdi',
    title: 'After the 36 months',
    sentence:
      'One month that Social Security counts as substantial work ends your disability benefit once you have used up both the 36 months after your trial work period and your three paid grace months.',
    keyword: 'ends',
    sources: [SOURCES.eligibilityGuides],
  },
  {
    id: 'disability-work-costs',
    group: 'ssdi',
    title: 'Disability work costs',
    sentence:
      'Social Security’s test for substantial work subtracts the work costs that come from your disability, if you pay them and are not paid back, but those costs never stop a trial month from counting.',
    keyword: 'costs',
    sources: [SOURCES.workCostsRule, SOURCES.workCostsManual],
    action: {
      label: 'Put away receipts for work costs',
      phrase: 'putting away your receipts',
      schedule: { repeat: 'monthly', dayOfMonth: 28, hour: 9, minute: 0 },
    },
  },
  {
    id: 'expedited-reinstatement',
    group: 'ssdi',
    title: 'Getting benefits back',
    sentence:
      'You have 60 months to ask for disability benefits back without a new application if work ended them and the same or a related condition now keeps you from substantial work.',
    keyword: '60',
    sources: [SOURCES.reinstatementRule],
  },
];
