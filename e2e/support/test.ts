import { test as base, expect, type Page } from '@playwright/test';
import { installNetworkControl } from './network';

interface Fixtures {
  /** Whether `page` closes level, badge and unlock dialogs by itself. */
  dismissesCelebrations: boolean;
  /** Opens a page with its own storage, for a second user or a second phone. */
  openSecondDevice: () => Promise<Page>;
}

function installCelebrationHandler(page: Page) {
  const dismissButton = page.getByRole('button', { name: 'Nice!' });
  return page.addLocatorHandler(
    dismissButton,
    async () => {
      while (await dismissButton.isVisible()) {
        // An open sheet can cover the dialog and intercept a pointer click.
        await dismissButton.dispatchEvent('click');
      }
    },
    { noWaitAfter: true },
  );
}

/** Playwright's `test`, with network control. An uncaught app error fails it. */
export const test = base.extend<Fixtures>({
  dismissesCelebrations: [true, { option: true }],

  async page({ page, dismissesCelebrations }, provide) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await installNetworkControl(page);
    if (dismissesCelebrations) {
      await installCelebrationHandler(page);
    }
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },

  async openSecondDevice({ browser }, provide) {
    const pages: Page[] = [];
    await provide(async () => {
      const page = await browser.newPage();
      await installNetworkControl(page);
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map(page => page.close()));
  },
});

export { expect };
