import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { screenSize } from '../settings.mjs';

const TRANSITION_MS = 400;

async function checkAccessibility(page: Page, screenName: string) {
  const { violations } = await new AxeBuilder({ page })
    // A phone scrolls by touch, whether or not the content is focusable.
    .disableRules('scrollable-region-focusable')
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
  expect.soft(seriousViolations, `accessibility of ${screenName}`).toEqual([]);
}

/** Saves `.dev/screenshots/<size>/<name>.png`. With `AXE=1`, also audits the screen. */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(TRANSITION_MS);
  await page.waitForFunction(() =>
    [...document.images].every(image => image.complete),
  );
  await page.screenshot({ path: `.dev/screenshots/${screenSize}/${name}.png` });
  if (process.env.AXE === '1') {
    await checkAccessibility(page, name);
  }
}
