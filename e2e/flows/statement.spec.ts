import { signInAsNewStudent } from '../support/accounts';
import { pressButton } from '../support/accountSteps';
import { callApi } from '../support/api';
import { getAnswerField, saveStatement } from '../support/courseSteps';
import { openScreen } from '../support/navigation';
import { goOffline, goOnline } from '../support/network';
import { expect, test } from '../support/test';

const ERROR_COLOR = 'rgb(255, 138, 138)';

test('acceptance 5: at 4,000 characters typing stops and the counter is red', async ({
  page,
}) => {
  const session = await signInAsNewStudent(page);
  await saveStatement(session, { studies: 'a'.repeat(3998) });
  await openScreen(page, 'StatementStudio');

  await getAnswerField(page).pressSequentially('Hello');

  await expect(getAnswerField(page)).toHaveValue('He');
  await expect(page.getByText('4,000 / 4,000')).toHaveCSS('color', ERROR_COLOR);
});

test('text typed offline survives a restart and then syncs', async ({
  page,
}) => {
  const session = await signInAsNewStudent(page);
  await openScreen(page, 'StatementStudio');
  await expect(getAnswerField(page)).toBeVisible();
  await goOffline(page);
  await getAnswerField(page).fill('Written on the bus');
  await expect(
    page.getByText('Saved on this device', { exact: true }),
  ).toBeVisible();

  await openScreen(page, 'StatementStudio');
  await expect(getAnswerField(page)).toHaveValue('Written on the bus');
  await goOnline(page);

  await expect
    .poll(() => callApi(session, 'GET', '/statement'))
    .toMatchObject({ content: { motivation: 'Written on the bus' } });
});

test('an offline edit of an old revision offers both texts', async ({
  page,
}) => {
  const session = await signInAsNewStudent(page);
  await openScreen(page, 'StatementStudio');
  await expect(getAnswerField(page)).toBeVisible();
  await goOffline(page);
  await getAnswerField(page).fill('From the phone');
  await saveStatement(session, { motivation: 'From the tablet' });

  await goOnline(page);

  await expect(page.getByRole('dialog')).toContainText('From the phone');
  await expect(page.getByRole('dialog')).toContainText('From the tablet');
  await pressButton(page, "Keep this device's version");
  await expect
    .poll(() => callApi(session, 'GET', '/statement'))
    .toMatchObject({ content: { motivation: 'From the phone' } });
});

test('a rubric item ticked straight after writing is paid', async ({
  page,
}) => {
  await signInAsNewStudent(page);
  await openScreen(page, 'StatementStudio');
  await getAnswerField(page).fill('A real moment. '.repeat(10));

  await page.getByRole('tab', { name: 'Checklist' }).click();
  await page.getByRole('checkbox', { name: /^I open with/ }).click();

  await expect(page.getByText('+20 XP')).toBeVisible();
});
