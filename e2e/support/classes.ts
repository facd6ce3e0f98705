import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import type { ClassIdentity } from '../../src/api/generated/classesApi';
import type { Session } from './accounts';
import { callApi } from './api';
import { openApp } from './navigation';

const SCROLL_STEP = 400;
const RENDER_TIMEOUT_MS = 500;

/** Creates a class whose name no other test uses. */
export function createClass(teacher: Session) {
  const name = `Year 9 ${randomUUID().slice(0, 4)}`;
  return callApi<ClassIdentity>(teacher, 'POST', '/classes', { name });
}

/** Scrolls the dashboard's virtualised list, which other tests also add to, until it renders the button `name`. */
export async function scrollToButton(page: Page, name: string) {
  const button = page.getByRole('button', { name }).first();
  await page.getByText(/^School code for signing in/).hover();
  await expect(async () => {
    if (await button.isHidden()) {
      await page.mouse.wheel(0, SCROLL_STEP);
    }
    await expect(button).toBeVisible({ timeout: RENDER_TIMEOUT_MS });
  }).toPass({ intervals: [0] });
  return button;
}

export async function openClass(page: Page, name: string) {
  await openApp(page);
  await (await scrollToButton(page, name)).click();
}

export function selectTab(page: Page, name: string | RegExp) {
  return page.getByRole('tab', { name }).click();
}
