import type { PresetId } from '../month/threshold';
import type { Day } from '../time/calendar';
import type { Schedule } from './schedule';

export type RuleGroupId = 'ssdi' | 'ssi' | 'hours' | 'fasting';

export interface RuleSource {
  name: string;
  readOn: Day;
}

/** What a rule asks the user to do, again and again. */
export interface RuleAction {
  /** Such as "Report last month’s wages". */
  label: string;
  /** Follows "next is" on Today. */
  phrase: string;
  /** Used until the user chooses another. */
  schedule: Schedule;
  /** The app also counts this as done when it sees that rule's action. */
  seenWith?: string;
}

export interface Rule {
  /** The user's words and progress are stored under it, so it never changes. */
  id: string;
  group: RuleGroupId;
  title: string;
  sentence: string;
  /** The word of the sentence that best calls it to mind. */
  keyword: string;
  sources: readonly RuleSource[];
  /** The yearly amount that the sentence speaks of. It is shown beside it, so the sentence lasts. */
  amount?: PresetId;
  /** Left out of a rule that is only to be known. */
  action?: RuleAction;
}

const GOING_OVER: RuleAction = {
  label: 'Go over this rule',
  phrase: 'going over a rule',
  schedule: { repeat: 'monthly', dayOfMonth: 1, hour: 9, minute: 0 },
};

export function actionOf(rule: Rule): RuleAction {
  return rule.action ?? GOING_OVER;
}
