const RETRY_MILLISECONDS = 25;

declare global {
  /** Only workers have this, and TypeScript's worker types cannot be mixed with the DOM's. */
  interface FileSystemFileHandle {
    createSyncAccessHandle(): Promise<{ close(): void }>;
  }
}

async function isHeld(file: FileSystemFileHandle): Promise<boolean> {
  try {
    (await file.createSyncAccessHandle()).close();
    return false;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NoModificationAllowedError') return true;
    throw error;
  }
}

/**
 * After a reload, the old page's worker can hold SQLite's files a moment longer. A pool that
 * meets a held file gives up and deletes its whole folder, so it must not try too soon.
 */
export async function waitForRelease(folder: FileSystemDirectoryHandle): Promise<void> {
  for (const entry of await Array.fromAsync(folder.values())) {
    if (entry instanceof FileSystemDirectoryHandle) await waitForRelease(entry);
    while (entry instanceof FileSystemFileHandle && (await isHeld(entry))) {
      await new Promise(resolve => setTimeout(resolve, RETRY_MILLISECONDS));
    }
  }
}
