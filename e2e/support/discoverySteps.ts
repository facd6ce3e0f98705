import type { Page } from '@playwright/test';
import type {
  Interest,
  InterestQuiz,
} from '../../src/api/generated/matchingApi';
import type { Session } from './accounts';
import { pressButton } from './accountSteps';
import { callApi } from './api';
import { expect } from './test';

export async function fetchCards(session: Session) {
  return (await callApi<InterestQuiz>(session, 'GET', '/interest-quiz')).cards;
}

/** Taps "Yes!" for each of `cards` that has one of `likedInterests`, and "Not me" for the others. */
export async function answerCards(
  page: Page,
  cards: InterestQuiz['cards'],
  likedInterests: Interest[],
) {
  for (const card of cards) {
    await expect(page.getByRole('heading', { name: card.text })).toBeVisible();
    await pressButton(
      page,
      likedInterests.includes(card.interest) ? 'Yes!' : 'Not me',
    );
  }
}

/** Drags the top card sideways by `distance` points and leaves the mouse button down. */
export async function dragCard(page: Page, distance: number) {
  const { width, height } = page.viewportSize()!;
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.down();
  await page.mouse.move(width / 2 + distance, height / 2, { steps: 10 });
}

async function chooseOption(page: Page, name: string) {
  await page.getByLabel(name, { exact: true }).click();
}

/** Answers every Life Design question, and calls `onAnswered` before leaving each. */
export async function answerLifeDesign(
  page: Page,
  onAnswered: (questionNumber: number) => Promise<void> = async () => {},
) {
  const steps = [
    () => chooseOption(page, 'Kindness'),
    () => chooseOption(page, 'Music'),
    () => chooseOption(page, 'By the sea'),
    () => chooseOption(page, 'Outdoors'),
    () => chooseOption(page, 'Helping someone'),
    () => chooseOption(page, 'With friends'),
    () => page.getByRole('textbox').fill('i learned to sail'),
    () => chooseOption(page, 'Having no idea yet'),
    () => chooseOption(page, 'Join a club'),
    () => chooseOption(page, 'This week'),
  ];
  for (const [index, answerQuestion] of steps.entries()) {
    await answerQuestion();
    await onAnswered(index + 1);
    await pressButton(page, /^(Next|Send to my future self)$/);
  }
}
