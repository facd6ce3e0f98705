import { signInAsDemo, signInAsNewStudent } from '../support/accounts';
import { pressButton } from '../support/accountSteps';
import { captureScreen } from '../support/captureScreen';
import { askGuide, openGuide } from '../support/guideSteps';
import { openScreen } from '../support/navigation';
import { goOffline } from '../support/network';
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
  await pressButton(page, 'What Glim remembers');
  await expect(page.getByText(/Goal, saved/)).toBeVisible();
  await captureScreen(page, 'guide-memory');
  await pressButton(page, 'Back');
  await goOffline(page);
  await captureScreen(page, 'guide-offline');
});

test('CV Workshop', async ({ page }) => {
  await signInAsDemo(page, 'student');
  await openScreen(page, 'CvWorkshop');
  await expect(page.getByText('Sections')).toBeVisible();
  await captureScreen(page, 'cv-empty');
  await pressButton(page, 'Fill from grades and passport');
  await pressButton(page, /^Profile/);
  await page
    .getByLabel('About you')
    .fill(
      'im in year 12 and i really enjoy biology. im a hard working team player',
    );
  await captureScreen(page, 'cv-section');
  await pressButton(page, 'Ask Glim to improve it');
  await expect(page.getByText('Suggested wording')).toBeVisible();
  await captureScreen(page, 'cv-suggestion');
  await pressButton(page, 'Use this');
  await pressButton(page, 'Back');
  await pressButton(page, /^Experience/);
  await captureScreen(page, 'cv-entries');
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Preview' }).click();
  await captureScreen(page, 'cv-classic');
  await page.getByRole('radio', { name: 'Modern' }).click();
  await captureScreen(page, 'cv-modern');
});
