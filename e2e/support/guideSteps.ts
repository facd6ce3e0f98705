import type { Page } from '@playwright/test';
import { openScreen } from './navigation';
import { expect } from './test';

export async function openGuide(page: Page) {
  await openScreen(page, 'Tabs', { screen: 'Guide' });
  await expect(page.getByText("Hi, I'm Glim!")).toBeVisible();
}

/** Sends `text` to the guide and returns the reply in the response. */
export async function askGuide(page: Page, text: string) {
  const response = page.waitForResponse(
    item =>
      item.url().endsWith('/guide/messages') &&
      item.request().method() === 'POST',
  );
  await page.getByRole('textbox').fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
  return (await (await response).json()).reply;
}
