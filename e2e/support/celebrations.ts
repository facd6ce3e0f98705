import type { Page } from '@playwright/test';
import { expect } from './test';

const REWARD_DELAY_MS = 2000;

/** Waits for the dialogs of a reward that is still syncing, which the `page` fixture then closes. */
export async function skipCelebrations(page: Page) {
  await page.waitForTimeout(REWARD_DELAY_MS);
  await expect(page.getByRole('button', { name: 'Nice!' })).toBeHidden();
}
