import { signInAsNewStudent } from '../support/accounts';
import { pressButton } from '../support/accountSteps';
import { answerCards, dragCard, fetchCards } from '../support/discoverySteps';
import { openScreen } from '../support/navigation';
import { goOffline, goOnline } from '../support/network';
import { expect, test } from '../support/test';

test('a quiz taken offline gives explained matches after reconnecting', async ({
  page,
}) => {
  const cards = await fetchCards(await signInAsNewStudent(page));
  await openScreen(page, 'CareerMatching');
  await pressButton(page, 'Start swiping');
  await answerCards(page, cards.slice(0, 1), ['social']);

  await goOffline(page);
  await answerCards(page, cards.slice(1), ['social']);
  await expect(page.getByText('Your answers are saved')).toBeVisible();
  await goOnline(page);

  await expect(page.getByRole('heading', { name: 'Helper' })).toBeVisible();
  await expect(
    page.getByRole('button', { name: /You like helping people/ }),
  ).toHaveCount(10);
});

test('a long swipe answers a card', async ({ page }) => {
  const cards = await fetchCards(await signInAsNewStudent(page));
  await openScreen(page, 'InterestQuiz');
  await expect(
    page.getByRole('heading', { name: cards[0].text }),
  ).toBeVisible();

  await dragCard(page, 150);
  await page.mouse.up();

  await expect(
    page.getByRole('heading', { name: cards[1].text }),
  ).toBeVisible();
});
