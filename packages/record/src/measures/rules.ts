import { findRule } from '@wagelight/content/rules/rules';
import { ownWordsField } from '@wagelight/core/measures/measure';
import type { Rule } from '@wagelight/core/measures/rule';
import { Refusal } from '@wagelight/core/refusal';
import { checked } from '@wagelight/core/text';
import type { Tx } from '../sql/database';
import type { MeasuresTables } from './tables';

export function requireRule(ruleId: string): Rule {
  const rule = findRule(ruleId);
  if (!rule) throw new Refusal('This version of Wagelight does not have that rule.');
  return rule;
}

/** Makes the user's row for a rule if there is none yet, and applies any changes to it. */
export async function keepRule(
  tx: Tx,
  ruleId: string,
  changes?: Partial<MeasuresTables['rules']>,
): Promise<void> {
  const { id, sentence } = requireRule(ruleId);
  await tx
    .insertInto('rules')
    .values({ id, knownSentence: sentence, words: '', ...changes })
    .onConflict(conflict =>
      changes ? conflict.column('id').doUpdateSet(changes) : conflict.doNothing(),
    )
    .execute();
}

export async function writeOwnWords(
  tx: Tx,
  { ruleId, words }: { ruleId: string; words: string },
): Promise<void> {
  await keepRule(tx, ruleId, { words: checked(ownWordsField, words) });
}

/** The choice holds for as long as the wording has that word. */
export async function chooseKeyword(
  tx: Tx,
  { ruleId, keyword }: { ruleId: string; keyword: string },
): Promise<void> {
  await keepRule(tx, ruleId, { keyword: checked(ownWordsField, keyword).trim() || null });
}

/** Clears the mark on a rule whose sentence an update changed. */
export async function acceptNewSentence(tx: Tx, ruleId: string): Promise<void> {
  await keepRule(tx, ruleId, { knownSentence: requireRule(ruleId).sentence });
}
