import type { RowCounts } from '@wagelight/core/copies/contents';
import { isCopyName, savedAtOf } from '@wagelight/core/copies/names';
import { Refusal } from '@wagelight/core/refusal';
import type { Instant } from '@wagelight/core/time/instant';
import { parseCopy, type Snapshot } from './format';
import { COPY_PROBLEMS, SNAPSHOT_LIMIT } from './refusals';
import type { SnapshotFolder } from './store';

type Place = 'safetyCopies' | 'iCloud';
type Places = Record<Place, SnapshotFolder>;

interface CopyFile {
  place: Place;
  name: string;
}

export type ListedCopy = CopyFile & { savedAt: Instant | null } & (
    | { state: 'ready'; counts: RowCounts; isSameAsRecord: boolean }
    | { state: 'downloading' }
    | { state: 'refused'; problem: string }
  );

export interface CopyList {
  /** Latest first. */
  copies: ListedCopy[];
  unreachable: Place[];
}

export async function readCopy(places: Places, { place, name }: CopyFile): Promise<string> {
  const contents = await places[place]
    .read(name, SNAPSHOT_LIMIT)
    .catch(() => ({ state: 'unreadable' }) as const);
  if (contents.state !== 'found') throw new Refusal(COPY_PROBLEMS[contents.state]);
  return contents.json;
}

async function inspect(places: Places, file: CopyFile, present: Snapshot): Promise<ListedCopy> {
  try {
    const json = await readCopy(places, file);
    const { savedAt, counts } = parseCopy(json);
    return { ...file, state: 'ready', savedAt, counts, isSameAsRecord: present.isSameAs(json) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const dated = { ...file, savedAt: savedAtOf(file.name) };
    return error.message === COPY_PROBLEMS.downloading
      ? { ...dated, state: 'downloading' }
      : { ...dated, state: 'refused', problem: error.message };
  }
}

export function isSameFile(a: CopyFile, b: CopyFile | undefined): boolean {
  return a.place === b?.place && a.name === b.name;
}

/** Every copy, whichever phone wrote it. Those in `known` that were ready are not read again. */
export async function listCopies(
  places: Places,
  present: Snapshot,
  known: readonly ListedCopy[] = [],
): Promise<CopyList> {
  const list: CopyList = { copies: [], unreachable: [] };
  for (const place of ['safetyCopies', 'iCloud'] as const) {
    const names = await places[place].list().catch(() => null);
    if (!names) list.unreachable.push(place);
    for (const name of names?.filter(isCopyName).sort().reverse() ?? []) {
      const seen = known.find(copy => copy.state === 'ready' && isSameFile(copy, { place, name }));
      list.copies.push(seen ?? (await inspect(places, { place, name }, present)));
    }
  }
  list.copies.sort((a, b) => (b.savedAt ?? 0) - (a.savedAt ?? 0));
  return list;
}

/** The latest that differs from the record. One still on its way is not passed over for an older. */
export function suggestedCopy(copies: readonly ListedCopy[]): ListedCopy | undefined {
  return copies.find(
    copy => copy.state === 'downloading' || (copy.state === 'ready' && !copy.isSameAsRecord),
  );
}
