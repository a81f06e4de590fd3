import { inWords } from '@wagelight/core/copies/contents';
import { isCopyName } from '@wagelight/core/copies/names';
import { count } from '@wagelight/core/text';
import { isKeepingUp } from '@wagelight/record/snapshot/copyKeeper';
import { eraseRecord, shrinkFile } from '@wagelight/record/snapshot/erase';
import type { SnapshotFolder } from '@wagelight/record/snapshot/store';
import { useRecord } from '../../data/recordContext';
import { useRun } from '../../data/useRun';
import { clearKeychain } from '../../services/clearKeychain';
import { useServices } from '../../services/context';
import { loadFlags } from '../../store/flags';
import { startAfresh } from '../../store/freshStart';
import { useCopyKeeper, useCopyStatus, useCopySwitch } from '../../store/iCloudCopy';
import { ask, confirm } from '../../store/questions';
import { showToast, type Toast } from '../../store/toasts';
import { forgetOldRecord } from './forgetOldRecord';

type ICloudFate = 'keep' | 'delete' | 'none' | 'unreachable';

/** The second question opens under the finger, where a double tap would answer it. */
const PAUSE_BETWEEN_QUESTIONS = 700;

const OUTCOMES: Record<ICloudFate, string> = {
  keep: 'Everything on this phone was deleted. Your iCloud copies were kept.',
  delete: 'Everything was deleted, on this phone and in iCloud Drive.',
  none: 'Everything on this phone was deleted.',
  unreachable:
    'Everything on this phone was deleted. iCloud Drive could not be reached, so any copies there remain.',
};

async function removeCopies(folder: SnapshotFolder): Promise<void> {
  await Promise.all((await folder.list()).filter(isCopyName).map(name => folder.remove(name)));
}

/** Null if the user backs out. */
async function askAboutICloud(
  iCloud: SnapshotFolder,
  isUpToDate: boolean,
): Promise<ICloudFate | null> {
  const copies = (await iCloud.list().catch(() => null))?.filter(isCopyName);
  if (!copies) return 'unreachable';
  if (copies.length === 0) return 'none';
  await new Promise<void>(resolve => setTimeout(resolve, PAUSE_BETWEEN_QUESTIONS));
  const caution = isUpToDate ? '' : '\n\nYour latest changes may not have reached iCloud.';
  return ask<ICloudFate>({
    title: 'Delete your iCloud copies too?',
    message: `Your iCloud Drive holds ${count(copies.length, 'copy', 'copies')}, counting any from other phones. Without one, your record cannot be brought back.${caution}`,
    choices: [
      { answer: 'keep', label: 'Delete from this phone only' },
      { answer: 'delete', label: 'Delete iCloud copies too', destructive: true },
    ],
  });
}

/** Runs every job, whichever fail, and names those that did. */
async function failuresOf(jobs: Record<string, Promise<unknown> | null>): Promise<string[]> {
  const results = await Promise.allSettled(Object.values(jobs).map(job => Promise.resolve(job)));
  return Object.keys(jobs).filter((_, index) => results[index]?.status === 'rejected');
}

function outcomeOf(fate: ICloudFate, leftOver: string[]): Toast {
  if (leftOver.length === 0)
    return { tone: fate === 'unreachable' ? 'warning' : 'success', message: OUTCOMES[fate] };
  return {
    tone: 'danger',
    message: `Your record was deleted, but not ${inWords(leftOver)}. Use Delete all data again to finish.`,
  };
}

export function useDeleteAll(): () => Promise<void> {
  const { iCloud, keychain, flags, notifications, lockScreen, safetyCopies, files } = useServices();
  const record = useRecord();
  const run = useRun();
  const keeper = useCopyKeeper();
  const [isCopyOn] = useCopySwitch();

  return async () => {
    const isSure = await confirm({
      title: 'Delete all data?',
      message:
        'This deletes everything that Wagelight holds on this phone: clients, hours, notes, paychecks, rules, fasts, journal, coach key, settings and safety copies. It cannot be undone.',
      label: 'Delete all data',
      destructive: true,
    });
    if (!isSure) return;
    // Someone who is moving to another phone keeps the copies, and needs the last minute in them.
    await keeper.save();
    const fate = await askAboutICloud(iCloud, isCopyOn && isKeepingUp(useCopyStatus.getState()));
    if (fate === null) return;

    await run(eraseRecord, undefined);
    forgetOldRecord();
    // A copy begun before the erasing would otherwise land after the others have gone.
    await keeper.whenIdle();
    const leftOver = await failuresOf({
      'its free space': record.read(shrinkFile),
      'the coach key': clearKeychain(keychain),
      'your settings': flags.clear().then(() => loadFlags(flags)),
      'the notifications': notifications.clear(),
      'the Lock Screen clock': lockScreen.stop(),
      'the safety copies': removeCopies(safetyCopies),
      'the exported files': files.clear(),
      'the iCloud copies': fate === 'delete' ? removeCopies(iCloud) : null,
    });
    startAfresh();
    showToast(outcomeOf(fate, leftOver));
  };
}
