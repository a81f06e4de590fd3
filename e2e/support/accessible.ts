import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const SMALLEST_TARGET = 44;

const ROLES = 'button link tab switch checkbox radio menuitem option combobox slider spinbutton';
const CONTROLS = [
  'button, a[href], input, select, textarea',
  ...ROLES.split(' ').map(role => `[role=${role}]`),
].join();

function smallControls(page: Page) {
  return page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(
      (controls, smallest) =>
        controls
          .filter(control => !control.closest('[aria-hidden=true], [inert]'))
          .flatMap(control => {
            const box = control.getBoundingClientRect();
            const size = [box.width, box.height].map(Math.round);
            const name = control.ariaLabel || control.textContent || control.outerHTML;
            return Math.min(...size) < smallest ? [`"${name}" is only ${size.join(' × ')}`] : [];
          }),
      SMALLEST_TARGET,
    );
}

async function violations(page: Page) {
  const results = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    // The usual mode opens a second page for each run, which only cross-origin frames need.
    .setLegacyMode()
    .analyze();
  return results.violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
  );
}

/** WCAG 2.2 AA, and a 44-point target for every control. It retries while a sheet fades in. */
export async function expectAccessible(page: Page) {
  await expect
    .poll(async () => [...(await violations(page)), ...(await smallControls(page))], {
      timeout: 20_000,
    })
    .toEqual([]);
}
