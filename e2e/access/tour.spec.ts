import { readdirSync, readFileSync } from 'node:fs';
import { ESTIMATE_FOOTER } from '@wagelight/core/money/format';
import { expectAccessible } from '../support/accessible';
import { expect, test } from '../support/test';
import { expectLaidOut, expectUsableWithKeyboard, SMALLEST_PHONE } from './laidOut';
import { fullPhone, stretchedPhone } from './record';
import { speechFaults } from './speechFaults';
import { everyStop, viewOf, walk } from './stops';
import { TOUR } from './tour';

/** Their dollar amounts are the law's, not the record's. */
const QUOTES_RULES = ['Measures', 'Rule', 'PresetAmount'];

test.describe.configure({ timeout: 300_000 });

test('the tour visits every registered route', () => {
  const registered = readdirSync('mobile/src', { recursive: true, encoding: 'utf8' })
    .filter(file => file.endsWith('.tsx'))
    .map(file => readFileSync(`mobile/src/${file}`, 'utf8'))
    .flatMap(source => [...source.matchAll(/\.Screen\s+name="(\w+)"/g)].map(match => match[1]));
  const visited = everyStop(Object.values(TOUR).flat()).filter(stop => stop.kind !== 'dialog');
  expect(new Set(['Tabs', ...visited.map(stop => stop.name)])).toEqual(new Set(registered));
});

for (const [leg, stops] of Object.entries(TOUR)) {
  for (const colorScheme of ['light', 'dark'] as const) {
    test(`${leg} in ${colorScheme}: accessible, and money is marked as an estimate`, async ({
      page,
      openApp,
    }) => {
      await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
      await openApp(fullPhone);
      await walk(page, stops, async stop => {
        await expectAccessible(page);
        const view = viewOf(page, stop);
        expect.soft(await view.evaluate(speechFaults), stop.name).toEqual([]);
        const shown = (await view.ariaSnapshot()).replaceAll(/placeholder: .*/g, '');
        if (leg === 'fasting') expect.soft(shown).not.toMatch(/\$|Estimate from/);
        else if (/\$\d/.test(shown) && stop.kind !== 'dialog' && !QUOTES_RULES.includes(stop.name))
          expect.soft(shown, stop.name).toContain(ESTIMATE_FOOTER);
      });
    });
  }

  test(`${leg} on the smallest phone: text at 200%, long names and large sums fit`, async ({
    page,
    openApp,
  }) => {
    await page.setViewportSize(SMALLEST_PHONE);
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await openApp(stretchedPhone);
    await walk(page, stops, async stop => {
      const view = viewOf(page, stop);
      await expectLaidOut(view, stop.name);
      // A tab's fields are moved by native code, which does not run here.
      if (stop.kind === 'screen') await expectUsableWithKeyboard(page, view, stop.name);
    });
  });
}
