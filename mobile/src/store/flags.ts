import { Refusal } from '@wagelight/core/refusal';
import { SECOND } from '@wagelight/core/time/instant';
import type { z } from 'zod';
import { create } from 'zustand';
import { useServices } from '../services/context';
import type { FlagStorage } from '../services/storage';
import { showToast } from './toasts';

/** A small setting of this phone's. It holds none of the user's text. */
export interface Flag<Value> {
  name: string;
  read: (stored: unknown) => Value;
}

const RETRY_DELAY = 5 * SECOND;

const UNREAD =
  'Your settings could not be read, so no iCloud copy is being made for now. Your record is saved on this phone.';
const DAMAGED =
  'A setting was damaged and has been reset. Check your iCloud copy and other choices in Settings.';
const NOT_SAVED =
  'That choice was not saved. Check that your phone has free space, then try again.';

const useStoredFlags = create<Record<string, unknown>>(() => ({}));

/** Set for as long as the stored flags are unread. */
let retry: ReturnType<typeof setTimeout> | undefined;

/** `initial` also stands in for a flag that cannot be read, so it must send nothing anywhere. */
export function defineFlag<Value>(
  name: string,
  schema: z.ZodType<Value>,
  initial: NoInfer<Value>,
): Flag<Value> {
  const lenient = schema.catch(initial);
  return { name, read: stored => (stored === undefined ? initial : lenient.parse(stored)) };
}

async function readFlags(storage: FlagStorage): Promise<void> {
  const flags: Record<string, unknown> = {};
  for (const [name, json] of Object.entries(await storage.readAll())) {
    try {
      flags[name] = JSON.parse(json);
    } catch {
      showToast({ tone: 'warning', message: DAMAGED });
      // Null reads as the initial value, so the user is told once.
      await storage.write(name, 'null').catch(() => undefined);
    }
  }
  clearTimeout(retry);
  retry = undefined;
  useStoredFlags.setState(flags, true);
}

function readLater(storage: FlagStorage): void {
  clearTimeout(retry);
  retry = setTimeout(() => void readFlags(storage).catch(() => readLater(storage)), RETRY_DELAY);
}

/** Never rejects, since settings must not keep the record shut. It tries until they can be read. */
export async function loadFlags(storage: FlagStorage): Promise<void> {
  try {
    await readFlags(storage);
  } catch {
    useStoredFlags.setState({}, true);
    showToast({ tone: 'warning', message: UNREAD });
    readLater(storage);
  }
}

export function getFlag<Value>(flag: Flag<Value>): Value {
  return flag.read(useStoredFlags.getState()[flag.name]);
}

/** The flag changes only once it is stored. It rejects with a `Refusal`. */
export async function setFlag<Value>(
  storage: FlagStorage,
  flag: Flag<Value>,
  value: Value,
): Promise<void> {
  try {
    // An iCloud copy turned on over unread flags would write over its list of earlier copies.
    if (retry !== undefined) await readFlags(storage);
    await storage.write(flag.name, JSON.stringify(value));
  } catch {
    throw new Refusal(NOT_SAVED);
  }
  useStoredFlags.setState({ [flag.name]: value });
}

export function useFlag<Value>(flag: Flag<Value>): [Value, (value: Value) => Promise<void>] {
  const { flags } = useServices();
  const stored = useStoredFlags(all => all[flag.name]);
  return [flag.read(stored), value => setFlag(flags, flag, value)];
}
