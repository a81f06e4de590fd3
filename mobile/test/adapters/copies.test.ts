import { native, watch } from '../native/phone';
import { iCloud } from '../../src/adapters/iCloud';
import { safetyCopies } from '../../src/adapters/safetyCopies';
import { CONTAINER, drive } from '../native/cloud';
import { filesInSandbox } from '../native/files';
import { rejection } from '../native/rejection';

const inDrive = name => `${CONTAINER}/Documents/${name}`;

describe.each([
  ['iCloud', iCloud],
  ['safety copies', safetyCopies],
])('%s', (_name, folder) => {
  test('a folder never written to is empty', async () => {
    await folder.remove('a.json');
    expect(await folder.list()).toEqual([]);
    expect(await folder.read('a.json', 100)).toEqual({ state: 'none' });
  });

  test('a copy is written, replaced, listed and removed', async () => {
    await folder.write('a.json', '"first"');
    await folder.write('a.json', '"法律 😀"');
    expect(await folder.read('a.json', 100)).toEqual({ state: 'found', json: '"法律 😀"' });
    expect(await folder.list()).toEqual(['a.json']);
    await folder.remove('a.json');
    expect(await folder.list()).toEqual([]);
  });

  test('the limit is in bytes', async () => {
    await folder.write('a.json', '"法"');
    expect((await folder.read('a.json', 5)).state).toBe('found');
    expect(await folder.read('a.json', 4)).toEqual({ state: 'too-large' });
  });
});

describe('safety copies', () => {
  test('are kept out of file sharing and of backups', async () => {
    const mkdir = watch(native.RNFSManager, 'mkdir');
    await safetyCopies.write('a.json', '{}');
    expect(filesInSandbox()).toEqual(['Library/Application Support/safety-copies/a.json']);
    expect(mkdir.mock.calls[0][1]).toEqual({ NSURLIsExcludedFromBackupKey: true });
  });

  test('a failed write is reported', async () => {
    watch(native.RNFSManager, 'writeFile').mockRejectedValue(rejection('ENOENT'));
    await expect(safetyCopies.write('a.json', '{}')).rejects.toThrow('ENOENT');
  });
});

describe('iCloud', () => {
  test('a write that succeeds offline is waiting until iCloud has it', async () => {
    await iCloud.write('a.json', '{}');
    expect(await iCloud.uploadStatus('a.json')).toEqual({ state: 'waiting' });
    drive.files.get(inDrive('a.json')).isUploaded = true;
    expect(await iCloud.uploadStatus('a.json')).toEqual({ state: 'uploaded' });
  });

  test('a full account shows as a failed upload', async () => {
    drive.files.set(inDrive('a.json'), { text: '{}', uploadError: 'Quota exceeded' });
    expect(await iCloud.uploadStatus('a.json')).toEqual({
      state: 'failed',
      reason: 'Quota exceeded',
    });
  });

  test('a copy deleted in the Files app does not count as uploaded', async () => {
    expect((await iCloud.uploadStatus('a.json')).state).toBe('failed');
  });

  describe.each([
    ['a placeholder', '.a.json.icloud', {}],
    [
      'a file without its contents',
      'a.json',
      { downloadStatus: 'NSURLUbiquitousItemDownloadingStatusNotDownloaded', isUploaded: true },
    ],
  ])('an undownloaded copy that is %s', (_kind, nameOnDisk, facts) => {
    beforeEach(() => {
      drive.files.set(inDrive(nameOnDisk), facts).set(inDrive('.Trash'), {});
    });

    test('is listed, counted as uploaded and removed by its real name', async () => {
      expect(await iCloud.list()).toEqual(['a.json']);
      expect(await iCloud.uploadStatus('a.json')).toEqual({ state: 'uploaded' });
      await iCloud.remove('a.json');
      expect(await iCloud.list()).toEqual([]);
    });

    test('is asked for on each read, even if the first request fails', async () => {
      const download = watch(native.CloudStoreModule, 'startDownloadingUbiquitousItem');
      download.mockRejectedValueOnce(rejection('ERR_DOWNLOAD_UB_ITEM'));
      expect(await iCloud.read('a.json', 100)).toEqual({ state: 'downloading' });
      expect(await iCloud.read('a.json', 100)).toEqual({ state: 'downloading' });
      expect(download.mock.calls).toEqual([[inDrive('a.json')], [inDrive('a.json')]]);
    });
  });

  test('signed out is unavailable, never empty, and signing in needs no relaunch', async () => {
    drive.signedIn = false;
    expect(await iCloud.isAvailable()).toBe(false);
    expect(await iCloud.read('a.json', 100)).toEqual({ state: 'unavailable' });
    expect((await iCloud.uploadStatus('a.json')).state).toBe('failed');
    await expect(iCloud.list()).rejects.toThrow('signed out');
    await expect(iCloud.write('a.json', '{}')).rejects.toThrow('signed out');
    await expect(iCloud.remove('a.json')).rejects.toThrow('signed out');

    drive.signedIn = true;
    expect(await iCloud.isAvailable()).toBe(true);
  });

  test('an account without the container is unavailable', async () => {
    watch(native.CloudStoreModule, 'getDefaultICloudContainerPath').mockResolvedValue(null);
    expect(await iCloud.isAvailable()).toBe(false);
  });
});
