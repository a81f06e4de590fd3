import { Refusal } from '@wagelight/core/refusal';
import type { DocumentFile } from '@wagelight/documents/file';
import { useServices } from '../services/context';
import type { ShareOutcome, ShareSheet } from '../services/exports';

function refuse(message: string): () => never {
  return () => {
    throw new Refusal(message);
  };
}

/** Writes or prints a document, then opens the share sheet or Save to Files. */
export function useSendDocument(): (
  document: DocumentFile,
  way?: keyof ShareSheet,
) => Promise<ShareOutcome> {
  const { files, pdf, shareSheet } = useServices();
  return async ({ name, content, encoding, mimeType }, way = 'share') => {
    const writing =
      encoding === 'html' ? pdf.print(name, content) : files.write(name, content, encoding);
    const path = await writing.catch(
      refuse('The file could not be made. Check that your phone has free space, then try again.'),
    );
    return shareSheet[way](path, mimeType).catch(
      refuse('The file could not be shared. Please try again.'),
    );
  };
}
