import { test as base, expect, type Page } from '@playwright/test';
import { installNetworkControl } from './network';

interface Fixtures {
  /** Opens a page with its own storage, for a second user or a second phone. */
  openSecondDevice: () => Promise<Page>;
}

/** Playwright's `test`, with network control. An uncaught app error fails it. */
export const test = base.extend<Fixtures>({
  async page({ page }, provide) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await installNetworkControl(page);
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
