import { openRecord } from '@wagelight/record/open';
import { loadScenario } from '../scenario/load';
import {
  databaseBytes,
  draftDatabase,
  inspectDatabase,
  replaceDatabase,
  statements,
} from '../stand-ins/database/database';
import { launched, openLink } from '../stand-ins/device';
import { exportedFiles } from '../stand-ins/exports';
import { eraseFolder, readFolder, writeToFolder } from '../stand-ins/folders';
import { tapNotification } from '../stand-ins/notifications';
import { settled } from '../stand-ins/phone/calls';
import { now, setClock } from '../stand-ins/phone/clock';
import { change, moveClock, setLocked } from '../stand-ins/phone/system';
import { freshInstall, newPhone, phoneState } from '../stand-ins/phone/state';
import { standIns } from '../stand-ins/services';
import { textSize } from './access/textSize';
import { spoken } from './access/voiceOver';

const controls = {
  services: standIns,
  state: phoneState,
  textSize,
  spoken,
  launched,
  settled,
  now,
  setClock,
  moveClock,
  change,
  setLocked,
  openLink,
  tapNotification,
  readFolder,
  writeToFolder,
  exportedFiles,
  statements,
  inspectDatabase,
  databaseBytes,
};

/** Each of these kills the app first. Reloading the page launches it again. */
interface Resets {
  /** Like deleting the app: iCloud Drive and the Keychain stay. */
  uninstall(): Promise<void>;
  eraseEverything(): Promise<void>;
  /** Makes this a new phone with the scenario's record, time and zone. A bad one changes nothing. */
  installScenario(json: unknown): Promise<void>;
}

/** How the panel and the browser tests work the simulated phone. The app never sees it. */
export type Remote = typeof controls & Resets;

declare global {
  interface Window {
    phone: Remote;
    /** Set by the panel or a test. Called once `phone` exists, and the app waits for it. */
    beforeLaunch?: () => Promise<void> | void;
  }
}

export function createRemote(unmountApp: () => void): Remote {
  async function uninstall(): Promise<void> {
    unmountApp();
    await settled();
    await Promise.all([replaceDatabase(null), eraseFolder('safetyCopies')]);
    phoneState.setState(freshInstall());
  }

  async function eraseEverything(): Promise<void> {
    await uninstall();
    await eraseFolder('iCloud');
    phoneState.setState(newPhone());
  }

  async function installScenario(json: unknown): Promise<void> {
    const { bytes, result: moment } = await draftDatabase(async draft =>
      loadScenario(await openRecord(draft), json),
    );
    await eraseEverything();
    await replaceDatabase(bytes);
    phoneState.setState({ zone: moment.zone });
    setClock(moment.now);
  }

  return { ...controls, uninstall, eraseEverything, installScenario };
}
