import Share from 'react-native-share';
import type { FilePath, ShareOutcome, ShareSheet } from '../services/exports';
import { ifCode } from './errorCode';

async function present(path: FilePath, type: string, saveToFiles: boolean): Promise<ShareOutcome> {
  const url = `file://${path.split('/').map(encodeURIComponent).join('/')}`;
  const { success } = await Share.open({ url, type, saveToFiles, failOnCancel: false }).catch(
    // Cancelling the Files picker rejects, whatever `failOnCancel` says.
    ifCode('CANCELLED', { success: false }),
  );
  return success ? 'done' : 'cancelled';
}

export const shareSheet: ShareSheet = {
  share: (path, mimeType) => present(path, mimeType, false),
  saveToFiles: (path, mimeType) => present(path, mimeType, true),
};
