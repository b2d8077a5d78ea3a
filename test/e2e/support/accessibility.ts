import {AxeBuilder} from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

const MIN_TOUCH_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'link', 'tab', 'switch', 'checkbox', 'radio', 'slider'];
const CONTROL_SELECTOR = ['input', 'textarea', ...CONTROL_ROLES.map(role => `[role="${role}"]`)].join();

async function findAxeViolations(page: Page) {
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(({html, failureSummary}) => `${id}: ${html}\n${failureSummary}`));
}

const findSmallTouchTargets = (page: Page) =>
  page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter(control => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
        .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map(
          ({offsetWidth, offsetHeight, ariaLabel, innerText}) =>
            `touch target "${ariaLabel ?? innerText}" is ${offsetWidth}x${offsetHeight}, expected at least ${minSize}`,
        ),
    MIN_TOUCH_TARGET_SIZE,
  );

export async function expectAccessible(page: Page) {
  // Contrast is only meaningful once fades have ended.
  await expect
    .poll(async () => [...(await findSmallTouchTargets(page)), ...(await findAxeViolations(page))])
    .toEqual([]);
}
