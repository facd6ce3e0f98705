import type { Page } from '@playwright/test';
import { captureScreen } from './captureScreen';
import { openScreen } from './navigation';
import { failRoute, goOffline, hangRoute } from './network';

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

/** Captures the loading, error and offline states of a screen whose read of `path` is not cached. */
export async function captureQueryStates(
  page: Page,
  screen: string,
  path: string,
  namePrefix: string,
) {
  const releaseRoute = await hangRoute(page, path);
  await openScreen(page, screen);
  await page.getByLabel('Loading').last().waitFor();
  await captureScreen(page, `${namePrefix}-loading`);
  await releaseRoute();

  await failRoute(page, path);
  await openScreen(page, screen);
  await captureSection(page, "That didn't load", `${namePrefix}-error`);

  await goOffline(page);
  await captureSection(
    page,
    'This needs a connection',
    `${namePrefix}-offline`,
  );
}
