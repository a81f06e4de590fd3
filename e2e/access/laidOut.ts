import type { Locator, Page } from '@playwright/test';
import { expect } from '../support/test';
import { reachFaults, textFaults } from './layoutFaults';

export const SMALLEST_PHONE = { width: 320, height: 568 };

/** Takes a keyboard's room from the app. The window keeps its size, as on iOS. */
export const raiseKeyboard = (page: Page) =>
  page.addStyleTag({ content: '#root { height: calc(100% - 260px) }' });

export async function expectLaidOut(view: Locator, name: string) {
  const faults = async () => [
    ...(await view.evaluate(textFaults)),
    ...(await view.evaluate(reachFaults)),
  ];
  await expect.configure({ soft: true }).poll(faults, { message: name, timeout: 4000 }).toEqual([]);
}

export async function expectUsableWithKeyboard(page: Page, view: Locator, name: string) {
  const fields = view.locator('textarea, input:not([type=date], [type=time])');
  const lastField = fields.and(page.locator(':not([aria-hidden=true] *)')).last();
  if ((await lastField.count()) === 0) return;
  await lastField.focus();
  const keyboard = await raiseKeyboard(page);
  await expect.soft(lastField, `${name}: the field being typed in`).toBeInViewport({ ratio: 0.4 });
  await expectLaidOut(view, `${name} with the keyboard up`);
  await keyboard.evaluate(style => style.remove());
}
