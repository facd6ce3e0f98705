import type { Page } from '@playwright/test';
import { pressButton } from './accountSteps';

export const TEAMWORK_ANSWER =
  'Last term our group had to build a robot. We split up the parts and we worked on it together after lessons, and everyone tried really hard to get it finished for the competition. In the end we came second out of 12 teams.';
const PRESENTATION_REPLY =
  'I suggest bike racks, because 46 people asked for somewhere safe to leave a bike at school.';

export async function rateAndSubmitAnswer(page: Page) {
  await pressButton(page, 'Finish my answer');
  await page.getByRole('radio', { name: 'OK' }).click();
  await pressButton(page, 'Get my feedback');
}

export async function fileMessage(page: Page) {
  await page.getByRole('button', { name: /New$/ }).first().click();
  await page.getByRole('radio', { name: 'Right now' }).click();
  await page.getByRole('radio').last().click();
  await pressButton(page, 'File it');
}

export async function fileMessages(page: Page, messageCount: number) {
  for (let index = 0; index < messageCount; index += 1) {
    await fileMessage(page);
  }
}

export async function takeTurn(page: Page) {
  await page.getByRole('radio').nth(1).click();
  await pressButton(page, 'Say it');
}

/** Plays from a turn that has been spoken to the end of the discussion. */
export async function takeFurtherTurns(page: Page, turnCount: number) {
  for (let index = 0; index < turnCount; index += 1) {
    await pressButton(page, 'Keep talking');
    await takeTurn(page);
  }
}

export async function chooseSlides(page: Page) {
  await page.getByRole('radio').nth(1).click();
  await pressButton(page, 'Next slide');
  await page.getByRole('radio').nth(0).click();
  await pressButton(page, 'Next slide');
  await page.getByRole('radio').nth(1).click();
}

export async function presentSlides(page: Page) {
  await pressButton(page, 'Next slide');
  await pressButton(page, 'Next slide');
  await pressButton(page, 'Take a question');
  await page.getByLabel('Your reply').fill(PRESENTATION_REPLY);
}
