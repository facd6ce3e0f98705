import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { Business, PastBusiness } from '../../src/games/business/types';
import { pressButton } from './accountSteps';
import { type Session, signInAsNewStudent } from './accounts';
import { callApi } from './api';
import { openScreen } from './navigation';
import { expect } from './test';

export function truncateBusiness(
  business: Business,
  monthCount: number,
): Business {
  const months = business.months.slice(0, monthCount);
  return {
    ...business,
    months,
    rounds: business.rounds.slice(0, monthCount > 12 ? 2 : 1),
    cash: months[monthCount - 1].closingCash,
  };
}

/** Opens the business screen as a new student who owns `business`. */
export async function openSavedBusiness(
  page: Page,
  business: Business,
  past: PastBusiness[] = [],
): Promise<Session> {
  const session = await signInAsNewStudent(page);
  await callApi(session, 'PUT', '/business', {
    baseRevision: 0,
    content: { current: { ...business, id: randomUUID() }, past },
  });
  await openScreen(page, 'Business');
  await expect(page.getByText(business.name).first()).toBeVisible();
  return session;
}

export function chooseOption(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name }).click();
}

export async function chooseProfitSlides(page: Page) {
  for (const slide of [
    /more than twice|every pound goes/,
    /We keep about|Our result/,
    /in bulk/,
  ]) {
    await chooseOption(page, slide);
    await pressButton(page, 'Next');
  }
}

export async function admitNotKnowing(page: Page, questionCount: number) {
  for (let index = 0; index < questionCount; index += 1) {
    await chooseOption(page, /I don't know/);
    await pressButton(page, /^(Next|Hear their decisions)$/);
  }
}

/** Plays `month` with the settings on screen, declining its event if it has one. */
export async function playMonth(page: Page, month: number) {
  await pressButton(page, `Plan month ${month}`);
  await expect(page.getByText('You can serve', { exact: true })).toBeVisible();
  if (await page.getByText('Needs your decision').isVisible()) {
    await page.getByRole('radio').last().click();
  }
  await pressButton(page, /^Open for/);
  await expect(page.getByText(`Month ${month} results`)).toBeVisible();
}
