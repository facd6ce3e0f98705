import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { SCREEN_SIZES, screenSizeNames } from '../settings.mjs';
import { findClippedText, setFontScale } from './textLayout';

const TRANSITION_MS = 400;
const RESIZE_MS = 250;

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

async function captureAtSize(page: Page, name: string, sizeName: string) {
  const { viewport, fontScale } =
    SCREEN_SIZES[sizeName as keyof typeof SCREEN_SIZES];
  await page.setViewportSize(viewport);
  await page.evaluate(setFontScale, fontScale);
  await page.waitForTimeout(RESIZE_MS);
  await page.waitForFunction(() =>
    [...document.images].every(image => image.complete),
  );
  await page.screenshot({ path: `.dev/screenshots/${sizeName}/${name}.png` });
  for (const text of await page.evaluate(findClippedText)) {
    console.log(`Clipped text in ${sizeName}/${name}: ${text}`);
  }
  await page.evaluate(setFontScale, 1);
}

/** Saves `.dev/screenshots/<size>/<name>.png` for each size. With `AXE=1`, also audits the screen. */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(TRANSITION_MS);
  for (const sizeName of screenSizeNames) {
    await captureAtSize(page, name, sizeName);
  }
  await page.setViewportSize(SCREEN_SIZES.phone.viewport);
  if (process.env.AXE === '1') {
    await checkAccessibility(page, name);
  }
}
