import type { SnapshotFolder } from '@wagelight/record/snapshot/store';
import { nativeCall } from './phone/calls';

/** Each is a Cache Storage cache, which takes large files and replaces one in a single step. */
export type Folder = 'iCloud' | 'safetyCopies';

const keyOf = (name: string): string => `/${encodeURIComponent(name)}`;

async function namesIn(folder: Folder): Promise<string[]> {
  const keys = await (await caches.open(folder)).keys();
  return keys.map(({ url }) => decodeURIComponent(new URL(url).pathname.slice(1))).sort();
}

async function fileIn(folder: Folder, name: string): Promise<Blob | undefined> {
  return (await caches.match(keyOf(name), { cacheName: folder }))?.blob();
}

export async function writeToFolder(folder: Folder, name: string, text: string): Promise<void> {
  await (await caches.open(folder)).put(keyOf(name), new Response(text));
}

/** Every file's text, by name. */
export async function readFolder(folder: Folder): Promise<Record<string, string>> {
  const texts: Record<string, string> = {};
  for (const name of await namesIn(folder)) {
    const file = await fileIn(folder, name);
    if (file) texts[name] = await file.text();
  }
  return texts;
}

export async function eraseFolder(folder: Folder): Promise<void> {
  await caches.delete(folder);
}

export function snapshotFolder(folder: Folder): SnapshotFolder {
  return {
    write: (name, json) => nativeCall(folder, () => writeToFolder(folder, name, json)),
    read: (name, maxBytes) =>
      nativeCall(folder, async () => {
        const file = await fileIn(folder, name);
        if (!file) return { state: 'none' };
        if (file.size > maxBytes) return { state: 'too-large' };
        return { state: 'found', json: await file.text() };
      }),
    list: () => nativeCall(folder, () => namesIn(folder)),
    remove: name =>
      nativeCall(folder, async () => {
        await (await caches.open(folder)).delete(keyOf(name));
      }),
  };
}
