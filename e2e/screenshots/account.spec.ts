import { randomUUID } from 'node:crypto';
import { DEMO_SCHOOL_CODE, signInAsNewStudent } from '../support/accounts';
import {
  addGrade,
  answerQuestions,
  chooseRegion,
  enterAge,
  fillFields,
  pressButton,
} from '../support/accountSteps';
import { captureScreen } from '../support/captureScreen';
import { testScreenStates } from '../support/captureStates';
import { openApp } from '../support/navigation';
import { failRoute, goOffline, hangRoute } from '../support/network';
import { expect, test } from '../support/test';

test('welcome and sign-in', async ({ page }) => {
  await openApp(page);
  await expect(page.getByText('Someday Isles')).toBeVisible();
  await captureScreen(page, 'account-welcome');
  await pressButton(page, 'I already have an account');
  await fillFields(page, {
    Email: 'sam@example.com',
    Password: 'not my password',
  });
  await pressButton(page, /^Sign in$/);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'account-sign-in-refused');
  await pressButton(page, 'Forgotten your password?');
  await captureScreen(page, 'account-password-reset');
  await pressButton(page, 'Send the link');
  await expect(page.getByText('Check your inbox')).toBeVisible();
  await captureScreen(page, 'account-password-reset-sent');
  await pressButton(page, 'Back to sign in');
  await page.getByRole('tab', { name: 'School code' }).click();
  await fillFields(page, { 'School code': DEMO_SCHOOL_CODE, Username: 'sam' });
  await goOffline(page);
  await pressButton(page, /^Sign in$/);
  await expect(page.getByText("Can't connect")).toBeVisible();
  await captureScreen(page, 'account-sign-in-offline');
});

test('date of birth', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Start exploring');
  await fillFields(page, { Day: '31', Month: '2', Year: '2012' });
  await pressButton(page, 'Continue');
  await captureScreen(page, 'account-birth-date-invalid');
  await enterAge(page, 9);
  await expect(page.getByText('See you someday!')).toBeVisible();
  await captureScreen(page, 'account-too-young');
});

test('sign-up and consent', async ({ page }) => {
  await enterAge(page, 12);
  await expect(page.getByText('How will you join?')).toBeVisible();
  await captureScreen(page, 'account-method');
  await pressButton(page, /I have a school code/);
  await fillFields(page, { 'School code': DEMO_SCHOOL_CODE });
  await expect(page.getByText(/You're joining/)).toBeVisible();
  await captureScreen(page, 'account-school-sign-up');
  await pressButton(page, 'Back');
  await pressButton(page, 'Leave');
  await pressButton(page, /Ask a parent or carer/);
  await fillFields(page, {
    "Parent or carer's email": 'parent@example.com',
    'Your email': `${randomUUID().slice(0, 8)}@example.com`,
    Password: 'short',
  });
  await pressButton(page, 'Send the email');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'account-parent-sign-up');
  await fillFields(page, { Password: 'three random words' });
  await pressButton(page, 'Send the email');
  await expect(page.getByText('Waiting for a yes')).toBeVisible();
  await captureScreen(page, 'account-consent-wait');
  await pressButton(page, 'Change the address');
  await captureScreen(page, 'account-consent-address');
});

test('onboarding', async ({ page }) => {
  await signInAsNewStudent(page, { isOnboarded: false });
  await openApp(page);
  await expect(page.getByText('Make it you')).toBeVisible();
  await captureScreen(page, 'onboarding-1-avatar');
  await page.getByRole('radio', { name: 'Hair or headwear' }).click();
  await captureScreen(page, 'onboarding-2-hair');
  await pressButton(page, 'Next');
  await captureScreen(page, 'onboarding-3-quiz');
  await answerQuestions(page, 1, 7);
  await captureScreen(page, 'onboarding-4-quiz');
  const restoreRoute = await failRoute(page, '/onboarding/house');
  await answerQuestions(page, 8);
  await expect(page.getByText('The sorting got stuck')).toBeVisible();
  await captureScreen(page, 'onboarding-5-sorting-error');
  await restoreRoute();
  const releaseRoute = await hangRoute(page, '/onboarding/house');
  await pressButton(page, 'Try again');
  await captureScreen(page, 'onboarding-5-sorting');
  await releaseRoute();
  await openApp(page);
  await expect(page.getByText('You belong in')).toBeVisible();
  await captureScreen(page, 'onboarding-6-reveal');
  await pressButton(page, /^Join/);
  await page.getByRole('radio', { name: 'North West' }).click();
  await captureScreen(page, 'onboarding-7-region');
  await chooseRegion(page, 'Wales');
  await expect(page.getByText('No subjects yet')).toBeVisible();
  await captureScreen(page, 'onboarding-8-grades-empty');
  await addGrade(page, 'Biology', 'A level', 'A*');
  await expect(page.getByText('UCAS Tariff points')).toBeVisible();
  await captureScreen(page, 'onboarding-9-grades');
  await pressButton(page, /Biology/);
  await captureScreen(page, 'onboarding-9-grades-sheet');
});

testScreenStates([
  {
    name: 'onboarding',
    screen: 'Onboarding',
    path: '/onboarding',
    signIn: page => signInAsNewStudent(page, { isOnboarded: false }),
    open: openApp,
  },
]);
