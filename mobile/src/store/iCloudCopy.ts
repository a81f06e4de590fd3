import type { OpenRecord } from '@wagelight/record/open';
import {
  createCopyKeeper,
  type CopyKeeper,
  type CopyStatus,
} from '@wagelight/record/snapshot/copyKeeper';
import { z } from 'zod';
import { create } from 'zustand';
import { useRecord } from '../data/recordContext';
import { useServices } from '../services/context';
import type { Services } from '../services/services';
import { defineFlag, getFlag, setFlag, useFlag } from './flags';

const copyIsOnFlag = defineFlag('iCloudCopy', z.boolean(), false);
const changedAtFlag = defineFlag('iCloudChangedAt', z.number().nullable(), null);
/** File names, one to a line. */
const writtenFlag = defineFlag('iCloudWritten', z.string(), '');

/** Null until iCloud has been asked. */
export const useCopyStatus = create<CopyStatus | null>(() => null);

const keepers = new WeakMap<OpenRecord, CopyKeeper>();

function keeperOf(record: OpenRecord, { iCloud, device, flags }: Services): CopyKeeper {
  const keeper =
    keepers.get(record) ??
    createCopyKeeper({
      record,
      store: iCloud,
      clock: device,
      isOn: () => getFlag(copyIsOnFlag),
      changedAt: {
        get: () => getFlag(changedAtFlag),
        set: instant => setFlag(flags, changedAtFlag, instant),
      },
      written: {
        get: () => getFlag(writtenFlag).split('\n').filter(Boolean),
        set: names => setFlag(flags, writtenFlag, names.join('\n')),
      },
      onStatus: status => useCopyStatus.setState(status, true),
    });
  keepers.set(record, keeper);
  return keeper;
}

export function useCopyKeeper(): CopyKeeper {
  return keeperOf(useRecord(), useServices());
}

/** Turning it on saves a copy at once. Turning it off leaves the copies where they are. */
export function useCopySwitch(): [boolean, (isOn: boolean) => Promise<void>] {
  const keeper = useCopyKeeper();
  const [isOn, setIsOn] = useFlag(copyIsOnFlag);
  return [
    isOn,
    async turnOn => {
      useCopyStatus.setState(null, true);
      await setIsOn(turnOn);
      if (turnOn) void keeper.save();
    },
  ];
}
