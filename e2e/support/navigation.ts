import type { Page } from '@playwright/test';

/** Launches the app, or restarts it with the data that it has stored. */
export async function openApp(page: Page) {
  await page.goto('/?frame=0');
}

/** Launches the app with the route `name` above the student's tabs. */
export async function openScreen(page: Page, name: string, params?: object) {
  const parentRoutes = name === 'Tabs' ? [] : [{ name: 'Tabs' }];
  const state = JSON.stringify({ routes: [...parentRoutes, { name, params }] });
  await page.goto(`/?${new URLSearchParams({ frame: '0', state })}`);
}
