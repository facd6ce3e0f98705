import { signInAsDemo, signInAsNewStudent } from '../support/accounts';
import { fillFields, pressButton } from '../support/accountSteps';
import { captureScreen } from '../support/captureScreen';
import { captureSection } from '../support/captureStates';
import { openScreen } from '../support/navigation';
import { failRoute, goOffline } from '../support/network';
import { expect, test } from '../support/test';

const PAGES = [
  { name: 'help-lines', link: 'Help lines' },
  { name: 'privacy', link: 'Privacy notice' },
  { name: 'credits', link: 'Credits and licences' },
  { name: 'password', link: 'Change password' },
];

test.beforeEach(async ({ page }) => {
  await signInAsDemo(page, 'student');
  await openScreen(page, 'Settings');
  await expect(page.getByRole('combobox')).toBeAttached();
});

test('Settings', async ({ page }) => {
  await captureScreen(page, 'settings');
  await page
    .getByText('Leaderboards', { exact: true })
    .evaluate(element => element.scrollIntoView());
  await captureScreen(page, 'settings-preferences');
  await page.getByText('Sign out').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-data');
  for (const { name, link } of PAGES) {
    await pressButton(page, link);
    await captureScreen(page, `settings-${name}`);
    await pressButton(page, 'Back');
  }
});

test('account deletion', async ({ page }) => {
  await pressButton(page, 'Delete my account');
  await fillFields(page, {
    'Enter your password to continue': 'not-the-password',
  });
  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'settings-delete-confirm');
  await pressButton(page, 'Yes, delete everything');
  await expect(page.getByText("That isn't your password")).toBeVisible();
  await captureScreen(page, 'settings-delete');
});

test('Settings without data', async ({ page }) => {
  await signInAsNewStudent(page);
  await failRoute(page, '/account/settings');
  await openScreen(page, 'Settings');
  await captureSection(page, "This didn't load", 'settings-error');
  await goOffline(page);
  await captureScreen(page, 'settings-offline');
});
