import { signInAsNewStudent } from '../support/accounts';
import { pressButton } from '../support/accountSteps';
import { askGuide, openGuide } from '../support/guideSteps';
import { goOffline } from '../support/network';
import { expect, test } from '../support/test';

test.beforeEach(async ({ page }) => {
  await signInAsNewStudent(page);
  await openGuide(page);
});

test('in airplane mode the guide shows the connection message', async ({
  page,
}) => {
  await goOffline(page);

  await expect(
    page.getByText(/Glim can only chat when you're online/),
  ).toBeVisible();
});

test('after a memory item is deleted the next reply does not reference it', async ({
  page,
}) => {
  await askGuide(page, 'I want to be a zookeeper');
  await pressButton(page, 'Saved as a goal');
  await pressButton(page, 'Forget: I want to be a zookeeper');
  await expect(page.getByText('Nothing yet')).toBeVisible();
  await pressButton(page, 'Back');

  const reply = await askGuide(page, 'What should I do next?');

  expect(JSON.stringify(reply)).not.toMatch(/zookeeper/i);
  await expect(page.getByText(reply.text)).toBeVisible();
});

test('a failure says that the guide is resting and keeps the typed text', async ({
  page,
}) => {
  await page.route('**/api/guide/messages', route =>
    route.request().method() === 'POST'
      ? route.fulfill({ status: 503, json: {} })
      : route.fallback(),
  );

  await askGuide(page, 'What do vets earn?');

  await expect(
    page.getByText('The guide is resting, try again soon'),
  ).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveValue('What do vets earn?');
});
