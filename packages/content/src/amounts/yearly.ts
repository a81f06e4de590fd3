import type { PresetFigures } from '@wagelight/core/month/threshold';
import type { Day } from '@wagelight/core/time/calendar';

/** Each source was read in a saved copy on this day. */
export const AMOUNTS_READ_ON: Day = '2027-01-07';

const NOTICE_2027 = 'Social Security’s notice for 2027, 91 FR 67380';
const NOTICE_2026 = 'Social Security’s notice for 2026, 90 FR 49047';
const TRIAL_TABLE = 'Social Security, Trial Work Period';
const SGA_DETERMINATION = 'Social Security, Determinations of SGA';
const POLICY_ENGINE = 'PolicyEngine, a secondary source';
const secondary = (site: string): string => `${site}, a secondary source`;

/** Social Security's monthly amounts. It announces the next year's each October. */
export const YEARLY_AMOUNTS: PresetFigures = {
  'trial-work': [
    { year: 2019, amount: '880', source: TRIAL_TABLE },
    { year: 2020, amount: '910', source: TRIAL_TABLE },
    { year: 2021, amount: '940', source: TRIAL_TABLE },
    { year: 2022, amount: '970', source: TRIAL_TABLE },
    { year: 2023, amount: '1050', source: TRIAL_TABLE },
    { year: 2024, amount: '1110', source: TRIAL_TABLE },
    { year: 2025, amount: '1160', source: TRIAL_TABLE },
    { year: 2026, amount: '1210', source: NOTICE_2026 },
    { year: 2027, amount: '1270', source: NOTICE_2027 },
  ],
  sga: [
    { year: 2019, amount: '1220', source: 'Social Security, POMS DI 10501.015' },
    { year: 2020, amount: '1260', source: POLICY_ENGINE },
    { year: 2021, amount: '1310', source: POLICY_ENGINE },
    { year: 2022, amount: '1350', source: POLICY_ENGINE },
    { year: 2023, amount: '1470', source: POLICY_ENGINE },
    { year: 2024, amount: '1550', source: POLICY_ENGINE },
    { year: 2025, amount: '1620', source: SGA_DETERMINATION },
    { year: 2026, amount: '1690', source: NOTICE_2026 },
    { year: 2027, amount: '1770', source: NOTICE_2027 },
  ],
  'sga-blind': [
    { year: 2019, amount: '2040', source: secondary('bsnsd.org') },
    { year: 2020, amount: '2110', source: secondary('nickortizlaw.com') },
    { year: 2021, amount: '2190', source: secondary('BenefitsCounseling.org') },
    { year: 2022, amount: '2260', source: secondary('jerrywilliamslaw.com') },
    { year: 2023, amount: '2460', source: secondary('jerrywilliamslaw.com') },
    { year: 2024, amount: '2590', source: secondary('jerrywilliamslaw.com') },
    { year: 2025, amount: '2700', source: SGA_DETERMINATION },
    { year: 2026, amount: '2830', source: NOTICE_2026 },
    { year: 2027, amount: '2950', source: NOTICE_2027 },
  ],
};
