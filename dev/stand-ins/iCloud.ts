import type { SnapshotStore } from '@wagelight/record/snapshot/store';
import { snapshotFolder } from './folders';
import { nativeCall } from './phone/calls';
import { phoneState } from './phone/state';

const folder = snapshotFolder('iCloud');

const isOn = (): boolean => phoneState.getState().iCloud !== 'off';
const including = (names: string[], name: string): string[] => [...new Set([...names, name])];

function whileOn<Result>(work: () => Result | Promise<Result>): Promise<Result> {
  return nativeCall('iCloud', () => {
    if (!isOn()) throw new Error('iCloud Drive is off');
    return work();
  });
}

export function uploadUnsent(): void {
  const state = phoneState.getState();
  if (state.unsent.length > 0 && isOn() && state.iCloud !== 'full' && !state.airplaneMode) {
    phoneState.setState({ unsent: [] });
  }
}

/** Leaves only a placeholder of each file that iCloud holds. */
export function evictDownloads(): void {
  phoneState.setState(({ unsent }) => ({ downloaded: unsent }));
}

export const iCloud: SnapshotStore = {
  isAvailable: () => nativeCall(null, isOn),
  write: (name, json) =>
    whileOn(async () => {
      await folder.write(name, json);
      phoneState.setState(({ downloaded, unsent }) => ({
        downloaded: including(downloaded, name),
        unsent: including(unsent, name),
      }));
    }),
  async read(name, maxBytes) {
    if (!isOn()) return { state: 'unavailable' };
    const contents = await folder.read(name, maxBytes);
    const state = phoneState.getState();
    if (contents.state === 'none' || state.downloaded.includes(name)) return contents;
    if (state.airplaneMode || state.iCloud === 'downloading') return { state: 'downloading' };
    phoneState.setState({ downloaded: including(state.downloaded, name) });
    return contents;
  },
  list: () => whileOn(() => folder.list()),
  remove: name => whileOn(() => folder.remove(name)),
  uploadStatus: name =>
    whileOn(() => {
      const { unsent, airplaneMode } = phoneState.getState();
      if (!unsent.includes(name)) return { state: 'uploaded' };
      if (airplaneMode) return { state: 'waiting' };
      return { state: 'failed', reason: 'There is not enough iCloud storage.' };
    }),
};
