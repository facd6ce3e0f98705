import type { Page } from '@playwright/test';
import { signInAsNewStudent } from '../support/accounts';
import { fillFields, pressButton } from '../support/accountSteps';
import { callApi } from '../support/api';
import { openApp, openScreen } from '../support/navigation';
import { goOffline, goOnline } from '../support/network';
import { readServiceCalls } from '../support/serviceCalls';
import { expect, test } from '../support/test';

function getVisibilitySwitch(page: Page) {
  return page.getByRole('switch', { name: 'Show me on leaderboards' });
}

test('check 12: deletion signs out, clears the device and refuses a later sign-in', async ({
  page,
}) => {
  const { email, password, user } = await signInAsNewStudent(page);
  await openScreen(page, 'Settings');

  await pressButton(page, 'Delete my account');
  await fillFields(page, { 'Enter your password to continue': password });
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Yes, delete everything');

  await expect(page.getByText('Your account is closed.')).toBeVisible();
  await expect
    .poll(() => readServiceCalls(page, 'push.cancelAll'))
    .toHaveLength(1);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    user.id,
  );

  await pressButton(page, /have an account/i);
  await page.getByRole('tab', { name: /email/i }).click();
  await fillFields(page, { Email: email, Password: password });
  await pressButton(page, /^Sign in$/);
  await expect(page.getByText('This account has been closed.')).toBeVisible();
});

test('a password change keeps this device signed in after a restart', async ({
  page,
}) => {
  const { password } = await signInAsNewStudent(page);
  await openScreen(page, 'ChangePassword');

  await fillFields(page, {
    'Current password': password,
    'New password': 'green-heron-compass',
  });
  await pressButton(page, 'Save password');
  await expect(page.getByText('Your password has been changed')).toBeVisible();

  const profileResponse = page.waitForResponse('**/api/me');
  await openApp(page);
  expect((await profileResponse).status()).toBe(200);
});

test('hiding from leaderboards offline reaches the server later', async ({
  page,
}) => {
  const session = await signInAsNewStudent(page);
  await openScreen(page, 'Settings');
  await expect(getVisibilitySwitch(page)).toBeChecked();

  await goOffline(page);
  await getVisibilitySwitch(page).uncheck();
  await goOnline(page);

  await expect
    .poll(() => callApi(session, 'GET', '/account/settings'))
    .toMatchObject({ isHiddenFromLeaderboards: true });
});

test('Download my data shares a file with the account in it', async ({
  page,
}) => {
  const { email } = await signInAsNewStudent(page);
  await openScreen(page, 'Settings');

  await pressButton(page, 'Download my data');

  await expect
    .poll(() => readServiceCalls(page, 'share.shareTextFile'))
    .toMatchObject([{ text: expect.stringContaining(email) }]);
});
