import type {
  ExportFiles,
  FilePath,
  PdfPrinter,
  ShareOutcome,
  ShareSheet,
} from '@wagelight/mobile/src/services/exports';
import { MINUTE } from '@wagelight/core/time/instant';
import { nativeCall } from './phone/calls';
import { phoneState } from './phone/state';

/** The temporary folder, which iOS may also empty between launches. A file's path is its name. */
const temporary = new Map<FilePath, BlobPart>();

function keep(name: string, contents: BlobPart): FilePath {
  if (name.includes('/')) throw new Error(`No such folder: ${name}`);
  temporary.set(name, contents);
  return name;
}

const fromBase64 = (text: string): BlobPart =>
  Uint8Array.from(atob(text), byte => byte.charCodeAt(0));

export const exportedFiles = (): string[] => [...temporary.keys()];

export const files: ExportFiles = {
  write: (name, content, encoding) =>
    nativeCall('files', () => keep(name, encoding === 'base64' ? fromBase64(content) : content)),
  clear: () => nativeCall('files', () => temporary.clear()),
};

export const pdf: PdfPrinter = {
  print: (name, html) =>
    nativeCall('pdf', async () => {
      const response = await fetch('/print', { method: 'POST', body: html });
      if (!response.ok) throw new Error('The preview server could not print. Its log says why.');
      return keep(name, await response.arrayBuffer());
    }),
};

function download(path: FilePath, mimeType: string): Promise<ShareOutcome> {
  return nativeCall('share', () => {
    const contents = temporary.get(path);
    if (contents === undefined) throw new Error(`No such file: ${path}`);
    if (phoneState.getState().cancelsShare) return 'cancelled';

    const href = URL.createObjectURL(new Blob([contents], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: path }).click();
    setTimeout(() => URL.revokeObjectURL(href), MINUTE);
    return 'done';
  });
}

export const shareSheet: ShareSheet = { share: download, saveToFiles: download };
