import type { SnapshotFolder } from '@wagelight/record/snapshot/store';
import {
  exists,
  LibraryDirectoryPath,
  mkdir,
  readdir,
  readFile,
  stat,
  writeFile,
} from 'react-native-fs';
import { removeIfThere } from './localFiles';

/** Never shown in the Files app or the Finder, and never emptied by the system. */
const FOLDER = `${LibraryDirectoryPath}/Application Support/safety-copies`;

export const safetyCopies: SnapshotFolder = {
  async write(name, json) {
    // They hold what the user has deleted, which must not live on in the phone's backups.
    await mkdir(FOLDER, { NSURLIsExcludedFromBackupKey: true });
    // Foundation's createFile, which this calls, replaces a file in one step.
    await writeFile(`${FOLDER}/${name}`, json, 'utf8');
  },
  async read(name, maxBytes) {
    const path = `${FOLDER}/${name}`;
    if (!(await exists(path))) return { state: 'none' };
    if ((await stat(path)).size > maxBytes) return { state: 'too-large' };
    return { state: 'found', json: await readFile(path, 'utf8') };
  },
  list: async () => ((await exists(FOLDER)) ? readdir(FOLDER) : []),
  remove: name => removeIfThere(`${FOLDER}/${name}`),
};
