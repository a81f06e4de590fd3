import { firstClause } from '@wagelight/core/measures/clause';
import { keywordOf } from '@wagelight/core/measures/keyword';
import { actionOf } from '@wagelight/core/measures/rule';
import { scheduleSchema } from '@wagelight/core/measures/schedule';
import { linkTo, readLink } from '@wagelight/core/notifications/links';
import { PRESETS } from '../src/amounts/presets';
import { RULE_GROUPS } from '../src/rules/groups';
import { findRule, RULES } from '../src/rules/rules';
import { SOURCES } from '../src/rules/sources';

test.each(RULES)('$id is one sourced sentence that can be linked to and shortened', rule => {
  expect(rule.sentence).toMatch(/^[A-Z][^.]+\.$/);
  // An abbreviation appears only in brackets, after its full name.
  expect(rule.sentence).not.toMatch(/(?<!\()\b[A-Z]{3,}/);
  expect(rule.sources).not.toEqual([]);
  expect(readLink(linkTo({ ruleId: rule.id }))).toEqual({ ruleId: rule.id });
  expect(findRule(rule.id)).toBe(rule);
  expect(firstClause(rule.sentence).split(' ').length).toBeGreaterThan(3);
  expect(keywordOf(rule.sentence, [rule.keyword]).toLowerCase()).toBe(rule.keyword);
  expect(scheduleSchema.parse(actionOf(rule).schedule)).toEqual(actionOf(rule).schedule);
});

test('rules come in the order of their groups, and every source is cited', () => {
  const groups = RULES.map(({ group }) => group).filter((id, index, all) => id !== all[index - 1]);
  expect(groups).toEqual(RULE_GROUPS.map(({ id }) => id));
  expect(new Set(RULES.flatMap(({ sources }) => sources))).toEqual(new Set(Object.values(SOURCES)));
});

test('every rule that a preset or another rule names exists', () => {
  const named = [
    ...Object.values(PRESETS).flatMap(({ ruleIds }) => ruleIds),
    ...RULES.flatMap(({ action }) => action?.seenWith ?? []),
  ];
  expect(named.filter(id => !findRule(id))).toEqual([]);
});
