import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Runs the report command on a scenario, given as an object or as the text of its file. */
export function runReport(scenario, ...args) {
  const folder = mkdtempSync(join(tmpdir(), 'wagelight-'));
  writeFileSync(
    join(folder, 'scenario.json'),
    typeof scenario === 'string' ? scenario : JSON.stringify(scenario),
  );
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', join(__dirname, '../report/main.ts'), 'scenario.json', ...args],
    { env: { ...process.env, INIT_CWD: folder } },
  );
  rmSync(folder, { recursive: true });
  return { status, bytes: stdout, output: stdout.toString(), errors: stderr.toString() };
}
