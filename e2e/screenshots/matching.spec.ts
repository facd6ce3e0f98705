import { signInAsDemo, signInAsNewStudent } from '../support/accounts';
import { pressButton } from '../support/accountSteps';
import { captureScreen } from '../support/captureScreen';
import { testScreenStates, captureSection } from '../support/captureStates';
import { answerCards, dragCard, fetchCards } from '../support/discoverySteps';
import { openScreen } from '../support/navigation';
import { goOffline, goOnline } from '../support/network';
import { expect, test } from '../support/test';

test('interest quiz', async ({ page }) => {
  const cards = await fetchCards(await signInAsNewStudent(page));
  await openScreen(page, 'CareerMatching');
  await captureSection(page, 'What would you enjoy?', 'matching-introduction');
  await pressButton(page, 'Start swiping');
  await captureSection(page, cards[0].text, 'matching-card');
  await answerCards(page, cards.slice(0, 2), []);
  await dragCard(page, 140);
  await captureScreen(page, 'matching-card-swiped');
  await page.mouse.up();
  await goOffline(page);
  await answerCards(page, cards.slice(3), [
    'social',
    'realistic',
    'investigative',
    'artistic',
    'enterprising',
    'conventional',
  ]);
  await captureSection(page, 'Your answers are saved', 'matching-queued');
  await goOnline(page);
  await expect(page.getByText('Your interests right now')).toBeVisible();
  await pressButton(page, 'Take it again');
  await answerCards(page, cards, []);
  await captureSection(page, 'Too close to call', 'matching-results-level');
});

test('career matches', async ({ page }) => {
  await signInAsDemo(page, 'student');
  await openScreen(page, 'CareerMatching');
  await captureSection(page, 'Your interests right now', 'matching-results');
  await captureSection(page, 'Two surprises', 'matching-results-surprises');
});

testScreenStates([
  { name: 'matching', screen: 'CareerMatching', path: '/career-matches' },
  { name: 'matching-quiz', screen: 'InterestQuiz', path: '/interest-quiz' },
]);
