import { totalRows } from '@wagelight/core/copies/contents';
import { newCopyName, savedAtOf } from '@wagelight/core/copies/names';
import { outdatedCopies } from '@wagelight/core/copies/retention';
import type { Instant, Zone } from '@wagelight/core/time/instant';
import type { Snapshot } from './format';
import { SNAPSHOT_LIMIT } from './refusals';
import type { SnapshotStore, UploadStatus } from './store';
import { writeCopy } from './writeCopy';

/** A value that outlives the app being killed. */
export interface Remembered<Value> {
  get(): Value;
  set(value: Value): Promise<void>;
}

/**
 * The files that this install wrote, oldest first: the only ones that it ever removes. A phone that
 * inherited an old list still could not touch a later copy.
 */
export interface OwnCopies {
  store: SnapshotStore;
  written: Remembered<string[]>;
}

export async function addCopy(
  { store, written }: OwnCopies,
  snapshot: Snapshot,
  now: Instant,
): Promise<void> {
  const rowCount = totalRows(snapshot.counts);
  if (rowCount === 0) return;

  const earlier = written.get();
  const latest = earlier.at(-1);
  if (latest !== undefined) {
    const copy = await store.read(latest, SNAPSHOT_LIMIT).catch(() => null);
    if (copy?.state === 'found' && snapshot.isSameAs(copy.json)) return;
  }

  // The name is noted first, so that a kill leaves no file that would never be pruned.
  const name = newCopyName(now, rowCount);
  await written.set([...earlier, name]);
  try {
    await writeCopy(store, name, snapshot.json);
  } catch (error) {
    await written.set(earlier);
    throw error;
  }
}

/** Takes the latest copy off the list, so that it is never pruned, and leaves its place unfilled. */
export function spareLatestCopy({ written }: OwnCopies): Promise<void> {
  return written.set([...written.get().slice(0, -1), 'none']);
}

interface Uploads {
  /** Null if there is no copy yet, or the latest has been deleted. */
  latest: UploadStatus | null;
  /** When the newest copy to have reached iCloud was saved. */
  uploadedAt: Instant | null;
}

/** Removes outdated copies, and says how far the rest have come. */
export async function reviewCopies({ store, written }: OwnCopies, zone: Zone): Promise<Uploads> {
  const names = written.get();
  const listed = await store.list();
  const present = names.filter(name => listed.includes(name));
  const statuses = new Map<string | undefined, UploadStatus>();
  for (const name of present) statuses.set(name, await store.uploadStatus(name));

  // A copy that is still on the phone must not displace one that is safe in iCloud.
  const uploaded = present.filter(name => statuses.get(name)?.state === 'uploaded');
  const unsent = present.filter(name => !uploaded.includes(name));
  const outdated = [...outdatedCopies(uploaded, zone), ...outdatedCopies(unsent, zone)];
  for (const name of outdated) await store.remove(name);

  const latest = statuses.get(names.at(-1)) ?? null;
  const kept = present.filter(name => !outdated.includes(name));
  // A missing latest copy stays on the list until another has taken its place.
  if (latest && kept.length < names.length) await written.set(kept);
  return { latest, uploadedAt: savedAtOf(uploaded.at(-1) ?? '') };
}
