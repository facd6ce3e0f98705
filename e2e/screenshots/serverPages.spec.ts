import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { format, subYears } from 'date-fns';
import { e2eSettings } from '../settings.mjs';
import { createStudent, DEMO_SCHOOL_CODE } from '../support/accounts';
import { fillFields, pressButton } from '../support/accountSteps';
import { callApi } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { waitForMail } from '../support/mail';
import { test } from '../support/test';

const PASSWORD = 'three random words';

// The pages' content security policy blocks the style that imitates large text.
test.use({ bypassCSP: true });

function createEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

async function openMailedLink(page: Page, recipient: string, messageCount = 1) {
  await page.goto((await waitForMail(recipient, messageCount)).links[0]);
}

async function capturePasswordForm(
  page: Page,
  name: string,
  buttonName: string,
) {
  await fillFields(page, {
    'New password': PASSWORD,
    'Type it again': 'something else',
  });
  await pressButton(page, buttonName);
  await page.getByRole('alert').waitFor();
  await captureScreen(page, `${name}-error`);
  await fillFields(page, {
    'New password': PASSWORD,
    'Type it again': PASSWORD,
  });
  await pressButton(page, buttonName);
  await captureScreen(page, `${name}-done`);
}

test('consent and withdrawal', async ({ page }) => {
  const parentEmail = createEmail();
  await callApi(null, 'POST', '/auth/signup', {
    email: createEmail(),
    password: PASSWORD,
    birthDate: format(subYears(new Date(), 12), 'yyyy-MM-dd'),
    parentEmail,
  });
  await openMailedLink(page, parentEmail);
  await captureScreen(page, 'page-consent');
  await page.getByRole('button').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'page-consent-end');
  await pressButton(page, 'Yes, they can play');
  await captureScreen(page, 'page-consent-done');
  await openMailedLink(page, parentEmail, 2);
  await captureScreen(page, 'page-withdrawal');
  await pressButton(page, 'Withdraw consent');
  await captureScreen(page, 'page-withdrawal-done');
  await openMailedLink(page, parentEmail, 2);
  await captureScreen(page, 'page-expired');
});

test('password reset', async ({ page }) => {
  const { email } = await createStudent({ isOnboarded: false });
  await callApi(null, 'POST', '/auth/password-reset', { email });
  await openMailedLink(page, email);
  await captureScreen(page, 'page-reset');
  await capturePasswordForm(page, 'page-reset', 'Save password');
});

test('staff invitation', async ({ page }) => {
  const email = createEmail();
  const command = `run someday staff invite ${email} --role teacher --school ${DEMO_SCHOOL_CODE}`;
  execFileSync('poetry', command.split(' '), {
    cwd: 'server',
    env: {
      ...process.env,
      DATABASE_URL: e2eSettings.databaseUrl,
      REDIS_URL: e2eSettings.redisUrl,
      API_PORT: String(e2eSettings.apiPort),
    },
  });
  await openMailedLink(page, email);
  await captureScreen(page, 'page-invitation');
  await fillFields(page, { 'Your name': 'Mr Rees' });
  await capturePasswordForm(page, 'page-invitation', 'Create account');
});
