import type { World } from '../../src/api/generated/worldApi';
import { signInAsNewStudent } from '../support/accounts';
import { fillFields, pressButton } from '../support/accountSteps';
import { fetchActivity, playSteps } from '../support/activitySteps';
import { callApi } from '../support/api';
import {
  adoptPet,
  buyCactus,
  exploreCareers,
  openDorm,
  selectOption,
} from '../support/dormSteps';
import { openScreen } from '../support/navigation';
import { goOffline, goOnline } from '../support/network';
import { readServiceCalls } from '../support/serviceCalls';
import { expect, test } from '../support/test';

test('a finished programme puts a certificate in the cabinet and a stamp in the passport', async ({
  page,
}) => {
  const session = await signInAsNewStudent(page);
  const activity = await fetchActivity(session, 'programme:nhs');
  await openScreen(page, 'TaskPlayer', { activityId: activity.id });
  await playSteps(page, activity);
  await expect(page.getByText(/\+150 XP/)).toBeVisible();

  await openDorm(page);
  await pressButton(page, /^Trophies/);
  await expect(
    page.getByRole('button', { name: `Certificate: ${activity.title}` }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'First Day, earned' }),
  ).toBeVisible();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await pressButton(page, /^Passport 1 stamp/);
  await expect(
    page.getByText(activity.title).filter({ visible: true }),
  ).toBeVisible();
});

test('a first visit pays for a pet meal and a decoration', async ({ page }) => {
  await exploreCareers(await signInAsNewStudent(page), 1);
  await openDorm(page);

  await adoptPet(page, 'Axolotl', 'Noodle');
  await expect(page.getByLabel('15 coins', { exact: true })).toBeVisible();
  await pressButton(page, 'Feed Noodle for 5 coins');
  await expect(page.getByText('Fed today')).toBeVisible();
  await buyCactus(page);

  await expect(page.getByLabel('0 coins', { exact: true })).toBeVisible();
});

test('a purchase and a move made offline survive a restart and are charged once', async ({
  page,
}) => {
  const session = await signInAsNewStudent(page);
  await exploreCareers(session, 3);
  await openDorm(page);
  await expect(page.getByLabel('15 coins', { exact: true })).toBeVisible();

  await goOffline(page);
  await buyCactus(page);
  await pressButton(page, 'Shelf spot 6: Cactus');
  await pressButton(page, /^Move$/);
  await pressButton(page, 'Shelf spot 8: empty');
  await openDorm(page);
  await expect(
    page.getByRole('button', { name: 'Shelf spot 8: Cactus' }),
  ).toBeVisible();
  await goOnline(page);

  await expect(page.getByText('+5 XP')).toBeVisible();
  expect((await callApi<World>(session, 'GET', '/world')).stats.coins).toBe(5);
});

test('a note stays on the mood board after a restart', async ({ page }) => {
  await signInAsNewStudent(page);
  await openScreen(page, 'MoodBoard');

  await pressButton(page, 'Add a note');
  await fillFields(page, { 'Your note': 'Visit a vet' });
  await pressButton(page, 'Pin it');
  await expect(page.getByText('1 of 30 pins')).toBeVisible();
  await openScreen(page, 'MoodBoard');

  await expect(page.getByRole('button', { name: 'Visit a vet' })).toBeVisible();
});

test('an unlocked hat can be worn', async ({ page }) => {
  const session = await signInAsNewStudent(page);
  await exploreCareers(session, 10);
  await openDorm(page);

  await pressButton(page, /^Avatar 1 new item/);
  await selectOption(page, 'Headwear');
  await selectOption(page, /^Explorer hat/);
  await pressButton(page, 'Save my look');

  await expect
    .poll(
      async () => (await callApi<World>(session, 'GET', '/world')).avatar.top,
    )
    .toBe('hat');
});

test('the switch in Settings schedules the pet reminder', async ({ page }) => {
  const session = await signInAsNewStudent(page);
  await callApi(session, 'POST', '/pet', { species: 'puppy', name: 'Biscuit' });
  await openDorm(page);
  await expect(page.getByText('Biscuit is happy')).toBeVisible();

  await pressButton(page, 'Settings');
  await page.getByRole('switch', { name: /Pet reminder/ }).click();

  await expect
    .poll(() => readServiceCalls(page, 'push.schedule'))
    .toContainEqual(
      expect.objectContaining({
        title: 'Biscuit says hello',
        repeatsDaily: true,
      }),
    );
});

test.describe('celebrations', () => {
  test.use({ dismissesCelebrations: false });

  test('a badge and its unlocks are shown one at a time', async ({ page }) => {
    await exploreCareers(await signInAsNewStudent(page), 9);
    await openScreen(page, 'CareerProfile', { careerId: 'software-developer' });
    await expect(page.getByText(/\+15 XP/)).toBeVisible();

    // The profile holds celebrations back while it is open.
    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await expect(
      page.getByRole('dialog', { name: 'New badge: Job Spotter' }),
    ).toBeVisible();
    await pressButton(page, 'Nice!');

    await expect(
      page.getByRole('dialog', { name: '2 things unlocked!' }),
    ).toContainText('Telescope');
  });
});
