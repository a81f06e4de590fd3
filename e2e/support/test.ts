import { test as base, expect } from '@playwright/test';
import { Phone, type PhoneOptions } from './phone';
import { watchForProblems } from './problems';

interface Fixtures {
  /** Launches the app on a new phone. Call it once in a test. */
  openApp: (options?: PhoneOptions) => Promise<Phone>;
  /** What has gone wrong so far. A test fails unless this is empty when it ends. */
  problems: string[];
}

export const test = base.extend<Fixtures>({
  problems: [
    async ({ context, baseURL }, use) => {
      const problems = await watchForProblems(context, new URL(baseURL!).host);
      await use(problems);
      expect(problems, 'console errors, page errors and outside requests').toEqual([]);
    },
    { auto: true },
  ],
  openApp: ({ page }, use) => use(options => Phone.open(page, options)),
});

export { expect };
