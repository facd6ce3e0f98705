import { signInAsDemo, signInAsNewStudent } from '../support/accounts';
import { pressButton } from '../support/accountSteps';
import { captureScreen } from '../support/captureScreen';
import { testScreenStates } from '../support/captureStates';
import { getAnswerField, saveStatement } from '../support/courseSteps';
import { openScreen } from '../support/navigation';
import { goOffline, goOnline } from '../support/network';
import { expect, test } from '../support/test';

test('Statement Studio', async ({ page }) => {
  await signInAsDemo(page, 'student');
  await openScreen(page, 'StatementStudio');
  await expect(getAnswerField(page)).toBeVisible();
  await captureScreen(page, 'statement-write');
  await pressButton(page, /^Guide$/);
  await captureScreen(page, 'statement-guide');
  await pressButton(page, 'Close');
  for (const name of ['Checklist', 'Challenge', 'Examples']) {
    await page.getByRole('tab', { name }).click();
    await captureScreen(page, `statement-${name.toLowerCase()}`);
  }
  await pressButton(page, /Adult Nursing/);
  await captureScreen(page, 'statement-example');
});

test('a statement at the limit', async ({ page }) => {
  const session = await signInAsNewStudent(page);
  await saveStatement(session, { motivation: 'I like bridges. '.repeat(250) });
  await openScreen(page, 'StatementStudio');
  await getAnswerField(page).press('a');
  await captureScreen(page, 'statement-limit');
});

test('a statement changed on two devices', async ({ page }) => {
  const session = await signInAsNewStudent(page);
  await openScreen(page, 'StatementStudio');
  await expect(getAnswerField(page)).toBeVisible();
  await captureScreen(page, 'statement-empty');
  await goOffline(page);
  await getAnswerField(page).fill('It started with a broken bike.');
  await captureScreen(page, 'statement-offline');
  await saveStatement(session, { motivation: 'It started with a bridge.' });
  await goOnline(page);
  await expect(page.getByText('Two versions')).toBeVisible();
  await captureScreen(page, 'statement-conflict');
});

testScreenStates([
  { name: 'statement-studio', screen: 'StatementStudio', path: '/statement' },
  {
    name: 'statement-example',
    screen: 'StatementExample',
    params: { exampleId: 'nursing' },
    path: '/statement',
  },
]);
