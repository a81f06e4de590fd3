import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROW_CASES, WHOLE_RECORD_CASES } from './commandCases';

/** These take a transaction, but run only as part of a command that has a case. */
const STEPS = `addCompletion applyMigrations deleteSitting dropEverything forgetRuleDone
  insertJsonRows insertRows keepRule noticeRuleDone rebuildSlices refuseInconsistency removeRate
  renameClient setRate trackChange writeSitting`.split(/\s+/);

const EXPORTED = /^export (?:async )?(?:function|const) (\w+)(.*?)(?:(?<![(,:&] ?)\{|;)$/gms;
const WRITES = /: Tx\b|(^|\)): Command</;

function sourceIn(folder) {
  const root = join(__dirname, '../../../..', folder);
  return readdirSync(root, { recursive: true })
    .filter(path => /\.tsx?$/.test(path))
    .map(path => readFileSync(join(root, path), 'utf8'))
    .join('\n');
}

test('every command of the record has a case in commandCases.ts', () => {
  const writers = [...sourceIn('packages/record/src').matchAll(EXPORTED)]
    .filter(([, , signature]) => WRITES.test(signature))
    .map(([, name]) => name);
  const covered = new Set(
    [...ROW_CASES, ...WHOLE_RECORD_CASES].map(({ name }) => name.split(' ')[0]),
  );
  expect([...covered, ...STEPS].sort()).toEqual(writers.sort());
});

test('the app runs no step as a command of its own', () => {
  const imported = [
    ...sourceIn('mobile/src').matchAll(/\{([^{}]*)\} from '@wagelight\/record\//g),
  ].flatMap(([, names]) => names.match(/\w+/g));
  expect(imported).toContain('startClock');
  expect(imported.filter(name => STEPS.includes(name))).toEqual([]);
});
