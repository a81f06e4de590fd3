import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { NAMED_TABLES } from '@wagelight/core/copies/contents';
import { newId } from '@wagelight/core/id';
import { Refusal } from '@wagelight/core/refusal';
import fc from 'fast-check';
import { openNodeDatabase } from '../../../dev/node/sqliteDriver';
import { longRecord } from '../../../dev/samples/longRecord';
import { loadScenario } from '../../../dev/scenario/load';
import { kindOf } from '../src/snapshot/columnRules';
import { eraseRecord, shrinkFile } from '../src/snapshot/erase';
import { parseCopy } from '../src/snapshot/format';
import { restoreSnapshot } from '../src/snapshot/restore';
import { readCopiedTables, readIsEmpty } from '../src/snapshot/schema';
import { writeNote } from '../src/work/notes';
import { fullRecord, jsonOf, restore } from './testCopies';
import { local, testRecord } from './testRecord';

const LEFT_OUT = ['coachMessages', 'coachSettings', 'coachUnanswered', 'slices'];

const schemaOf = app => app.driver.execute('SELECT name, sql FROM sqlite_schema ORDER BY name', []);

async function addChat({ driver }, text) {
  await driver.execute(
    `REPLACE INTO coachSettings (id, provider, consentGivenAt, includeJournal, includeChat, chatId)
     VALUES (1, 'openai', 1000, 1, 0, 'c')`,
    [],
  );
  await driver.execute(
    `REPLACE INTO coachMessages (place, id, chatId, role, text, cutShort, createdAt)
     VALUES (100, 'q', 'c', 'user', ?, 0, 1000)`,
    [text],
  );
  await driver.execute(
    "INSERT INTO coachUnanswered (questionId, isQueued, retryAfterSeconds) VALUES ('q', 1, 1.5)",
    [],
  );
}

describe('what a snapshot holds', () => {
  test('every table is in it, with rows for these tests to try, or is listed as left out', async () => {
    const app = await fullRecord();
    const { counts } = parseCopy(await jsonOf(app));
    expect(Object.keys(await app.dump()).filter(table => !counts[table])).toEqual(LEFT_OUT);
    expect(Object.keys(NAMED_TABLES).filter(table => !counts[table])).toEqual([]);
  });

  test('every column has a kind in columnRules.ts', async () => {
    const tables = await (await testRecord()).read(readCopiedTables);
    const unknown = tables.flatMap(({ name: table, columns }) =>
      columns.filter(({ name }) => !kindOf(table, name)).map(({ name }) => `${table}.${name}`),
    );
    expect(unknown).toEqual([]);
  });

  test('every column is text or a whole number, which JSON carries exactly', async () => {
    const tables = await (await testRecord()).read(readCopiedTables);
    const types = tables.flatMap(table => table.columns.map(column => column.type));
    expect(new Set(types)).toEqual(new Set(['INTEGER', 'TEXT']));
  });

  test('a fresh record is empty: rows made by a migration would clash with a snapshot’s', async () => {
    const app = await testRecord();
    expect(await app.read(readIsEmpty)).toBe(true);
    await app.addClient();
    expect(await app.read(readIsEmpty)).toBe(false);
  });

  test('consent and chats neither leave with a copy nor are touched by a restore', async () => {
    const [old, fresh] = [await fullRecord(), await testRecord()];
    await addChat(old, 'Asked on the old phone');
    await addChat(fresh, 'Asked on this phone');
    const { coachMessages, coachSettings, coachUnanswered } = await fresh.dump();

    expect(await jsonOf(old)).not.toMatch(/Asked on|openai/);
    await restore(fresh, await jsonOf(old));
    expect(await fresh.dump()).toMatchObject({ coachMessages, coachSettings, coachUnanswered });
  });
});

describe('restoring', () => {
  test('the record comes back row for row, over another one', async () => {
    const [source, target] = [await fullRecord(), await testRecord()];
    const other = await target.addClient('99', 'Someone else');
    await target.addSitting(other, ['2027-01-11 09:00', '2027-01-11 10:00']);

    await restore(target, await jsonOf(source));
    expect(await target.dump()).toEqual(await source.dump());
    expect(await schemaOf(target)).toEqual(await schemaOf(source));
    await expect(
      target.driver.execute("INSERT INTO tasks VALUES ('t', 'nobody', 'Task', 0)", []),
    ).rejects.toMatchObject({ code: 'SQLITE_CONSTRAINT_FOREIGNKEY' });
  });

  test('random records come back unchanged', () => {
    const sitting = fc.record({
      zone: fc.constantFrom('America/New_York', 'Asia/Kathmandu', 'Pacific/Kiritimati', 'UTC-11'),
      spans: fc.array(fc.tuple(fc.nat(90_000), fc.integer({ min: 1, max: 120_000 })), {
        minLength: 1,
        maxLength: 4,
      }),
      note: fc.oneof(
        fc.string({ unit: 'binary' }),
        fc.json(),
        fc.constantFrom('null', '1e999', '-9223372036854775809', "'); DROP TABLE notes; --"),
      ),
      rate: fc.nat(99_999_999),
    });
    return fc.assert(
      fc.asyncProperty(fc.array(sitting, { minLength: 1 }), fc.boolean(), async (all, runs) => {
        const [source, target] = [await testRecord(), await testRecord()];
        let time = local('2027-03-10 09:00');
        for (const [index, { zone, spans, note, rate }] of all.entries()) {
          source.setTime(time, zone);
          const times = spans.map(span => span.map(seconds => (time += seconds * 1000)));
          if (runs && index === all.length - 1) times.at(-1)[1] = null;
          const clientId = await source.addClient((rate / 10_000).toFixed(4), `Client ${index}`);
          const sittingId = await source.addSitting(clientId, ...times);
          const start = times[0][0];
          await source.run(writeNote, {
            id: newId(),
            sittingId,
            start,
            text: note,
            isPrivate: runs,
          });
        }
        await restore(target, await jsonOf(source));
        expect(await target.dump()).toEqual(await source.dump());
      }),
      { numRuns: 40 },
    );
  });

  test('a long record comes back in steps, with progress that rises to the whole', async () => {
    const [source, target] = [await testRecord(), await testRecord()];
    await loadScenario(source.record, longRecord(2));
    const shares = [];
    await target.run(restoreSnapshot, {
      snapshot: parseCopy(await jsonOf(source)),
      onProgress: share => shares.push(share),
    });
    expect(await target.dump()).toEqual(await source.dump());
    expect(shares).toEqual([...new Set(shares)].sort((a, b) => a - b));
    expect(shares.at(-1)).toBe(1);
  });

  test('a version 1 snapshot goes through the later migrations', async () => {
    const app = await fullRecord();
    await restore(app, readFileSync(`${__dirname}/snapshots/version-1.json`, 'utf8'));
    expect(await schemaOf(app)).toEqual(await schemaOf(await testRecord()));
    expect(await app.driver.execute('SELECT day, seconds FROM slices', [])).toEqual([
      { day: '2027-01-11', seconds: 3600 },
      { day: '2027-01-12', seconds: 5400 },
    ]);
    expect(parseCopy(await jsonOf(app)).counts).toMatchObject({ notes: 1, paychecks: 0 });
  });

  test.each(readdirSync(`${__dirname}/snapshots`))('the stored %s opens whole', async name => {
    const json = readFileSync(`${__dirname}/snapshots/${name}`, 'utf8');
    const app = await testRecord();
    await restore(app, json);
    expect(parseCopy(await jsonOf(app)).counts).toMatchObject(parseCopy(json).counts);
  });

  test('a copy that an editor has saved again still restores', async () => {
    const app = await fullRecord();
    const json = await jsonOf(app);
    await restore(
      app,
      `\ufeff${JSON.stringify(JSON.parse(json), null, 2)}\n`.replace(/\n/g, '\r\n'),
    );
    expect(await jsonOf(app)).toBe(json);
  });

  test('a full disk leaves the record as it was, and is not blamed on the copy', async () => {
    const [source, target] = [await testRecord(), await fullRecord()];
    await loadScenario(source.record, longRecord(1));
    const before = await target.dump();
    await target.driver.execute('PRAGMA max_page_count = 1', []);

    const error = await restore(target, await jsonOf(source)).catch(thrown => thrown);
    expect(error.message).toContain('disk is full');
    expect(error).not.toBeInstanceOf(Refusal);
    expect(await target.dump()).toEqual(before);
  });
});

test('erasing leaves a fresh record, and none of the user’s text in any file', async () => {
  const folder = mkdtempSync(`${tmpdir()}/wagelight-erase-`);
  const app = await fullRecord({ driver: openNodeDatabase(`${folder}/record.sqlite`) });
  await addChat(app, 'A private question');
  const rows = await app.driver.execute(
    `SELECT name AS text FROM clients UNION SELECT text FROM notes
     UNION SELECT text FROM journalEntries UNION SELECT text FROM coachMessages`,
    [],
  );
  const textsOnDisk = () => {
    const bytes = Buffer.concat(readdirSync(folder).map(name => readFileSync(`${folder}/${name}`)));
    return rows.filter(({ text }) => bytes.includes(text));
  };
  expect(textsOnDisk()).toEqual(rows);

  await app.run(eraseRecord);
  expect(textsOnDisk()).toEqual([]);
  await app.read(shrinkFile);
  expect(await app.driver.execute('PRAGMA freelist_count', [])).toEqual([{ freelist_count: 0 }]);
  await app.record.close();

  const reopened = await testRecord({ driver: openNodeDatabase(`${folder}/record.sqlite`) });
  expect(await reopened.dump()).toEqual(await (await testRecord()).dump());
  rmSync(folder, { recursive: true });
});
