import type { Page } from '@playwright/test';
import type { SqlValue } from '@wagelight/record/sql/driver';
import type {} from '../../dev/preview/remote';
import { secondsShown } from '../../dev/preview/secondsShown';

/**
 * What can be read off the phone. Each reader first waits for the app to go quiet. Wrap it in
 * `expect.poll` for work that the app starts from a timer.
 */
export class PhoneReadings {
  constructor(protected readonly page: Page) {}

  protected async whenQuiet<Result, Arg>(act: (arg: Arg) => Result | Promise<Result>, arg?: Arg) {
    await this.page.evaluate(() => window.phone.settled());
    return this.page.evaluate<Result, unknown>(act as never, arg);
  }

  state() {
    return this.whenQuiet(() => window.phone.state.getState());
  }

  now() {
    return this.page.evaluate(() => window.phone.now());
  }

  /** The Live Activity, with the seconds that it shows now, or null. */
  async lockScreen() {
    const { activity } = await this.state();
    if (!activity) return null;
    return { ...activity.display, seconds: secondsShown(activity.display, await this.now()) };
  }

  async notifications() {
    const { notificationPermission, pending, delivered } = await this.state();
    return { permission: notificationPermission, pending, delivered };
  }

  /** Each file's text, by name. */
  iCloudFiles() {
    return this.whenQuiet(() => window.phone.readFolder('iCloud'));
  }

  safetyCopies() {
    return this.whenQuiet(() => window.phone.readFolder('safetyCopies'));
  }

  /** Names in the temporary folder. */
  exportedFiles() {
    return this.whenQuiet(() => window.phone.exportedFiles());
  }

  async keychain() {
    return (await this.state()).keychain;
  }

  async flags() {
    return (await this.state()).flags;
  }

  async coachRequests() {
    return (await this.state()).coachRequests;
  }

  /** What the app has had VoiceOver say since it was last launched. */
  spoken() {
    return this.whenQuiet(() => window.phone.spoken);
  }

  /** The SQL that the app has run since it was last launched. */
  statements() {
    return this.whenQuiet(() => window.phone.statements);
  }

  /** Runs SQL on the record without the app knowing. */
  rows(sql: string, ...params: SqlValue[]) {
    return this.whenQuiet(query => window.phone.inspectDatabase(query.sql, query.params), {
      sql,
      params,
    });
  }

  /** The record's file, free pages included. */
  async databaseBytes() {
    return Buffer.from(await this.whenQuiet(() => window.phone.databaseBytes()));
  }
}
