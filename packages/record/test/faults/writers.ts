import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { build } from 'esbuild';
import { pause } from './pause';

const STARTED_AHEAD = 2;

/** One plain file starts several times as fast as the same code through a TypeScript loader. */
function bundleWriter(outfile) {
  const setup = bundler => {
    bundler.onResolve({ filter: /^(@wagelight\/core|\.\.?)\/id$/ }, () => ({
      path: join(__dirname, 'countedIds.ts'),
    }));
    bundler.onResolve({ filter: /^better-sqlite3$/ }, ({ path }) => ({
      path: require.resolve(path),
      external: true,
    }));
  };
  return build({
    entryPoints: [join(__dirname, 'writer.ts')],
    outfile,
    bundle: true,
    minifyWhitespace: true,
    platform: 'node',
    plugins: [{ name: 'writer', setup }],
  });
}

/** Child processes that run `writer.ts`. The next ones load while one writes. */
export async function startWriters(folder) {
  const script = join(folder, 'writer.cjs');
  await bundleWriter(script);
  const start = () => {
    const child = spawn(process.execPath, [script], {
      env: {},
      stdio: ['pipe', 'pipe', 'inherit'],
    });
    return { child, closed: once(child, 'close') };
  };
  const waiting = Array.from({ length: STARTED_AHEAD }, start);

  return {
    /** Kills a writer `delay` milliseconds after its cue. Gives all else that it said. */
    async writeAndKill(orders, delay) {
      waiting.push(start());
      const { child, closed } = waiting.shift();
      const said = [];
      createInterface(child.stdout).on('line', word => {
        if (word !== 'now') return void said.push(word);
        pause(delay);
        child.kill('SIGKILL');
      });
      child.stdin.end(JSON.stringify(orders));
      const [, signal] = await closed;
      expect(signal).toBe('SIGKILL');
      return said;
    },
    async stop() {
      for (const { child } of waiting) child.kill('SIGKILL');
      await Promise.all(waiting.map(({ closed }) => closed));
    },
  };
}
