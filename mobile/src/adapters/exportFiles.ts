import { mkdir, TemporaryDirectoryPath, writeFile } from 'react-native-fs';
import type { ExportFiles, FilePath } from '../services/exports';
import { removeIfThere } from './localFiles';

/** Inside the temporary folder, because that is where the PDF library writes. */
export const EXPORTS_FOLDER_NAME = 'exports';

const FOLDER = `${TemporaryDirectoryPath.replace(/\/$/, '')}/${EXPORTS_FOLDER_NAME}`;

/** Removes an earlier export of this name, so that it can never be sent in place of a new one. */
export async function makeRoomFor(name: string): Promise<FilePath> {
  if (name.includes('/') || /^\.*$/.test(name)) throw new Error(`Not a file name: ${name}`);
  const path = `${FOLDER}/${name}`;
  await mkdir(FOLDER);
  await removeIfThere(path);
  return path;
}

export const exportFiles: ExportFiles = {
  async write(name, content, encoding) {
    const path = await makeRoomFor(name);
    await writeFile(path, content, encoding);
    return path;
  },
  clear: () => removeIfThere(FOLDER),
};
