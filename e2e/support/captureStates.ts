import type { Page } from '@playwright/test';
import { signInAsNewStudent } from './accounts';
import { captureScreen } from './captureScreen';
import { openScreen } from './navigation';
import { failRoute, goOffline, hangRoute } from './network';
import { test } from './test';

interface ScreenStates {
  /** The screenshots are `<name>-loading`, `<name>-error` and `<name>-offline`. */
  name: string;
  screen: string;
  params?: object;
  /** The API path prefix of the read that the screen waits for. */
  path: string;
  /** Signs in a new student by default. */
  signIn?: (page: Page) => Promise<unknown>;
  /** Replaces `openScreen(page, screen, params)`. It runs once for each launch. */
  open?: (page: Page) => Promise<unknown>;
}

/** Waits for `text`, scrolls it to the top if needed, and captures the screen. */
export async function captureSection(page: Page, text: string, name: string) {
  await page
    .getByText(text)
    .filter({ visible: true })
    .first()
    .evaluate(element => {
      if (element.getBoundingClientRect().bottom > window.innerHeight * 0.8) {
        element.scrollIntoView();
      }
    });
  await captureScreen(page, name);
}

async function captureStates(page: Page, states: ScreenStates) {
  const { name, screen, params, path, signIn = signInAsNewStudent } = states;
  const { open = () => openScreen(page, screen, params) } = states;
  await signIn(page);

  await hangRoute(page, path);
  await open(page);
  await page.getByLabel('Loading').filter({ visible: true }).last().waitFor();
  await captureScreen(page, `${name}-loading`);

  // The route that was registered last takes precedence.
  await failRoute(page, path);
  await open(page);
  await captureSection(page, "That didn't load", `${name}-error`);

  await goOffline(page);
  await captureSection(page, 'This needs a connection', `${name}-offline`);
}

/** Declares one test for each row, which captures its screen's three states without data. */
export function testScreenStates(rows: ScreenStates[]) {
  for (const states of rows) {
    test(`${states.name} states`, ({ page }) => captureStates(page, states));
  }
}
