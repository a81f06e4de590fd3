import { RULES } from '@wagelight/content/rules/rules';
import { SILENT, type Level, type Measure } from '@wagelight/core/measures/measure';
import { actionOf, type Rule } from '@wagelight/core/measures/rule';
import type { Day } from '@wagelight/core/time/calendar';
import { sql } from 'kysely';
import type { Db } from '../sql/database';
import { prepared } from '../sql/prepared';
import { readReminders } from './readReminders';

const selectProgress = prepared(db =>
  db.selectFrom('rules').select([
    'id',
    'knownSentence',
    'words',
    'keyword',
    sql<Level>`(SELECT count(*) FROM (
      SELECT 1 FROM completions
      WHERE ruleId = rules.id AND isSetAside = 0 AND verdict = 'unprompted'
      LIMIT ${sql.lit(SILENT)}
    ))`.as('level'),
    sql<Day | null>`(SELECT max(day) FROM completions WHERE ruleId = rules.id)`.as('lastDoneOn'),
  ]),
);

/** Gives a function that joins a bundled rule to what the record holds for it. */
async function readJoin(db: Db): Promise<(rule: Rule) => Measure> {
  const progress = new Map((await selectProgress(db, {})).map(row => [row.id, row]));
  const reminders = new Map((await readReminders(db)).map(each => [each.rule.id, each]));
  return rule => {
    const own = progress.get(rule.id);
    const reminder = reminders.get(rule.id);
    return {
      rule,
      words: own?.words ?? '',
      chosenKeyword: own?.keyword ?? null,
      formerSentence: own && own.knownSentence !== rule.sentence ? own.knownSentence : null,
      schedule: reminder?.schedule ?? actionOf(rule).schedule,
      onSince: reminder?.isOn ? reminder.start : null,
      level: own?.level ?? 0,
      lastDoneOn: own?.lastDoneOn ?? null,
    };
  };
}

export async function readMeasures(db: Db): Promise<Measure[]> {
  return RULES.map(await readJoin(db));
}

export async function readMeasure(db: Db, rule: Rule): Promise<Measure> {
  const join = await readJoin(db);
  return join(rule);
}
