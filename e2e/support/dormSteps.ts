import type { Page } from '@playwright/test';
import type { Session } from './accounts';
import { fillFields, pressButton } from './accountSteps';
import { callApi } from './api';
import { openScreen } from './navigation';
import { expect } from './test';

export async function openDorm(page: Page) {
  await openScreen(page, 'Tabs', { screen: 'Dorm' });
  await expect(
    page.getByRole('button', { name: /^Wall spot 1/ }),
  ).toBeVisible();
}

export function selectOption(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** Explores `count` careers through the API. Each pays 5 coins. */
export async function exploreCareers(session: Session, count: number) {
  const { items } = await callApi<{ items: { id: string }[] }>(
    session,
    'GET',
    `/careers?limit=${count}`,
  );
  for (const { id } of items) {
    await callApi(session, 'POST', `/careers/${id}/exploration`);
  }
}

export async function adoptPet(page: Page, species: string, name: string) {
  await pressButton(page, /^Adopt a pet/);
  await selectOption(page, species);
  await fillFields(page, { "Pet's name": name });
  await pressButton(page, /^Adopt this/);
}

export async function buyCactus(page: Page) {
  await pressButton(page, 'Shelf spot 6: empty');
  await selectOption(page, 'Cactus, 10 coins');
  await pressButton(page, 'Buy Cactus for 10 coins');
  await expect(
    page.getByRole('button', { name: 'Shelf spot 6: Cactus' }),
  ).toBeVisible();
}
