import { SNAPSHOT_LIMIT } from './refusals';
import type { SnapshotFolder } from './store';

/** A file too large to restore must not pass for a copy, and so displace one that is. */
export async function writeCopy(folder: SnapshotFolder, name: string, json: string): Promise<void> {
  await folder.write(name, json);
  // No character takes more than three bytes for each unit of its length.
  if (json.length * 3 <= SNAPSHOT_LIMIT) return;
  if ((await folder.read(name, SNAPSHOT_LIMIT)).state !== 'too-large') return;
  await folder.remove(name);
  throw new Error('The record is too large to copy');
}
