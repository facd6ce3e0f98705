import { randomUUID } from 'node:crypto';
import { signInAsNewStudent } from '../support/accounts';
import { pressButton } from '../support/accountSteps';
import { callApi } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { captureSection, testScreenStates } from '../support/captureStates';
import { answerLifeDesign } from '../support/discoverySteps';
import { openScreen } from '../support/navigation';
import { goOffline, goOnline } from '../support/network';
import { test } from '../support/test';

const CAPTURED_QUESTION_NUMBERS = [1, 3, 7, 9, 10];

test('Life Design', async ({ page }) => {
  const session = await signInAsNewStudent(page);
  await callApi(session, 'PUT', `/pins/${randomUUID()}`, {
    kind: 'career',
    refId: 'marine-biologist',
  });
  await openScreen(page, 'LifeDesign');
  await captureSection(page, 'A letter from future you', 'life-design-home');
  await pressButton(page, 'Picture my future');
  await answerLifeDesign(page, async number => {
    if (CAPTURED_QUESTION_NUMBERS.includes(number)) {
      await captureScreen(page, `life-design-question-${number}`);
    }
    if (number === 9) {
      await goOffline(page);
    }
  });
  await captureSection(page, 'Your letter is on its way', 'life-design-queued');
  await goOnline(page);
  await captureSection(page, "You've got post", 'life-design-sealed');
  await pressButton(page, 'Open the letter');
  await captureSection(page, 'Dear younger me', 'life-design-letter');
  await captureSection(page, 'See you soon', 'life-design-letter-end');
  await openScreen(page, 'LifeDesign');
  await captureSection(page, 'Your letters', 'life-design-letters');
});

testScreenStates([
  { name: 'life-design', screen: 'LifeDesign', path: '/letters' },
  {
    name: 'life-design-questions',
    screen: 'LifeDesignQuestions',
    path: '/life-design/questions',
  },
  {
    name: 'life-design-letter',
    screen: 'Letter',
    params: { letterId: randomUUID() },
    path: '/letters',
  },
]);
