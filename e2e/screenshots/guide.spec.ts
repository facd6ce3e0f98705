import { signInAsNewStudent } from '../support/accounts';
import { fillFields, pressButton } from '../support/accountSteps';
import { captureScreen } from '../support/captureScreen';
import { captureSection, testScreenStates } from '../support/captureStates';
import { askGuide, openGuide } from '../support/guideSteps';
import { openScreen } from '../support/navigation';
import { failRoute } from '../support/network';
import { expect, test } from '../support/test';

const QUESTIONS = {
  goal: 'I want to be a paramedic',
  comparison: 'nurse or midwife?',
  distress: 'i want to hurt myself',
};

test('guide', async ({ page }) => {
  await signInAsNewStudent(page);
  await openGuide(page);
  await captureScreen(page, 'guide-empty');
  for (const [name, question] of Object.entries(QUESTIONS)) {
    const reply = await askGuide(page, question);
    await expect(page.getByText(reply.text.slice(0, 30))).toBeInViewport();
    await captureScreen(page, `guide-${name}`);
  }
});

test('guide after a failure', async ({ page }) => {
  await signInAsNewStudent(page);
  await openGuide(page);
  await failRoute(page, '/guide/messages');
  await askGuide(page, QUESTIONS.comparison);
  await expect(page.getByText('The guide is resting')).toBeVisible();
  await captureScreen(page, 'guide-resting');
});

test('memories', async ({ page }) => {
  await signInAsNewStudent(page);
  await openScreen(page, 'GuideMemory');
  await expect(page.getByText('Nothing yet')).toBeVisible();
  await captureScreen(page, 'guide-memory-empty');
  for (const goal of ['Work with animals', 'Learn to code', 'Run a café']) {
    await fillFields(page, { 'A new goal': goal });
    await pressButton(page, 'Save goal');
    await expect(page.getByLabel('A new goal')).toBeEmpty();
  }
  await captureSection(page, '3 things about you', 'guide-memory');
});

testScreenStates([
  {
    name: 'guide',
    screen: 'Tabs',
    params: { screen: 'Guide' },
    path: '/guide/messages',
  },
  { name: 'guide-memory', screen: 'GuideMemory', path: '/guide/memories' },
]);
