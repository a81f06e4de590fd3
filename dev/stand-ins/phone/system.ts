import { SECOND, type Zone } from '@wagelight/core/time/instant';
import { announcePresence } from '../device';
import { evictDownloads, uploadUnsent } from '../iCloud';
import { endExpiredActivity } from '../lockScreen';
import { deliverDue } from '../notifications';
import { settled } from './calls';
import { now, setClock } from './clock';
import { phoneState, type Switches } from './state';

/** What iOS does by itself, whether or not the app is running. */
function doSystemWork(): void {
  deliverDue();
  endExpiredActivity();
  uploadUnsent();
}

function showPresence(): void {
  announcePresence(document.hidden || phoneState.getState().locked ? 'background' : 'foreground');
}

export function startSystem(): void {
  doSystemWork();
  setInterval(doSystemWork, SECOND);
  phoneState.subscribe(doSystemWork);
  document.addEventListener('visibilitychange', showPresence);
}

export function change(switches: Partial<Switches>): void {
  phoneState.setState(switches);
  if (switches.iCloud === 'downloading') evictDownloads();
}

export async function setLocked(locked: boolean): Promise<void> {
  phoneState.setState({ locked });
  await settled();
  showPresence();
  await settled();
}

interface ClockMove {
  time?: number;
  /** Milliseconds. */
  by?: number;
  zone?: Zone;
}

/** The app goes to the background, time passes, and it comes back unless the phone is locked. */
export async function moveClock({ time, by = 0, zone }: ClockMove): Promise<void> {
  await settled();
  announcePresence('background');
  await settled();
  if (zone !== undefined) phoneState.setState({ zone });
  setClock((time ?? now()) + by);
  showPresence();
  await settled();
}
