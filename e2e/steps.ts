import type { Page } from '@playwright/test';

/** Controls are found as VoiceOver finds them: by role and spoken name. Text matches exactly. */
const named = (name: string | RegExp) => ({ name, exact: true });

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', named(name));
export const option = (page: Page, name: string | RegExp) => page.getByRole('radio', named(name));
export const toggle = (page: Page, name: string | RegExp) => page.getByRole('switch', named(name));
export const field = (page: Page, name: string) =>
  onTop(page, page.getByLabel(name, { exact: true }));

/** Words on the screen that is on top. Other tabs and screens stay mounted beneath it. */
export const words = (page: Page, text: string | RegExp) => onTop(page, page.getByText(text));

export const elapsed = (page: Page) => page.getByRole('timer', { name: /^Time worked/ });
export const earned = (page: Page) => onTop(page, page.getByTestId('earned'));

function onTop(page: Page, found: ReturnType<Page['locator']>) {
  return found.and(page.locator(':visible:not([aria-hidden="true"] *):not([inert] *)'));
}

export const tap = (page: Page, name: string | RegExp) => button(page, name).click();

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name: new RegExp(`^${name}(,|$)`) }).click();

/** Types into fields by label. */
export async function fill(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}
