import type { z } from 'zod';
import { create } from 'zustand';
import { useServices } from '../services/context';
import type { FlagStorage } from '../services/storage';

/** A small setting of this phone's. It holds none of the user's text. */
export interface Flag<Value> {
  name: string;
  read: (stored: string | undefined) => Value;
}

const useStoredFlags = create<Record<string, string | undefined>>(() => ({}));

export function defineFlag<Value extends string | number | boolean | null>(
  name: string,
  schema: z.ZodType<Value>,
  initial: NoInfer<Value>,
): Flag<Value> {
  const lenient = schema.catch(initial);
  return {
    name,
    read: stored => (stored === undefined ? initial : lenient.parse(JSON.parse(stored))),
  };
}

export async function loadFlags(storage: FlagStorage): Promise<void> {
  useStoredFlags.setState(await storage.readAll(), true);
}

export function getFlag<Value>(flag: Flag<Value>): Value {
  return flag.read(useStoredFlags.getState()[flag.name]);
}

export async function setFlag<Value>(
  storage: FlagStorage,
  flag: Flag<Value>,
  value: Value,
): Promise<void> {
  const stored = JSON.stringify(value);
  await storage.write(flag.name, stored);
  useStoredFlags.setState({ [flag.name]: stored });
}

export function useFlag<Value>(flag: Flag<Value>): [Value, (value: Value) => Promise<void>] {
  const { flags } = useServices();
  const stored = useStoredFlags(all => all[flag.name]);
  return [flag.read(stored), value => setFlag(flags, flag, value)];
}
