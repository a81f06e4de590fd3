import { rejection } from './rejection';

export const CONTAINER = '/private/var/mobile/Library/Mobile Documents/iCloud~app~wagelight';

/** `files` maps a path to its text and whatever else `stat` should say of it. */
export const drive = { signedIn: true, files: new Map() };

const signedIn =
  call =>
  async (...args) => {
    if (!drive.signedIn) throw rejection('ERR_ICLOUD_DOWN');
    return call(...args);
  };

function fileAt(path, codeIfMissing) {
  if (!drive.files.has(path)) throw rejection(codeIfMissing);
  return drive.files.get(path);
}

/** After react-native-cloud-store's CloudStore.swift. */
export const CloudStoreModule = {
  // As when iCloud was off at launch.
  getConstants: () => ({ defaultICloudContainerPath: '' }),
  isICloudAvailable: async () => drive.signedIn,
  getDefaultICloudContainerPath: async () => (drive.signedIn ? CONTAINER : undefined),
  exist: signedIn(path => drive.files.has(path)),
  unlink: signedIn(path => void drive.files.delete(path)),
  readFile: signedIn(path => fileAt(path, 'ERR_FILE_NOT_EXIST').text),
  startDownloadingUbiquitousItem: signedIn(() => undefined),
  writeFile: signedIn((path, text, { override }) => {
    if (drive.files.has(path) && !override) throw rejection('ERR_FILE_EXIST');
    drive.files.set(path, { text, isUploaded: false });
  }),
  stat: signedIn(path => {
    const { text = '', ...facts } = fileAt(path, 'ERR_NOT_EXIST');
    return { fileSize: Buffer.byteLength(text), ...facts };
  }),
  readDir: signedIn(folder => {
    const paths = [...drive.files.keys()].filter(path => path.startsWith(`${folder}/`));
    if (paths.length === 0) throw rejection('ERR_DIR_NOT_EXIST');
    return paths;
  }),
};
