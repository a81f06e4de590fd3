import { findRule } from '@wagelight/content/rules/rules';
import type { Measure } from '@wagelight/core/measures/measure';
import type { Db } from '../sql/database';
import { prepared, type Slots } from '../sql/prepared';
import { readMeasure } from './readMeasures';
import type { MeasuresTables } from './tables';

export type ListedCompletion = Pick<
  MeasuresTables['completions'],
  'id' | 'day' | 'how' | 'verdict' | 'isSetAside'
>;

export interface RuleDetails {
  measure: Measure;
  /** The last few, latest first. */
  completions: ListedCompletion[];
}

const MOST_LISTED = 5;

const selectLatest = prepared((db, slot: Slots<{ ruleId: string }>) =>
  db
    .selectFrom('completions')
    .select(['id', 'day', 'how', 'verdict', 'isSetAside'])
    .where('ruleId', '=', slot.ruleId)
    .orderBy('day', 'desc')
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .limit(MOST_LISTED),
);

/** Null for an id that names no rule, as a link's may. */
export async function readRuleDetails(db: Db, ruleId: string): Promise<RuleDetails | null> {
  const rule = findRule(ruleId);
  if (!rule) return null;
  return { measure: await readMeasure(db, rule), completions: await selectLatest(db, { ruleId }) };
}
