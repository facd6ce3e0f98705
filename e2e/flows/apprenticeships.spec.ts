import { signInAsNewStudent } from '../support/accounts';
import { fillFields, pressButton } from '../support/accountSteps';
import { callApi } from '../support/api';
import { openScreen } from '../support/navigation';
import { expect, test } from '../support/test';

test('a student finds an apprenticeship and tracks an application for it', async ({
  page,
}) => {
  const session = await signInAsNewStudent(page);
  await openScreen(page, 'ApprenticeshipBrowser');
  await page.getByRole('searchbox').fill('zookeper');
  await pressButton(page, /Keeper and aquarist/);
  await expect(page.getByRole('button', { name: /^Zookeeper/ })).toBeVisible();

  await pressButton(page, 'Track an application');
  await fillFields(page, { Employer: 'Harbourside Aquarium' });
  await pressButton(page, 'Save');
  await pressButton(page, /Harbourside Aquarium/);
  await page.getByRole('radio', { name: 'Interview' }).click();
  await pressButton(page, 'Save');

  await expect(
    page.getByRole('button', { name: /Harbourside Aquarium.*Interview/ }),
  ).toBeVisible();
  await expect
    .poll(() => callApi(session, 'GET', '/apprenticeship-applications'))
    .toMatchObject({ items: [{ reference: 'ST0789', stage: 'interview' }] });
});
