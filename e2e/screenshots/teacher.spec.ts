import { captureSection, testScreenStates } from '../support/captureStates';
import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { createStudent, signInAsDemo } from '../support/accounts';
import { fillFields, pressButton } from '../support/accountSteps';
import { captureScreen } from '../support/captureScreen';
import {
  createClass,
  openClass,
  scrollToButton,
  selectTab,
} from '../support/classes';
import { openApp } from '../support/navigation';
import { stubRoute } from '../support/network';
import { readServiceCalls } from '../support/serviceCalls';
import { expect, test } from '../support/test';

const DEMO_CLASS_NAME = '11B Careers';
const PRINTABLE_A4_SIZE = { width: 703, height: 1032 };

const classId = randomUUID();
const signIn = (page: Page) => signInAsDemo(page, 'teacher');

async function signInWithEmptyClass(page: Page) {
  await signIn(page);
  await stubRoute(page, `/classes/${classId}`, {
    id: classId,
    name: '9 Oak',
    code: 'H7QM4T',
    students: [],
    unconfirmedStudents: [],
    interests: [],
    unusedCardCount: 0,
  });
}

testScreenStates([
  {
    name: 'teacher-dashboard',
    screen: 'TeacherDashboard',
    path: '/classes',
    signIn,
  },
  {
    name: 'teacher-class',
    screen: 'SchoolClass',
    params: { classId },
    path: '/classes/',
    signIn,
  },
  {
    name: 'teacher-code',
    screen: 'ClassCode',
    params: { classId },
    path: '/classes/',
    signIn,
  },
  {
    name: 'teacher-quests',
    screen: 'SchoolClass',
    params: { classId, tab: 'quests' },
    path: `/classes/${classId}/quests`,
    signIn: signInWithEmptyClass,
  },
  {
    name: 'teacher-report',
    screen: 'ClassQuest',
    params: { classId, questId: randomUUID() },
    path: '/classes/',
    signIn,
  },
  {
    name: 'teacher-picker',
    screen: 'QuestPicker',
    params: { classId },
    path: '/quest-options',
    signIn,
  },
  {
    name: 'teacher-form',
    screen: 'QuestForm',
    params: { classId },
    path: '/quest-options',
    signIn,
  },
  {
    name: 'teacher-record',
    screen: 'StudentRecord',
    params: { studentId: randomUUID() },
    path: '/students/',
    signIn,
  },
]);

test('first visit', async ({ page }) => {
  await signIn(page);
  await stubRoute(page, '/classes', { classes: [], unassignedStudents: [] });
  await openApp(page);
  await expect(page.getByText('Start with a class')).toBeVisible();
  await captureScreen(page, 'teacher-dashboard-empty');
  await pressButton(page, 'New class');
  await captureScreen(page, 'teacher-a-new-class');
});

test('new class', async ({ page }) => {
  const { name, code } = await createClass(await signIn(page));
  await createStudent({ schoolCode: code });
  await createStudent({ schoolCode: code, age: 12 });
  await openClass(page, name);
  await expect(page.getByText('Confirm all (2)')).toBeVisible();
  await captureScreen(page, 'teacher-b-waiting');
  await pressButton(page, 'Confirm all (2)');
  await captureScreen(page, 'teacher-b-confirm-all');
  await pressButton(page, 'Yes, confirm them');
  await expect(page.getByText('All (2)')).toBeVisible();
  await selectTab(page, 'Insights');
  await captureScreen(page, 'teacher-insights-empty');
  await selectTab(page, 'Quests');
  await expect(page.getByText('No quests yet')).toBeVisible();
  await captureScreen(page, 'teacher-quests-empty');
  await selectTab(page, 'Students');
  await page
    .getByRole('button', { name: /Activities 0/ })
    .first()
    .click();
  await expect(page.getByText(/^Activities appear here/)).toBeVisible();
  await captureScreen(page, 'teacher-record-empty');
});

test('dashboard', async ({ page }) => {
  await signInAsDemo(page, 'teacher');
  await openApp(page);
  await expect(page.getByText(DEMO_CLASS_NAME)).toBeVisible();
  await captureScreen(page, 'teacher-a-dashboard');
  await (await scrollToButton(page, 'Add to a class')).click();
  await captureScreen(page, 'teacher-a-assign');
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
  await expect(page.getByText(/^Students by steps/)).toBeVisible();
  await captureScreen(page, 'teacher-d-report');
  await selectTab(page, 'Details');
  await captureSection(page, 'Your note', 'teacher-d-report-details');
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
  await page.setViewportSize(PRINTABLE_A4_SIZE);
  await page.setContent(html);
  await page.screenshot({ path: '.dev/screenshots/print/sign-in-cards.png' });
});
