import type { CoachProvider } from '@wagelight/core/fasting/provider';

/** Small settings that belong to this phone, not to the record. */
export interface FlagStorage {
  readAll(): Promise<Record<string, string>>;
  write(name: string, value: string): Promise<void>;
  clear(): Promise<void>;
}

/** The only place where a coach key is kept. */
export interface Keychain {
  /** Null when there is none. A rejection does not mean that. */
  read(provider: CoachProvider): Promise<string | null>;
  write(provider: CoachProvider, key: string): Promise<void>;
  remove(provider: CoachProvider): Promise<void>;
}
