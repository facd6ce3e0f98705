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
import { captureScreen } from '../support/captureScreen';
import { openScreen } from '../support/navigation';
import { failRoute, goOffline, hangRoute } from '../support/network';
import { expect, test } from '../support/test';

const SCREENS = [
  ['work-experience', 'WorkExperience', undefined, 'Pick a job to try'],
  ['programme', 'Programme', { programmeId: 'rolls-royce' }, 'Your brief'],
  ['certificate', 'Certificate', { programmeId: 'sage' }, 'Awarded to'],
  ['tasters', 'Tasters', undefined, 'Psychology'],
  ['taster', 'Taster', { tasterId: 'medicine' }, 'On the ward'],
  ['lessons', 'StartupLessons', undefined, 'Test your idea'],
  ['fair', 'EmployerFair', undefined, 'Boots'],
  ['booth', 'EmployerBooth', { employerId: 'nhs' }, 'A student asked'],
  ['placements-empty', 'Placements', undefined, 'Nothing logged yet'],
] as const;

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
  await openScreen(page, 'CareerProfile', { careerId: 'paramedic' });
  await pressButton(page, 'Try this job');
  await captureWithText(page, 'form-try-it', 'Cyclist down');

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
  await page.getByText('Mr Pritchard').scrollIntoViewIfNeeded();
  await captureScreen(page, 'tasks-booth-answers');
});

test('loading, error and offline states', async ({ page }) => {
  await signInAsNewStudent(page);
  await hangRoute(page, '/tasters');
  await openScreen(page, 'Tasters');
  await captureWithText(page, 'state-loading', 'Course tasters');

  await failRoute(page, '/employers');
  await openScreen(page, 'EmployerFair');
  await captureWithText(page, 'state-error', "That didn't load");

  await openScreen(page, 'TaskPlayer', { activityId: 'taster:law:2' });
  await captureWithText(page, 'state-locked', 'Finish the day before');

  await goOffline(page);
  await openScreen(page, 'TaskPlayer', { activityId: 'programme:bbc' });
  await captureWithText(page, 'state-offline', 'This needs a connection');
});
