import { readFileSync } from 'node:fs';
import {
  DEMO_SCHOOL_CODE,
  signInAsDemo,
  signInAsNewStudent,
} from '../support/accounts';
import { fillFields, pressButton } from '../support/accountSteps';
import { captureScreen } from '../support/captureScreen';
import { createClass, openClass, selectTab } from '../support/classes';
import { openApp, openScreen } from '../support/navigation';
import { goOffline } from '../support/network';
import { readServiceCalls } from '../support/serviceCalls';
import { expect, test } from '../support/test';

const DEMO_CLASS_NAME = '11B Careers';

test('dashboard', async ({ page }) => {
  await signInAsDemo(page, 'teacher');
  await openApp(page);
  await expect(page.getByText(DEMO_CLASS_NAME)).toBeVisible();
  await captureScreen(page, 'teacher-a-dashboard');
  await page.getByRole('button', { name: 'Add to a class' }).first().click();
  await captureScreen(page, 'teacher-a-assign');
  await page.getByRole('button', { name: 'Close' }).last().click();
  await goOffline(page);
  await captureScreen(page, 'teacher-a-offline');
});

test('class', async ({ page }) => {
  await signInAsDemo(page, 'teacher');
  await openClass(page, DEMO_CLASS_NAME);
  await expect(page.getByText('Aisha Rahman')).toBeVisible();
  await captureScreen(page, 'teacher-b-students');
  await selectTab(page, 'Insights');
  await captureScreen(page, 'teacher-b-insights');
  await selectTab(page, 'Manage');
  await captureScreen(page, 'teacher-b-manage');
  await pressButton(page, /^Show the join code/);
  await expect(page.getByText(`Join ${DEMO_CLASS_NAME}`)).toBeVisible();
  await captureScreen(page, 'teacher-b-code');
});

test('student record', async ({ page }) => {
  await signInAsDemo(page, 'teacher');
  await openClass(page, DEMO_CLASS_NAME);
  await pressButton(page, /^Amara Mensah/);
  await expect(page.getByText('Recent activity')).toBeVisible();
  await captureScreen(page, 'teacher-c-activity');
  await selectTab(page, 'Skills');
  await captureScreen(page, 'teacher-c-skills');
  await selectTab(page, 'Manage');
  await captureScreen(page, 'teacher-c-manage');
  await pressButton(page, 'Remove from the school');
  await captureScreen(page, 'teacher-c-remove');
});

test('class quests', async ({ page }) => {
  await signInAsDemo(page, 'teacher');
  await openClass(page, DEMO_CLASS_NAME);
  await selectTab(page, 'Quests');
  await expect(page.getByText('Who could I be?')).toBeVisible();
  await captureScreen(page, 'teacher-d-quests');
  await pressButton(page, 'Who could I be?');
  await expect(page.getByText('Your note')).toBeVisible();
  await captureScreen(page, 'teacher-d-report');
  await pressButton(page, 'Back');
  await pressButton(page, 'Set a quest');
  await expect(page.getByText('Money and work')).toBeVisible();
  await captureScreen(page, 'teacher-d-lessons');
  await pressButton(page, 'Money and work');
  await expect(page.getByText('Set for the class')).toBeVisible();
  await captureScreen(page, 'teacher-d-lesson-form');
  await pressButton(page, 'Back');
  await selectTab(page, 'Any activity');
  await captureScreen(page, 'teacher-d-activities');
  await pressButton(page, /^Career research/);
  await page.getByRole('radio', { name: 'Other date' }).click();
  await captureScreen(page, 'teacher-d-activity-form');
});

test('class list', async ({ page }) => {
  const { name } = await createClass(await signInAsDemo(page, 'teacher'));
  const rosterText = readFileSync(
    'server/tests/schools/data/rosters/clean.csv',
    'utf8',
  );
  await openClass(page, name);
  await expect(page.getByText('Put the join code on the board')).toBeVisible();
  await captureScreen(page, 'teacher-e-empty');
  await pressButton(page, 'Paste a class list');
  await fillFields(page, { 'Class list': `${rosterText}Ivy,Park,soon` });
  await pressButton(page, 'Check the list');
  await expect(page.getByText(/^Line 7/)).toBeVisible();
  await captureScreen(page, 'teacher-e-paste');
  await fillFields(page, { 'Class list': `${rosterText}Ivy,Park,2022-01-01` });
  await pressButton(page, 'Check the list');
  await expect(page.getByText('6 students found')).toBeVisible();
  await captureScreen(page, 'teacher-e-preview');
  await pressButton(page, 'Add 5 students');
  await pressButton(page, 'Print or save as PDF');
  await captureScreen(page, 'teacher-e-cards');
  const [{ html }] = await readServiceCalls(page, 'pdf.createPdf');
  await page.setViewportSize({ width: 703, height: 700 });
  await page.setContent(html);
  await captureScreen(page, 'teacher-e-printed-cards');
});

test('joining a school', async ({ page }) => {
  await signInAsNewStudent(page);
  await openScreen(page, 'JoinSchool');
  await expect(page.getByText('What your teacher sees')).toBeVisible();
  await captureScreen(page, 'membership-none');
  await pressButton(page, 'Enter a code');
  await fillFields(page, {
    'Class or school code': DEMO_SCHOOL_CODE,
    'First name': 'Ivy',
    'Last name': 'Park',
  });
  await expect(page.getByText(/Harbourside/)).toBeVisible();
  await captureScreen(page, 'membership-form');
  await pressButton(page, 'Join');
  await expect(page.getByText('Waiting for a teacher')).toBeVisible();
  await captureScreen(page, 'membership-waiting');
});
