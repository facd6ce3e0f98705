import type { World } from '../../src/api/generated/worldApi';
import { signInAsNewStudent } from '../support/accounts';
import { fillFields, pressButton } from '../support/accountSteps';
import {
  expectStepNumber,
  fetchActivity,
  playSteps,
} from '../support/activitySteps';
import { callApi } from '../support/api';
import { openApp, openScreen } from '../support/navigation';
import { goOffline, goOnline } from '../support/network';
import { readServiceCalls } from '../support/serviceCalls';
import { expect, test } from '../support/test';

test('a programme finished offline pays one reward after reconnecting', async ({
  page,
}) => {
  const session = await signInAsNewStudent(page);
  const activity = await fetchActivity(session, 'programme:nhs');
  await openScreen(page, 'Programme', { programmeId: 'nhs' });
  await pressButton(page, 'Start work');
  await expectStepNumber(page, activity, 1);

  await goOffline(page);
  await playSteps(page, activity);
  await expect(page.getByText(/Any reward will arrive/)).toBeVisible();
  await goOnline(page);

  await expect(page.getByText(/\+150 XP/)).toHaveCount(1);
  const world = await callApi<World>(session, 'GET', '/world');
  expect(world.stats.xp).toBe(150);
});

test('Next up resumes a programme at the same step after a restart', async ({
  page,
}) => {
  const session = await signInAsNewStudent(page);
  const activity = await fetchActivity(session, 'programme:sage');
  await openScreen(page, 'TaskPlayer', { activityId: activity.id });
  await playSteps(page, activity, 0, 3);

  await openApp(page);
  await pressButton(page, /The invoice bug/);

  await expectStepNumber(page, activity, 4);
});

test('a career leads to a programme whose certificate can be shared', async ({
  page,
}) => {
  const session = await signInAsNewStudent(page);
  await openScreen(page, 'CareerProfile', { careerId: 'vet' });
  await pressButton(page, 'Try this job');
  await pressButton(page, /Biscuit ate the brownies/);
  await pressButton(page, 'Start work');
  await playSteps(page, await fetchActivity(session, 'programme:pdsa'));
  await expect(page.getByText(/\+150 XP/)).toBeVisible();
  await pressButton(page, 'See your certificate');
  await pressButton(page, 'Share');

  await expect
    .poll(() => readServiceCalls(page, 'share.shareImage'))
    .toHaveLength(1);
});

test.describe('on a device in Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('the second taster day stays locked after the first', async ({
    page,
  }) => {
    const session = await signInAsNewStudent(page);
    const activity = await fetchActivity(session, 'taster:law:1');
    await openScreen(page, 'Taster', { tasterId: 'law' });
    await pressButton(page, 'Start day 1');
    await playSteps(page, activity);
    await pressButton(page, 'Done');

    await expect(
      page.getByRole('button', {
        name: 'Day 2 opens at midnight',
        exact: true,
      }),
    ).toBeDisabled();
  });
});

test('a question at a booth is kept as private', async ({ page }) => {
  await signInAsNewStudent(page);
  await openScreen(page, 'EmployerFair');
  await page.getByRole('radio', { name: 'Media' }).click();
  await pressButton(page, /Aardman/);
  await pressButton(page, 'Ask a question');
  await fillFields(page, {
    'Your question': 'Do I need to be good at drawing?',
  });
  const response = page.waitForResponse(
    result =>
      result.request().method() === 'POST' &&
      result.url().endsWith('/questions'),
  );
  await pressButton(page, 'Send');
  await response;

  await openScreen(page, 'EmployerBooth', { employerId: 'aardman' });

  await expect(
    page.getByText('Private until a moderator answers'),
  ).toBeVisible();
});

test('a logged placement is listed and pays', async ({ page }) => {
  await signInAsNewStudent(page);
  await openScreen(page, 'Placements');
  await pressButton(page, 'Log a placement');
  await fillFields(page, {
    'Where did you go?': 'Mill Lane Vets',
    'What was your role?': 'Shadowing a nurse',
    Day: '6',
    Month: '7',
    Year: '2025',
    'How many days?': '5',
  });
  await pressButton(page, 'Save');

  await expect(page.getByText(/\+80 XP/)).toBeVisible();
  await expect(
    page.getByText('Shadowing a nurse 5 days from 6 July 2025'),
  ).toBeVisible();
});
