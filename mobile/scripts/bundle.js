// Makes the release bundle as Xcode's build phase does: Metro, then the Hermes compiler.
// Usage: node scripts/bundle.js [folder]
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const appRoot = path.resolve(__dirname, '..');
const folder = path.resolve(appRoot, process.argv[2] ?? 'build');
const script = path.join(folder, 'main.js');
const bytecode = path.join(folder, 'main.jsbundle');

const packageRoot = name => path.dirname(require.resolve(`${name}/package.json`));
const run = (program, args) => execFileSync(program, args, { cwd: appRoot, stdio: 'inherit' });

fs.mkdirSync(folder, { recursive: true });
run(process.execPath, [
  path.join(packageRoot('react-native'), 'cli.js'),
  'bundle',
  '--platform=ios',
  '--entry-file=index.js',
  '--dev=false',
  '--minify=false',
  `--bundle-output=${script}`,
  `--sourcemap-output=${script}.map`,
  `--assets-dest=${folder}`,
]);
run(path.join(packageRoot('hermes-compiler'), 'hermesc', HERMESC[process.platform]), [
  '-emit-binary',
  '-O',
  // The compiler does not know the globals that React Native sets up.
  '-Wno-undefined-variable',
  `-out=${bytecode}`,
  script,
]);
console.log(`${bytecode}: ${(fs.statSync(bytecode).size / 1e6).toFixed(1)} MB of Hermes bytecode`);
