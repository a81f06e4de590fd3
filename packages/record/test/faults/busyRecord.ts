import { addQuestion } from '../../src/coach/questions';
import { chooseProvider, giveConsent } from '../../src/coach/setup';
import { fullRecord } from '../testCopies';
import { watchedDriver } from '../watchedDriver';

/** A record with a running clock, a fast under way, an unanswered question and a past. */
export async function busyRecord() {
  const t = await fullRecord({ driver: watchedDriver() });
  await t.run(chooseProvider, 'anthropic');
  await t.run(giveConsent, { provider: 'anthropic', includeJournal: false, includeChat: false });
  await t.run(addQuestion, { id: 'asked', text: 'Why am I tired?' });

  const rows = sql => t.driver.execute(sql, []);
  const first = async source => (await rows(`SELECT * FROM ${source} ORDER BY id`))[0];
  const firstId = async source => (await first(source)).id;
  const sittingId = await firstId('sittings WHERE end IS NULL');
  return {
    ...t,
    rows,
    first,
    firstId,
    harbor: await firstId("clients WHERE name = 'Harbor Legal'"),
    elm: await firstId("clients WHERE name = 'Elm Care'"),
    task: await first("tasks WHERE name = 'Night'"),
    sitting: await first('sittings'),
    fast: await first('fasts WHERE end IS NULL'),
    note: { sittingId, id: 'note', start: t.phone.now, isPrivate: false },

    /** Every row, and what a half-done restore could also leave changed. */
    dump: async () => ({
      ...(await t.dump()),
      schema: (await rows('SELECT sql FROM sqlite_schema ORDER BY name')).map(row => `${row.sql}`),
      settings: (await rows('SELECT * FROM pragma_user_version, pragma_foreign_keys')).map(row =>
        JSON.stringify(row),
      ),
    }),
  };
}
