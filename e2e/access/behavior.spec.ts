import type { Locator, Page } from '@playwright/test';
import { client, iso, sitting } from '../records';
import { button, elapsed, field, fill, openTab, tap } from '../steps';
import { expect, test } from '../support/test';
import { expectLaidOut, raiseKeyboard, SMALLEST_PHONE } from './laidOut';

const oneClient = { scenario: { clients: [client()] } };

/** Two touches on one spot, whatever has come under it in between. */
async function doubleTap(target: Locator) {
  await target.click({ trial: true });
  await target.evaluate(async control => {
    const { x, y, width, height } = control.getBoundingClientRect();
    const spot = { clientX: x + width / 2, clientY: y + height / 2, bubbles: true };
    const touch = () => {
      const touched = document.elementFromPoint(spot.clientX, spot.clientY)!;
      for (const type of ['mousedown', 'mouseup', 'click'])
        touched.dispatchEvent(new MouseEvent(type, spot));
    };
    const pause = new Promise(resolve => setTimeout(resolve, 250));
    touch();
    await pause;
    touch();
  });
}

/** How many in-between looks are drawn as the clock starts and a sheet opens. */
async function framesOfMotion(page: Page) {
  const looks = await page.evaluateHandle(() => {
    const seen = new Set<string>();
    new MutationObserver(changes => {
      for (const { target } of changes) {
        const { opacity, transform } = (target as HTMLElement).style;
        // Paper's ripple, a span, is drawn only in a browser.
        if (target.nodeName === 'DIV' && /\d\.\d/.test(opacity + transform.replace('0.97', '')))
          seen.add(opacity + transform);
      }
    }).observe(document.body, { subtree: true, attributeFilter: ['style'] });
    return seen;
  });
  await button(page, 'Start').click({ delay: 200 });
  await tap(page, 'New task');
  await tap(page, 'Close');
  await tap(page, 'Stop');
  return looks.evaluate(seen => seen.size);
}

test('a double tap does not reach what its first tap opens or uncovers', async ({
  page,
  openApp,
}) => {
  const phone = await openApp(oneClient);
  await openTab(page, 'Timer');
  await doubleTap(button(page, /choose a client$/));
  await expect(page.getByRole('dialog')).toBeVisible();

  await tap(page, 'Manage clients');
  await tap(page, /^Harbor Legal/);
  await doubleTap(button(page, 'Back'));
  await doubleTap(button(page, 'Add a client'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);

  await fill(page, { 'Hourly rate': '20' });
  await tap(page, 'Close');
  await doubleTap(button(page, 'Keep editing'));
  await expect(page.getByRole('alertdialog')).toHaveCount(0);
  await expect(field(page, 'Hourly rate')).toHaveValue('20');

  await phone.relaunch();
  await openTab(page, 'Month');
  await doubleTap(button(page, 'Previous month'));
  await expect(button(page, /^November 2026/)).toBeVisible();
});

test('VoiceOver is told of steps, errors and dialogs, and the keyboard stays on top', async ({
  page,
  openApp,
}) => {
  const phone = await openApp(oneClient);
  const lastSpoken = async () => (await phone.spoken()).at(-1);
  const expectFocusKeptIn = async (top: Locator) => {
    for (let presses = 0; presses < 8; presses++) {
      await page.keyboard.press('Tab');
      const isOutside = await top.evaluate(
        view => document.activeElement !== document.body && !view.contains(document.activeElement),
      );
      expect(isOutside).toBe(false);
    }
  };

  await openTab(page, 'Month');
  await tap(page, 'Previous month');
  await expect.poll(lastSpoken).toBe('December 2026');

  await openTab(page, 'Timer');
  await tap(page, /choose a client$/);
  await tap(page, 'Add a client');
  await fill(page, { 'Hourly rate': 'twenty' });
  await expectFocusKeptIn(page.getByRole('dialog'));
  await expect.poll(lastSpoken).toBe(await page.getByRole('alert').innerText());

  await tap(page, 'Close');
  await expect.poll(lastSpoken).toMatch(/^Discard your changes\?\s+What you entered/);
  await expectFocusKeptIn(page.getByRole('alertdialog'));
});

test('a refused form shows why above the keyboard, at 200%', async ({ page, openApp }) => {
  await page.setViewportSize(SMALLEST_PHONE);
  const phone = await openApp({ textScale: 2 });
  await tap(page, 'Start a clock');
  await raiseKeyboard(page);
  await fill(page, { 'Hourly rate': '20' });
  await tap(page, /^Save/);
  await expect(field(page, 'Client name')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('alert')).toBeInViewport();

  await phone.set({ failing: ['databaseWrites'] });
  await fill(page, { 'Client name': 'Harbor Legal' });
  await tap(page, /^Save/);
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 0.5 });
});

test('nothing moves with Reduce Motion on, and a change to it is followed', async ({
  page,
  openApp,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(oneClient);
  await openTab(page, 'Timer');
  expect(await framesOfMotion(page)).toBe(0);
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  expect(await framesOfMotion(page)).toBeGreaterThan(2);
});

test('both clocks fit past 100 hours at 200%, and do not speak their seconds', async ({
  page,
  openApp,
}) => {
  await page.setViewportSize(SMALLEST_PHONE);
  const phone = await openApp({
    textScale: 2,
    flags: { fastCautionSeen: 'true' },
    scenario: {
      clients: [client('Harbor Legal', '4000')],
      sittings: [sitting('Harbor Legal', ['2027-01-08 05:00', null])],
      fasts: [{ goalHours: 168, start: iso('2027-01-08 05:00') }],
    },
  });
  for (const name of ['Today', 'Fast', 'Timer']) {
    await openTab(page, name);
    await expect(page.getByRole('timer')).toContainText('100:00:00');
    await expect(page.getByRole('timer')).toHaveAccessibleName(/100 (hours|of)/);
    await expectLaidOut(page.getByTestId('screen Tabs'), name);
  }

  const spoken = await phone.spoken();
  await phone.advance(5);
  await expect(elapsed(page)).toHaveText('100:00:05');
  await expect(elapsed(page)).toHaveAccessibleName('Time worked: 100 hours');
  expect(await phone.spoken()).toEqual(spoken);

  await expect(button(page, 'Stop')).toBeInViewport();
  await tap(page, 'Stop');
  await expectLaidOut(page.getByRole('alertdialog'), 'Did you work until now?');
});
