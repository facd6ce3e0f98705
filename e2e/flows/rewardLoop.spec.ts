import type { Page } from '@playwright/test';
import type { World } from '../../src/api/generated/worldApi';
import { getHouse } from '../../src/config/houses';
import { type Session, signInAsNewStudent } from '../support/accounts';
import { pressButton } from '../support/accountSteps';
import { fetchActivity, playSteps } from '../support/activitySteps';
import { callApi } from '../support/api';
import { buyCactus, openDorm } from '../support/dormSteps';
import { openScreen } from '../support/navigation';
import { expect, test } from '../support/test';

async function completeProgramme(session: Session, programmeId: string) {
  const { id, steps } = await fetchActivity(
    session,
    `programme:${programmeId}`,
  );
  const answers = steps.map(step => ({
    selection: 'solution' in step ? step.solution : [],
    text: step.type === 'write' ? step.modelAnswer : '',
  }));
  await callApi(session, 'POST', `/activities/${id}/completion`, { answers });
}

async function readHouseXp(page: Page, houseId: number) {
  const name = new RegExp(`${getHouse(houseId).key} house, [\\d,]+ XP`, 'i');
  const label = await page
    .getByRole('img', { name })
    .getAttribute('aria-label');
  return Number(label?.match(/([\d,]+) XP/)?.[1].replaceAll(',', ''));
}

async function fetchXp(session: Session) {
  return (await callApi<World>(session, 'GET', '/world')).stats.xp;
}

test('an activity leads to a quest, a purchase, a grown plant and a live house total', async ({
  page,
  openSecondDevice,
}) => {
  test.slow();
  const player = await signInAsNewStudent(page);
  const houseId = Number(player.user.houseId);
  // Each programme here pays 75 Empathy XP, so the third one passes the 200 XP of level 2.
  await completeProgramme(player, 'anchor');
  await completeProgramme(player, 'pdsa');
  const initialXp = await fetchXp(player);
  await openScreen(page, 'SkillsGarden');
  await expect(
    page.getByRole('button', { name: 'Empathy, level 1' }),
  ).toBeVisible();

  const observerPage = await openSecondDevice();
  await signInAsNewStudent(observerPage);
  await openScreen(observerPage, 'Tabs', { screen: 'House' });
  const initialHouseXp = await readHouseXp(observerPage, houseId);

  await test.step('finish a programme', async () => {
    const activity = await fetchActivity(player, 'programme:nhs');
    await openScreen(page, 'TaskPlayer', { activityId: activity.id });
    await playSteps(page, activity);
    await expect(page.getByText(/\+150 XP/)).toBeVisible();
  });

  await test.step('claim the quest', async () => {
    await openScreen(page, 'Tabs', {
      screen: 'Quests',
      params: { scope: 'challenge' },
    });
    await pressButton(page, 'Claim the reward for Try three jobs');
    await expect.poll(() => fetchXp(player)).toBe(initialXp + 300);
  });

  await test.step('buy a decoration', async () => {
    await openDorm(page);
    await buyCactus(page);
    await expect.poll(() => fetchXp(player)).toBe(initialXp + 305);
  });

  await test.step('see the grown plant', async () => {
    await openScreen(page, 'SkillsGarden');
    await expect(
      page.getByRole('button', { name: 'Empathy, level 2' }),
    ).toBeVisible();
  });

  // Concurrent tests can add XP to the same house.
  await expect
    .poll(() => readHouseXp(observerPage, houseId))
    .toBeGreaterThanOrEqual(initialHouseXp + 305);
});
