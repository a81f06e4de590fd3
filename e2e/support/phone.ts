import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { parseTime } from '../../dev/preview/wallText';
import type { PhoneState, Switches } from '../../dev/stand-ins/phone/state';
import { PhoneReadings } from './phoneReadings';

export interface PhoneOptions extends Partial<Switches & Pick<PhoneState, 'flags' | 'keychain'>> {
  /** "2027-01-12 10:00" in the phone's zone, or an ISO instant. The scenario's, if left out. */
  now?: string;
  zone?: string;
  /** It may leave out `now` and `zone`. */
  scenario?: { now?: string; zone?: string; [key: string]: unknown };
  /** False lets the clock run. */
  frozen?: boolean;
  /** The phone's Text Size: 2 is 200%. */
  textScale?: number;
  /** Already in iCloud Drive, as text by name. */
  iCloudFiles?: Record<string, string>;
}

/** A Tuesday. */
const USUAL_NOW = '2027-01-12 09:00';
const USUAL_ZONE = 'America/New_York';

/** The simulated phone around the app. Times are written as `PhoneOptions.now` is. */
export class Phone extends PhoneReadings {
  static async open(page: Page, options: PhoneOptions = {}) {
    const {
      scenario,
      zone = scenario?.zone ?? USUAL_ZONE,
      now = scenario?.now ?? USUAL_NOW,
      frozen = true,
      textScale = 1,
      iCloudFiles = {},
      ...state
    } = options;
    const time = parseTime(now, zone);
    const phone = new Phone(page);
    await page.exposeFunction('beforeLaunch', () => phone.beforeLaunch?.());

    await phone.launch(async () => {
      if (scenario) {
        const json = { zone, now: new Date(time).toISOString(), ...scenario };
        await page.evaluate(
          text => window.phone.installScenario(JSON.parse(text)),
          JSON.stringify(json),
        );
      }
      await page.evaluate(
        start => {
          window.phone.state.setState(start.state);
          window.phone.setClock(start.time, start.frozen);
          window.phone.textSize.setState({ scale: start.textScale });
        },
        { state: { ...state, zone }, time, frozen, textScale },
      );
      for (const [name, text] of Object.entries(iCloudFiles)) await phone.putICloudFile(name, text);
    });
    return phone;
  }

  private beforeLaunch?: () => Promise<void>;

  /** Loads the page, and holds the app back until `prepare` is done. */
  private async launch(prepare: () => Promise<void>) {
    const launched = new Promise<void>((resolve, reject) => {
      this.page.once('pageerror', reject);
      this.beforeLaunch = () => {
        this.beforeLaunch = undefined;
        const prepared = prepare();
        prepared
          .then(() => this.page.evaluate(() => window.phone.launched.then(window.phone.settled)))
          .then(resolve, reject);
        return prepared;
      };
    });
    await Promise.all([this.page.goto('/'), launched]);
  }

  /** Kills the app and opens it again: later if `at` is given, by a link or a notification's id. */
  async relaunch({
    at,
    link,
    notification,
  }: { at?: string; link?: string; notification?: string } = {}) {
    const { zone } = await this.state();
    await this.launch(async () => {
      if (at) await this.page.evaluate(time => window.phone.setClock(time), parseTime(at, zone));
      if (link) await this.openLink(link);
      if (notification) await this.tapNotification(notification);
    });
  }

  /** Deletes the app and installs it again. iCloud Drive and the Keychain stay. */
  async reinstall() {
    await this.whenQuiet(() => window.phone.uninstall());
    await this.relaunch();
  }

  /** Sends the app to the background, sets the clock, and brings the app back. */
  async setTime(text: string) {
    const time = parseTime(text, (await this.state()).zone);
    await this.page.evaluate(move => window.phone.moveClock(move), { time });
  }

  async setZone(zone: string) {
    await this.page.evaluate(move => window.phone.moveClock(move), { zone });
  }

  /** Time passes with the app in front. It notices at its next tick, within a real second. */
  async advance(seconds: number) {
    await this.whenQuiet(by => window.phone.setClock(window.phone.now() + by), seconds * 1000);
  }

  /** The app stays in the background, through `setTime` too, until `unlock`. */
  async lock() {
    await this.page.evaluate(() => window.phone.setLocked(true));
  }

  async unlock() {
    await this.page.evaluate(() => window.phone.setLocked(false));
  }

  async set(switches: Partial<Switches>) {
    await this.whenQuiet(changes => window.phone.change(changes), switches);
  }

  async openLink(url: string) {
    await this.whenQuiet(link => window.phone.openLink(link), url);
  }

  async tapNotification(id: string) {
    await this.unlock();
    await this.page.evaluate(tapped => window.phone.tapNotification(tapped), id);
  }

  /** Puts a file in iCloud Drive, as another device would. */
  async putICloudFile(name: string, text: string) {
    await this.page.evaluate(file => window.phone.writeToFolder('iCloud', file.name, file.text), {
      name,
      text,
    });
  }

  /** The file that `share` sends through the share sheet. */
  async download(share: () => Promise<unknown>) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download', { timeout: 60_000 }),
      share(),
    ]);
    const path = await download.path();
    const bytes = await readFile(path);
    return { name: download.suggestedFilename(), path, bytes, text: bytes.toString() };
  }
}
