import type { Page } from '@playwright/test';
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
import { waitForMail } from '../support/mail';
import { openApp } from '../support/navigation';
import { expect, test } from '../support/test';

const PASSWORD = 'three random words';

function createEmail() {
  return `${randomUUID()}@example.com`;
}

async function askParent(page: Page, parentEmail: string) {
  await enterAge(page, 12);
  await pressButton(page, /Ask a parent or carer/);
  await fillFields(page, {
    "Parent or carer's email": parentEmail,
    'Your email': createEmail(),
    Password: PASSWORD,
  });
  await pressButton(page, 'Send the email');
  await expect(page.getByText('Waiting for a yes')).toBeVisible();
}

test('a 12-year-old cannot continue without a school code or parent consent', async ({
  page,
}) => {
  await enterAge(page, 12);
  await expect(page.getByText(/need a school code, or a parent/)).toBeVisible();
  await expect(page.getByText('Use my email')).toBeHidden();

  await askParent(page, createEmail());
  await openApp(page);

  await expect(page.getByText('Waiting for a yes')).toBeVisible();
});

test("a parent's consent moves the waiting child on to onboarding", async ({
  page,
  openSecondDevice,
}) => {
  const parentEmail = createEmail();
  await askParent(page, parentEmail);

  const parentPage = await openSecondDevice();
  await parentPage.goto((await waitForMail(parentEmail)).links[0]);
  await parentPage.locator('button[value=grant]').click();

  await expect(page.getByText('Make it you')).toBeVisible();
});

test('a student with a school code signs up and signs in without an email', async ({
  page,
}) => {
  const credentials = {
    Username: `sam${randomUUID().slice(0, 8)}`,
    Password: PASSWORD,
  };
  await enterAge(page, 12);
  await pressButton(page, /I have a school code/);
  await fillFields(page, { 'School code': DEMO_SCHOOL_CODE, ...credentials });
  await pressButton(page, 'Create account');
  await pressButton(page, 'Sign out');

  await pressButton(page, 'I already have an account');
  await page.getByRole('tab', { name: 'School code' }).click();
  await fillFields(page, { 'School code': 'ab3 k9x', ...credentials });
  await pressButton(page, /^Sign in$/);

  await expect(page.getByText('Make it you')).toBeVisible();
});

test('onboarding ends on the World Map with one house, 0 XP and level 1', async ({
  page,
}) => {
  await enterAge(page, 16);
  await pressButton(page, /Use my email/);
  await fillFields(page, { 'Your email': createEmail(), Password: PASSWORD });
  await pressButton(page, 'Create account');

  await pressButton(page, 'Next');
  await answerQuestions(page);
  await expect(
    page.getByRole('heading', { name: /^(Ember|Tide|Grove|Gale)$/ }),
  ).toHaveCount(1);
  await pressButton(page, /^Join/);
  await chooseRegion(page, 'Scotland');
  await addGrade(page, 'Biology', 'Scottish Higher', 'A');
  await pressButton(page, 'Start exploring');

  await expect(page.getByText('Level 1')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /^0 XP/ })).toBeVisible();
});

test('onboarding resumes at the same question after a restart', async ({
  page,
}) => {
  await signInAsNewStudent(page, { isOnboarded: false });
  await openApp(page);
  await pressButton(page, 'Next');
  await answerQuestions(page, 1, 3);
  await expect(page.getByText('Question 4 of 8')).toBeVisible();

  await openApp(page);

  await expect(page.getByText('Question 4 of 8')).toBeVisible();
});
