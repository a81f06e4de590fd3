import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import { codegenConfig, dependencies } from '../../package.json';
import { MOBILE, readText } from './xcodeProject';

const reactNative = (...args) =>
  execFileSync('npx', ['--no', 'react-native', ...args], { cwd: MOBILE, encoding: 'utf8' });

const methodsIn = source =>
  source.match(/^- \(void\)[^;{]+/gm).map(method => method.replace(/\s+/g, ' ').trim());

test('autolinking finds a pod for each dependency that has one, and for nothing else', () => {
  const hasPod = name =>
    [`${MOBILE}/node_modules/${name}`, `${MOBILE}/../node_modules/${name}`]
      .filter(folder => fs.existsSync(folder))
      .some(folder => fs.readdirSync(folder).some(file => file.endsWith('.podspec')));
  const linked = Object.values(JSON.parse(reactNative('config')).dependencies)
    .filter(({ platforms }) => platforms.ios)
    .map(({ name }) => name);

  expect(linked).toContain('react-native-nitro-sqlite');
  expect(['react-native', ...linked].sort()).toEqual(
    Object.keys(dependencies).filter(hasPod).sort(),
  );
});

describe('codegen', () => {
  let folder, log;
  const generated = file =>
    fs.readFileSync(`${folder}/build/generated/ios/ReactCodegen/${file}`, 'utf8');

  beforeAll(() => {
    folder = fs.mkdtempSync(`${os.tmpdir()}/wagelight-codegen-`);
    log = reactNative('codegen', '--platform=ios', `--outputPath=${folder}`);
  });
  afterAll(() => fs.rmSync(folder, { recursive: true }));

  test('runs to its end', () => {
    expect(log).not.toMatch(/Error/);
    expect(generated('ReactCodegen.podspec')).toContain('NativeLockScreen.ts');
  });

  test('asks for the class and methods that the Lock Screen module has', () => {
    const ours = readText('LockScreen/LockScreenModule.mm');
    const header = `${codegenConfig.name}/${codegenConfig.name}.h`;
    const [protocol] = generated(header).match(/@protocol NativeLockScreenSpec.*?@end/s);
    const [, className] = ours.match(/@implementation (\w+)/);

    expect(ours).toContain(`#import <${header}>`);
    expect(methodsIn(ours)).toEqual(methodsIn(protocol));
    expect(generated('RCTModuleProviders.mm')).toContain(`@"LockScreen": @"${className}"`);
  });
});
