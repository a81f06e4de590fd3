import type { Page } from '@playwright/test';
import { openTab } from '../steps';
import { expect, test } from '../support/test';

export interface Stop {
  /** A tab, a route, or for a dialog the button that opens it. */
  name: string;
  kind: 'tab' | 'screen' | 'dialog';
  open: (page: Page) => Promise<unknown>;
  leadsTo: Stop[];
}

/** The start of a button's spoken name, a pattern for it, or steps of one's own. */
type Way = string | RegExp | Stop['open'];

export const press = (page: Page, name: string | RegExp) =>
  page
    .getByRole('button', { name: typeof name === 'string' ? new RegExp(`^${name}`) : name })
    .first()
    .click();

export const presses =
  (...names: string[]) =>
  async (page: Page) => {
    for (const name of names) await press(page, name);
  };

const opener = (way: Way): Stop['open'] =>
  typeof way === 'function' ? way : page => press(page, way);

export const tab = (name: string, ...leadsTo: Stop[]): Stop => ({
  name,
  kind: 'tab',
  open: page => openTab(page, name),
  leadsTo,
});

export const screen = (name: string, way: Way, ...leadsTo: Stop[]): Stop => ({
  name,
  kind: 'screen',
  open: opener(way),
  leadsTo,
});

export const dialog = (name: string, way: Way = name): Stop => ({
  name,
  kind: 'dialog',
  open: opener(way),
  leadsTo: [],
});

export const everyStop = (stops: Stop[]): Stop[] =>
  stops.flatMap(stop => [stop, ...everyStop(stop.leadsTo)]);

export function viewOf(page: Page, { name, kind }: Stop) {
  if (kind === 'dialog') return page.getByRole('alertdialog');
  return page
    .getByTestId(`screen ${kind === 'tab' ? 'Tabs' : name}`)
    .and(page.locator(':not([aria-hidden=true] *)'));
}

async function leave(page: Page, stop: Stop) {
  const view = viewOf(page, stop);
  // A sheet is already gone if the one it led to took its place.
  if (stop.kind === 'tab' || (await view.count()) === 0) return;
  const name = stop.kind === 'dialog' ? undefined : /^(Back|Close)$/;
  await view.getByRole('button', { name }).last().click();
  const discard = page.getByRole('button', { name: 'Discard', exact: true });
  await expect(async () => {
    if (await discard.isVisible()) await discard.click();
    expect(await view.count()).toBe(0);
  }).toPass({ timeout: 15_000 });
}

/** Opens each stop by tapping, checks it, follows where it leads, and comes back. */
export async function walk(page: Page, stops: Stop[], check: (stop: Stop) => Promise<void>) {
  for (const stop of stops) {
    await test.step(stop.name, async () => {
      await stop.open(page);
      await expect(viewOf(page, stop)).toBeVisible();
      await page.evaluate(() => window.phone.settled());
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
      await check(stop);
      await walk(page, stop.leadsTo, check);
      await leave(page, stop);
    });
  }
}
