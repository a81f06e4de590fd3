import { readRunningSitting } from '../../src/work/readSitting';
import { busyRecord } from './busyRecord';
import { ROW_CASES, WHOLE_RECORD_CASES } from './commandCases';

/** Each run of a command makes new ids. */
function withoutNewIds(dump, before) {
  const known = JSON.stringify(before);
  const blank = row => row.replace(/\b[a-z0-9]{12}\b/g, id => (known.includes(id) ? id : 'new'));
  return Object.entries(dump).map(([table, rows]) => [table, rows.map(blank).sort()]);
}

/** What the command leaves when nothing has failed. It is then taken back. */
async function rehearse(t, command, input) {
  let after;
  const rehearsal = t.run(async (tx, _, at) => {
    await command(tx, input, at);
    after = await t.dump();
    throw new Error('Rehearsed');
  });
  await expect(rehearsal).rejects.toThrow('Rehearsed');
  return after;
}

test.each([...ROW_CASES, ...WHOLE_RECORD_CASES])(
  '$name changes nothing whichever statement fails, and then works',
  async ({ command, input: inputFor }) => {
    const t = await busyRecord();
    const input = await inputFor(t);
    const before = await t.dump();
    const running = await t.read(readRunningSitting);
    const expected = await rehearse(t, command, input);
    expect(expected).not.toEqual(before);
    const changed = jest.fn();
    t.record.onChange(changed);

    const failed = [];
    while (failed.at(-1) !== 'COMMIT') {
      let toPass = failed.length;
      t.driver.watch = sql => {
        if (toPass-- !== 0) return;
        failed.push(sql);
        throw new Error('disk I/O error');
      };
      await expect(t.run(command, input)).rejects.toThrow('disk I/O error');
      expect(await t.dump()).toEqual(before);
      expect(await t.read(readRunningSitting)).toEqual(running);
    }
    expect(failed[0]).toBe('BEGIN IMMEDIATE');
    expect(changed).not.toHaveBeenCalled();

    await t.run(command, input);
    expect(changed).toHaveBeenCalledTimes(1);
    expect(withoutNewIds(await t.dump(), before)).toEqual(withoutNewIds(expected, before));
  },
);
