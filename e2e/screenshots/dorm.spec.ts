import type { PetCare } from '../../src/api/generated/petsApi';
import { PET_SPECIES } from '../../src/config/pets';
import { signInAsDemo, signInAsNewStudent } from '../support/accounts';
import { pressButton } from '../support/accountSteps';
import { callApi } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { captureSection, testScreenStates } from '../support/captureStates';
import { openDorm, selectOption } from '../support/dormSteps';
import { openScreen } from '../support/navigation';
import { goOffline } from '../support/network';
import { test } from '../support/test';

test('furnished room', async ({ page }) => {
  await signInAsDemo(page, 'student');
  await openDorm(page);
  await page.getByText(/\d+ earned/).waitFor();
  await captureScreen(page, 'dorm-room');
  await pressButton(page, 'Floor spot 11: Guitar');
  await selectOption(page, /^Skateboard/);
  await captureScreen(page, 'dorm-shop');
  await selectOption(page, /^Palm tree/);
  await captureScreen(page, 'dorm-shop-locked');
  await selectOption(page, 'Guitar');
  await pressButton(page, /^Move$/);
  await captureSection(page, 'Your dorm', 'dorm-move');
});

test('trophies, mood board and avatar', async ({ page }) => {
  await signInAsDemo(page, 'student');
  await openScreen(page, 'TrophyCabinet');
  await captureSection(page, 'Your next badge', 'dorm-trophies');
  await captureSection(page, 'Career City', 'dorm-trophies-district');
  await pressButton(page, /^Career Expert, locked/);
  await captureSection(page, 'It also unlocks', 'dorm-trophies-badge');

  await openScreen(page, 'MoodBoard');
  await captureSection(page, 'of 30 pins', 'dorm-board');
  await pressButton(page, /^Ask about/);
  await captureSection(page, 'Edit note', 'dorm-board-note');

  await openScreen(page, 'AvatarStudio');
  await captureSection(page, 'Hairstyle', 'dorm-avatar');
  await selectOption(page, 'Skin');
  await captureScreen(page, 'dorm-avatar-skin');
  await selectOption(page, 'Headwear');
  await pressButton(page, /^Cat-ear hat/);
  await captureScreen(page, 'dorm-avatar-locked');
});

test('first visit', async ({ page }) => {
  await signInAsNewStudent(page);
  await openDorm(page);
  await captureScreen(page, 'dorm-empty');
  await pressButton(page, /^Adopt a pet/);
  await captureSection(page, 'Baby dragon', 'dorm-empty-adoption');
  await openScreen(page, 'TrophyCabinet');
  await captureSection(page, 'Your next badge', 'dorm-empty-trophies');
  await openScreen(page, 'MoodBoard');
  await captureSection(page, 'What might', 'dorm-empty-board');
});

for (const species of PET_SPECIES) {
  test(`${species} moods`, async ({ page }) => {
    const session = await signInAsNewStudent(page);
    await callApi(session, 'POST', '/pet', {
      species,
      name: 'Bartholomew the Bold',
    });
    const care = await callApi<PetCare>(session, 'GET', '/pet');
    // The server needs an unfed day to report a hungry pet.
    await page.route('**/api/pet', route =>
      route.fulfill({
        json: { ...care, pet: { ...care.pet, happiness: 40, isHungry: true } },
      }),
    );
    await openDorm(page);
    await page.getByLabel('10 coins', { exact: true }).waitFor();
    await captureScreen(page, `dorm-pet-${species}-hungry`);
    await page.unroute('**/api/pet');
    await pressButton(page, /^Feed/);
    await captureScreen(page, `dorm-pet-${species}-eating`);
  });
}

test('stored room offline', async ({ page }) => {
  await signInAsNewStudent(page);
  await openDorm(page);
  await goOffline(page);
  await captureSection(page, "You're offline", 'dorm-room-stored');
});

testScreenStates([
  { name: 'dorm', screen: 'Tabs', params: { screen: 'Dorm' }, path: '/dorm' },
  { name: 'dorm-adoption', screen: 'PetAdoption', path: '/pet' },
  { name: 'dorm-trophies', screen: 'TrophyCabinet', path: '/trophies' },
  { name: 'dorm-board', screen: 'MoodBoard', path: '/pins' },
  { name: 'dorm-avatar', screen: 'AvatarStudio', path: '/avatar-studio' },
]);
