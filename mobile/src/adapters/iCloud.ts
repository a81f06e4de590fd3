import type { CopyContents, SnapshotStore } from '@wagelight/record/snapshot/store';
import {
  DownloadStatus,
  exist,
  getDefaultICloudContainerPath,
  isICloudAvailable,
  readDir,
  readFile,
  startDownloadingUbiquitousItem,
  stat,
  unlink,
  writeFile,
  type ICloudStat,
} from 'react-native-cloud-store';
import { ifCode } from './errorCode';

const UNAVAILABLE = 'iCloud Drive is off or signed out.';

/** Asked each time: the user can sign in or out while the app runs. */
async function findFolder(): Promise<string | null> {
  const container = (await isICloudAvailable()) && (await getDefaultICloudContainerPath());
  // Only Documents shows in the Files app.
  return container ? `${container}/Documents` : null;
}

async function requireFolder(): Promise<string> {
  const folder = await findFolder();
  if (folder === null) throw new Error(UNAVAILABLE);
  return folder;
}

// A file that is only in iCloud has a hidden placeholder, or its own name and no contents.
const PLACEHOLDER = /^\.(.+)\.icloud$/;
const placeholderOf = (folder: string, name: string): string => `${folder}/.${name}.icloud`;

function statIfThere(path: string): Promise<ICloudStat | null> {
  return stat(path).catch(ifCode('ERR_NOT_EXIST', null));
}

async function beginDownload(path: string): Promise<CopyContents> {
  // This can fail just after an install. The caller asks again until its deadline.
  await Promise.allSettled([startDownloadingUbiquitousItem(path)]);
  return { state: 'downloading' };
}

export const iCloud: SnapshotStore = {
  isAvailable: async () => (await findFolder()) !== null,

  async write(name, json) {
    await writeFile(`${await requireFolder()}/${name}`, json, { override: true });
  },

  async read(name, maxBytes) {
    const folder = await findFolder();
    if (folder === null) return { state: 'unavailable' };
    const path = `${folder}/${name}`;
    const file = await statIfThere(path);
    if (!file) {
      return (await exist(placeholderOf(folder, name))) ? beginDownload(path) : { state: 'none' };
    }
    if ((file.fileSize ?? 0) > maxBytes) return { state: 'too-large' };
    if (file.downloadStatus === DownloadStatus.notDownloaded) return beginDownload(path);
    return { state: 'found', json: await readFile(path) };
  },

  async list() {
    const paths = await readDir(await requireFolder()).catch(ifCode('ERR_DIR_NOT_EXIST', []));
    const names = paths.map(path => path.replace(/.*\//, '').replace(PLACEHOLDER, '$1'));
    return [...new Set(names)].filter(name => !name.startsWith('.'));
  },

  async remove(name) {
    const folder = await requireFolder();
    await unlink(`${folder}/${name}`);
    await unlink(placeholderOf(folder, name));
  },

  async uploadStatus(name) {
    const folder = await findFolder();
    if (folder === null) return { state: 'failed', reason: UNAVAILABLE };
    const file = await statIfThere(`${folder}/${name}`);
    if (!file) {
      return (await exist(placeholderOf(folder, name)))
        ? { state: 'uploaded' }
        : { state: 'failed', reason: 'The copy is no longer in iCloud Drive.' };
    }
    if (file.uploadError) return { state: 'failed', reason: file.uploadError };
    return { state: file.isUploaded ? 'uploaded' : 'waiting' };
  },
};
