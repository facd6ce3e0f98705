import { signInAsDemo, signInAsNewStudent } from '../support/accounts';
import { fillFields, pressButton } from '../support/accountSteps';
import { captureScreen } from '../support/captureScreen';
import { captureSection, testScreenStates } from '../support/captureStates';
import { openScreen } from '../support/navigation';
import { failRoute, goOffline } from '../support/network';
import { test } from '../support/test';

test('an empty CV', async ({ page }) => {
  await signInAsNewStudent(page);
  await openScreen(page, 'CvWorkshop');
  await captureSection(page, 'You, in three sentences', 'cv-empty');
  await page.getByRole('tab', { name: 'Preview' }).click();
  await captureScreen(page, 'cv-preview-empty');
  await page.getByRole('tab', { name: 'Build' }).click();
  await pressButton(page, /^Experience/);
  await captureScreen(page, 'cv-entries-empty');
});

test('a filled CV', async ({ page }) => {
  await signInAsDemo(page, 'student');
  await openScreen(page, 'CvWorkshop');
  await pressButton(page, 'Fill from grades and passport');
  await pressButton(page, 'Edit name and contact details');
  await fillFields(page, {
    'Your name': 'Siân Price',
    'Email or phone': 'sian@example.com',
  });
  await captureScreen(page, 'cv-details');
  await pressButton(page, 'Done');
  await captureScreen(page, 'cv-filled');
  await pressButton(page, /^Education/);
  await captureScreen(page, 'cv-entries');
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Preview' }).click();
  await captureScreen(page, 'cv-classic');
  await page.getByRole('radio', { name: 'Modern' }).click();
  await captureScreen(page, 'cv-modern');
});

test('suggestions', async ({ page }) => {
  await signInAsNewStudent(page);
  await openScreen(page, 'CvSection', { kind: 'profile' });
  await fillFields(page, {
    'About you': 'im in year 12 and i really enjoy biology. im a team player',
  });
  await captureScreen(page, 'cv-section');
  await pressButton(page, 'Ask Glim to improve it');
  await captureSection(page, 'Suggested wording', 'cv-suggestion');
  await pressButton(page, 'Use this');
  await failRoute(page, '/cv/suggest');
  await pressButton(page, 'Ask Glim to improve it');
  await captureSection(page, 'The guide is resting', 'cv-suggestion-error');
  await goOffline(page);
  await captureSection(page, 'need a connection', 'cv-suggestion-offline');
});

testScreenStates([
  { name: 'cv-workshop', screen: 'CvWorkshop', path: '/cv' },
  {
    name: 'cv-section',
    screen: 'CvSection',
    params: { kind: 'profile' },
    path: '/cv',
  },
]);
