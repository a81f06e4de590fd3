import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { openRecord } from '@wagelight/record/open';
import { openNodeDatabase } from '../node/sqliteDriver';
import { loadScenario } from '../scenario/load';
import { months } from './months';
import { usageError, type Subcommand } from './subcommand';
import { timesheet } from './timesheet';

const SUBCOMMANDS = new Map<string, Subcommand>(Object.entries({ months, timesheet }));

function readJson(file: string): unknown {
  // npm runs a script from the project's root, wherever it was called from.
  const text = new TextDecoder().decode(readFileSync(resolve(process.env.INIT_CWD ?? '', file)));
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new Error(`${file} is not JSON in UTF-8. ${String(cause)}`, { cause });
  }
}

async function report([file, name = '', ...args]: string[]): Promise<void> {
  const subcommand = SUBCOMMANDS.get(name);
  if (file === undefined || !subcommand)
    throw usageError(...Array.from(SUBCOMMANDS.values(), ({ usage }) => usage));

  const record = await openRecord(openNodeDatabase());
  const moment = await loadScenario(record, readJson(file));
  process.stdout.write(await subcommand.run(record, args, { ...moment, hourStyle: '12-hour' }));
}

function fail(error: unknown): void {
  console.error((error instanceof Error ? error.message : String(error)).replace(/\s+/g, ' '));
  // Unlike process.exit, this lets a pipe drain.
  process.exitCode = 1;
}

process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  // A reader such as `head` may leave early.
  if (error.code !== 'EPIPE') fail(error);
});
report(process.argv.slice(2)).catch(fail);
