import { loadScenario } from '../../../dev/scenario/load';
import { saveDraft } from '../src/fasting/journal';
import { setPresetAmount } from '../src/month/writeThreshold';
import { parseCopy, readSnapshot } from '../src/snapshot/format';
import { restoreSnapshot } from '../src/snapshot/restore';
import { EVERYTHING } from './everything';
import { testRecord } from './testRecord';

export const jsonOf = async app => (await app.read(readSnapshot, app.phone.now)).json;

export const restore = async (app, json) => app.run(restoreSnapshot, { snapshot: parseCopy(json) });

/** A record with something in every table that a snapshot holds. */
export async function fullRecord(options = {}) {
  const app = await testRecord(options);
  Object.assign(app.phone, await loadScenario(app.record, EVERYTHING));
  await app.run(saveDraft, { text: 'Half a thought', mood: null });
  await app.run(setPresetAmount, { preset: 'sga', year: 2040, amount: '2500' });
  return app;
}

/** One-hour sittings, two hours apart, from `first` on. */
export async function addSittings(app, clientId, count, first) {
  for (let index = 0; index < count; index++) {
    const start = first + index * 7_200_000;
    await app.addSitting(clientId, [start, start + 3_600_000]);
  }
}

/** iCloud Drive or the safety folder. A write succeeds offline, and stays in `unsent`. */
export function memoryFolder() {
  const folder = {
    files: new Map(),
    unsent: new Set(),
    placeholders: new Set(),
    isOnline: true,
    isSignedIn: true,
    isDiskFull: false,
    isAvailable: async () => folder.isSignedIn,
    async write(name, json) {
      if (folder.isDiskFull) throw new Error('No space left');
      folder.files.set(name, json);
      if (!folder.isOnline) folder.unsent.add(name);
    },
    async read(name, maxBytes) {
      const json = folder.files.get(name);
      if (json === undefined) return { state: 'none' };
      if (folder.placeholders.has(name)) return { state: 'downloading' };
      return json.length > maxBytes ? { state: 'too-large' } : { state: 'found', json };
    },
    list: async () => [...folder.files.keys()],
    remove: async name => void folder.files.delete(name),
    uploadStatus: async name => ({
      state: !folder.isOnline && folder.unsent.has(name) ? 'waiting' : 'uploaded',
    }),
    /** How many sittings each file holds, in the order written. */
    sittings: () => [...folder.files.values()].map(json => JSON.parse(json).tables.sittings.count),
  };
  return folder;
}
