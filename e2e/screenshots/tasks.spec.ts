import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { signInAsDemo, signInAsNewStudent } from '../support/accounts';
import { pressButton } from '../support/accountSteps';
import {
  enterAnswer,
  expectStepNumber,
  fetchActivity,
  leaveStep,
  playSteps,
  pressCheckButton,
} from '../support/activitySteps';
import { callApi } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { testScreenStates } from '../support/captureStates';
import { openScreen } from '../support/navigation';
import { expect, test } from '../support/test';

const SCREENS = [
  ['work-experience', 'WorkExperience', undefined, 'Pick a job to try'],
  ['programme', 'Programme', { programmeId: 'rolls-royce' }, 'Your brief'],
  ['certificate', 'Certificate', { programmeId: 'sage' }, 'Awarded to'],
  ['tasters', 'Tasters', undefined, 'Psychology'],
  ['taster', 'Taster', { tasterId: 'medicine' }, 'On the ward'],
  ['lessons', 'StartupLessons', undefined, 'Test your idea'],
  ['fair', 'EmployerFair', undefined, 'Boots'],
  ['booth', 'EmployerBooth', { employerId: 'nhs' }, 'Ways to start'],
  ['placements-empty', 'Placements', undefined, 'Nothing logged yet'],
] as const;

const PLACEMENTS = [
  {
    organisation: 'Mill Lane Vets',
    role: 'Shadowing a nurse',
    startedOn: '2026-07-06',
    dayCount: 5,
    skill: 'empathy',
    reflection: 'Kept nervous owners company and cleaned the kennels.',
  },
  {
    organisation: 'Northgate Library',
    role: 'Reading club helper',
    startedOn: '2026-02-16',
    dayCount: 3,
    skill: 'communication',
    reflection: '',
  },
];

async function captureWithText(page: Page, name: string, text: string) {
  await expect(
    page.getByText(text).filter({ visible: true }).first(),
  ).toBeVisible();
  await captureScreen(page, `tasks-${name}`);
}

for (const [name, screen, params, text] of SCREENS) {
  test(name, async ({ page }) => {
    await signInAsDemo(page, 'student');
    await openScreen(page, screen, params);
    await captureWithText(page, name, text);
  });
}

test('every step type, before and after checking', async ({ page }) => {
  const session = await signInAsNewStudent(page);
  const activity = await fetchActivity(session, 'programme:rolls-royce');
  await openScreen(page, 'TaskPlayer', { activityId: activity.id });
  for (const [index, step] of activity.steps.entries()) {
    const name = `tasks-step-${index + 1}-${step.type}`;
    await expectStepNumber(page, activity, index + 1);
    await captureScreen(page, name);
    if (step.type !== 'scene') {
      await enterAnswer(page, step, index % 2 === 0);
      await pressCheckButton(page);
      await captureScreen(page, `${name}-checked`);
    }
    await leaveStep(page);
  }
  await captureWithText(page, 'step-result', 'Job done!');
});

test('sorting, code and a bar chart', async ({ page }) => {
  const session = await signInAsNewStudent(page);
  const activity = await fetchActivity(session, 'taster:computer-science:1');
  await openScreen(page, 'TaskPlayer', { activityId: activity.id });
  await playSteps(page, activity, 0, 2);
  await captureWithText(page, 'step-bars', 'Codes that you can make');
  await playSteps(page, activity, 2, 3);
  await captureWithText(page, 'step-sort', 'Card 1 of 5');
  await enterAnswer(page, activity.steps[3], false);
  await pressCheckButton(page);
  await captureWithText(page, 'step-sort-checked', 'Not quite');

  await openScreen(page, 'TaskPlayer', { activityId: 'programme:sage' });
  await playSteps(page, await fetchActivity(session, 'programme:sage'), 0, 2);
  await captureWithText(page, 'step-code', 'discount.py');
});

test('sheets and forms', async ({ page }) => {
  await signInAsNewStudent(page);
  await openScreen(page, 'EmployerBooth', { employerId: 'bbc' });
  await pressButton(page, 'Ask a question');
  await captureWithText(page, 'form-question', 'Your question');

  await openScreen(page, 'PlacementForm');
  await pressButton(page, 'Save');
  await captureWithText(page, 'form-placement', 'Enter a real date.');
});

test('answers at a booth', async ({ page }) => {
  await signInAsDemo(page, 'student');
  await openScreen(page, 'EmployerBooth', { employerId: 'nhs' });
  await page
    .getByText('Questions and answers')
    .evaluate(element => element.scrollIntoView());
  await page.getByText('Mr Pritchard').scrollIntoViewIfNeeded();
  await captureScreen(page, 'tasks-booth-answers');
});

test('logged placements', async ({ page }) => {
  const session = await signInAsNewStudent(page);
  for (const placement of PLACEMENTS) {
    await callApi(session, 'PUT', `/placements/${randomUUID()}`, placement);
  }
  await openScreen(page, 'Placements');
  await captureWithText(page, 'placements', 'Mill Lane Vets');
});

test('content that is locked, unearned or missing', async ({ page }) => {
  await signInAsNewStudent(page);
  await openScreen(page, 'TaskPlayer', { activityId: 'taster:law:2' });
  await captureWithText(page, 'player-locked', 'Finish the day before');
  await openScreen(page, 'Certificate', { programmeId: 'sage' });
  await captureWithText(page, 'certificate-empty', 'No certificate yet');
  await openScreen(page, 'Programme', { programmeId: 'withdrawn' });
  await captureWithText(page, 'programme-missing', "We can't find that");
});

testScreenStates([
  {
    name: 'tasks-work-experience',
    screen: 'WorkExperience',
    path: '/programmes',
  },
  {
    name: 'tasks-programme',
    screen: 'Programme',
    params: { programmeId: 'sage' },
    path: '/programmes',
  },
  {
    name: 'tasks-certificate',
    screen: 'Certificate',
    params: { programmeId: 'sage' },
    path: '/programmes',
  },
  { name: 'tasks-tasters', screen: 'Tasters', path: '/tasters' },
  {
    name: 'tasks-taster',
    screen: 'Taster',
    params: { tasterId: 'law' },
    path: '/tasters',
  },
  { name: 'tasks-lessons', screen: 'StartupLessons', path: '/lessons' },
  {
    name: 'tasks-player',
    screen: 'TaskPlayer',
    params: { activityId: 'programme:bbc' },
    path: '/activities',
  },
  { name: 'tasks-fair', screen: 'EmployerFair', path: '/employers' },
  {
    name: 'tasks-booth',
    screen: 'EmployerBooth',
    params: { employerId: 'nhs' },
    path: '/employers',
  },
  { name: 'tasks-placements', screen: 'Placements', path: '/placements' },
  {
    name: 'tasks-placement-form',
    screen: 'PlacementForm',
    path: '/placements',
  },
]);
