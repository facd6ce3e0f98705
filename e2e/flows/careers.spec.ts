import type { Page } from '@playwright/test';
import { signInAsNewStudent } from '../support/accounts';
import { pressButton } from '../support/accountSteps';
import { callApi } from '../support/api';
import { openApp, openScreen } from '../support/navigation';
import { goOffline, goOnline, hangRoute } from '../support/network';
import { expect, test } from '../support/test';

async function openParamedicProfile(page: Page) {
  await openScreen(page, 'CareerProfile', { careerId: 'paramedic' });
  await expect(page.getByText('A day in the life')).toBeVisible();
}

test('a student finds a career despite a typo, reads it and earns XP', async ({
  page,
}) => {
  await signInAsNewStudent(page);
  await openApp(page);

  await pressButton(page, /Career City/);
  await pressButton(page, /Career Library/);
  await page.getByRole('searchbox').fill('parmedic');
  await pressButton(page, /^Paramedic/);

  await expect(page.getByText(/\+\d+ XP/)).toBeVisible();
});

test('in airplane mode a Career Profile viewed earlier shows with the offline banner', async ({
  page,
}) => {
  await signInAsNewStudent(page);
  await openParamedicProfile(page);

  await goOffline(page);
  await openParamedicProfile(page);

  await expect(
    page
      .getByRole('status')
      .getByText(/You're offline/)
      .last(),
  ).toBeVisible();
});

test('a pin made offline survives a restart and reaches the server once', async ({
  page,
}) => {
  const session = await signInAsNewStudent(page);
  await openParamedicProfile(page);
  await page.waitForLoadState('networkidle');
  await goOffline(page);
  await pressButton(page, 'Pin to mood board');

  await openParamedicProfile(page);
  await expect(
    page.getByRole('button', { name: 'Unpin from mood board' }),
  ).toBeVisible();
  await goOnline(page);

  await expect
    .poll(async () => (await callApi(session, 'GET', '/pins')).totalCount)
    .toBe(1);
});

test('the World Map draws from the cache while the server does not answer', async ({
  page,
}) => {
  await signInAsNewStudent(page);
  await openApp(page);
  await expect(page.getByText('Next up')).toBeVisible();

  await hangRoute(page, '/');
  await openApp(page);

  await expect(page.getByText('Next up')).toBeVisible({ timeout: 9000 });
});
