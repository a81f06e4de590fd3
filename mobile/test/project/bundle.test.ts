import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { packages as locked } from '../../../package-lock.json';
import { MOBILE } from './xcodeProject';

const HERMES_MAGIC = 'c61fbc03c103191f';

let folder, sources, script;

beforeAll(() => {
  folder = fs.mkdtempSync(`${os.tmpdir()}/wagelight-bundle-`);
  execFileSync(process.execPath, [`${MOBILE}/scripts/bundle.js`, folder], {
    env: { ...process.env, NODE_ENV: 'production' },
    stdio: 'pipe',
  });
  script = fs.readFileSync(`${folder}/main.js`, 'utf8');
  sources = JSON.parse(fs.readFileSync(`${folder}/main.js.map`, 'utf8')).sources.map(source =>
    path.relative(`${MOBILE}/..`, source),
  );
}, 900_000);

afterAll(() => fs.rmSync(folder, { recursive: true }));

test('the release bundle compiles to Hermes bytecode', () => {
  expect(fs.readFileSync(`${folder}/main.jsbundle`).toString('hex', 0, 8)).toBe(HERMES_MAGIC);
});

test('it holds the app and every adapter', () => {
  const adapters = fs
    .readdirSync(`${MOBILE}/src/adapters`, { recursive: true })
    .filter(file => /\.tsx?$/.test(file))
    .map(file => `mobile/src/adapters/${file}`);
  expect(['mobile/App.tsx', ...adapters].filter(file => !sources.includes(file))).toEqual([]);
});

test('it holds nothing from dev/ or from tests', () => {
  const ours = sources.filter(source => !source.includes('node_modules/'));
  expect(ours.filter(source => /^(dev|e2e)\/|\/test\//.test(source))).toEqual([]);
});

test('it holds no package that is installed only for development', () => {
  const bundled = new Set(
    sources.flatMap(source => source.match(/^.*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? []),
  );
  expect(bundled).toContain('node_modules/kysely');
  expect([...bundled].filter(name => locked[name].dev || locked[name].devOptional)).toEqual([]);
});

test('docx, axios and the readings are reached only through import(), and so not at launch', () => {
  const modules = new Map();
  for (const [, code, id, ids] of script.matchAll(/^__d\((.*?)\},(\d+),(\[[\w,]*\])\);$/gms)) {
    const required = code.matchAll(/_\$\$_\w+\(_dependencyMap\[(\d+)\]\)/g);
    modules.set(Number(id), { code, requires: [...required].map(([, at]) => JSON.parse(ids)[at]) });
  }
  const reached = new Set([0]);
  for (const id of reached) for (const next of modules.get(id)?.requires ?? []) reached.add(next);
  const isReached = text =>
    [...modules].filter(([, { code }]) => code.includes(text)).map(([id]) => reached.has(id));

  expect(isReached('BEGIN IMMEDIATE')).toEqual([true]);
  expect(isReached('wordprocessingml.document.main+xml')).toEqual([false]);
  expect(isReached('ERR_FR_TOO_MANY_REDIRECTS')).toEqual([false]);
  expect(isReached('In the beginning God created')).toEqual([false]);
});
