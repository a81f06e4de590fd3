import type { RuleSource } from '@wagelight/core/measures/rule';

/** docs/sources.md says where each was read. Change a date only after reading that source again. */
export const SOURCES = {
  yearlyNotice: {
    name: 'Social Security’s notice of amounts for 2027, 91 FR 67380',
    readOn: '2027-01-07',
  },
  trialWorkPage: { name: 'Social Security, Trial Work Period', readOn: '2027-01-07' },
  sgaPage: {
    name: 'Social Security, Determinations of Substantial Gainful Activity',
    readOn: '2027-01-07',
  },
  sgaManual: { name: 'Social Security staff manual, DI 10501.015 (2018)', readOn: '2027-01-07' },
  earningsManual: { name: 'Social Security staff manual, DI 10505.005', readOn: '2027-01-07' },
  workCostsManual: {
    name: 'Social Security staff manual, DI 10520.015 (2004)',
    readOn: '2027-01-07',
  },
  budgetAct: { name: 'Bipartisan Budget Act of 2015 § 825', readOn: '2027-01-07' },
  redBook: { name: 'Social Security Red Book (2024)', readOn: '2027-01-07' },
  handbook: { name: 'Social Security Handbook § 523 (2009)', readOn: '2027-01-07' },
  trialWorkRule: { name: 'Federal rule 20 CFR 404.1592', readOn: '2027-01-07' },
  reentitlementRule: { name: 'Federal rule 20 CFR 404.1592a(a)', readOn: '2027-01-07' },
  graceRule: { name: 'Federal rule 20 CFR 404.401a', readOn: '2027-01-07' },
  workCostsRule: { name: 'Federal rule 20 CFR 404.1576', readOn: '2027-01-07' },
  reinstatementRule: { name: 'Federal rules 20 CFR 404.1592b and 404.1592c', readOn: '2027-01-07' },
  selfEmploymentHandout: {
    name: 'Self-Employment and SSDI Benefits, a 2022 handout (secondhand)',
    readOn: '2027-01-07',
  },
  eligibilityGuides: {
    name: 'Guides at bondssa.org and disabilitybenefitsatwork.org (secondhand)',
    readOn: '2027-01-07',
  },
  wageReporting: { name: 'Social Security, Reporting Wages for SSI', readOn: '2027-01-07' },
  earningsSpotlight: {
    name: 'Social Security, SSI Spotlight on reporting earnings',
    readOn: '2027-01-07',
  },
  ssiWagesRule: { name: 'Federal rules 20 CFR 416.1110(a) and 416.1111(a)', readOn: '2027-01-07' },
  ssiSelfEmploymentRule: { name: 'Federal rule 20 CFR 416.1111(b)', readOn: '2027-01-07' },
  ssiExclusionsRule: {
    name: 'Federal rules 20 CFR 416.1112(c) and 416.1124(c)(12)',
    readOn: '2027-01-07',
  },
  ssiTimingRule: { name: 'Federal rule 20 CFR 416.420(a)', readOn: '2027-01-07' },
  ssiLateRule: { name: 'Federal rules 20 CFR 416.714 and 416.724', readOn: '2027-01-07' },
  overtimePage: { name: 'Department of Labor, Overtime (2009)', readOn: '2027-01-07' },
  breaksRule: { name: 'Federal rule 29 CFR 785.18', readOn: '2027-01-07' },
  mealsRule: { name: 'Federal rule 29 CFR 785.19 (2008)', readOn: '2027-01-07' },
  roundingRule: { name: 'Federal rule 29 CFR 785.48(b)', readOn: '2027-01-07' },
  taxCenter: { name: 'IRS, Self-employed individuals tax center', readOn: '2027-01-07' },
  estimatedTaxLaw: { name: 'Federal law 26 U.S.C. 6654', readOn: '2027-01-07' },
  mayoClinic: {
    name: 'Mayo Clinic Health Letter (2020) and Mayo Clinic Minute (2019)',
    readOn: '2027-01-07',
  },
  diabetesInstitute: {
    name: 'National Institute of Diabetes and Digestive and Kidney Diseases, Fasting Safely with Diabetes (2020)',
    readOn: '2027-01-07',
  },
} satisfies Record<string, RuleSource>;
