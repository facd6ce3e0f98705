import type { Page } from '@playwright/test';
import { subDays } from 'date-fns/subDays';
import { signInAsNewStudent } from '../support/accounts';
import { pressButton } from '../support/accountSteps';
import { callApi } from '../support/api';
import { openScreen } from '../support/navigation';
import { expect, test } from '../support/test';

const CAREER_IDS = ['nurse', 'chef', 'pilot', 'vet'];

/** Gives a new student a four-day streak whose last day was `dayCount` days ago. */
async function signInWithStreak(page: Page, dayCount: number) {
  const session = await signInAsNewStudent(page);
  for (const [index, careerId] of CAREER_IDS.entries()) {
    const occurredAt = subDays(new Date(), dayCount + 3 - index);
    await callApi(
      session,
      'POST',
      `/careers/${careerId}/exploration`,
      undefined,
      occurredAt,
    );
  }
}

async function exploreCareer(page: Page) {
  await openScreen(page, 'CareerProfile', { careerId: 'paramedic' });
  await expect(page.getByText(/\+\d+ XP/)).toBeVisible();
  await pressButton(page, 'Back');
}

test('activity today takes a streak of 4 that was active yesterday to 5', async ({
  page,
}) => {
  await signInWithStreak(page, 1);

  await exploreCareer(page);

  await expect(page.getByRole('img', { name: '5 day streak' })).toBeVisible();
});

test('activity after two idle days restarts the streak at 1', async ({
  page,
}) => {
  await signInWithStreak(page, 3);

  await exploreCareer(page);

  await expect(page.getByRole('img', { name: '1 day streak' })).toBeVisible();
});
