import {
  createTradingBusiness,
  playSensibly,
} from '../../__tests__/games/business/strategies';
import { pressButton } from '../support/accountSteps';
import { signIn, signInAsNewStudent } from '../support/accounts';
import { callApi } from '../support/api';
import {
  admitNotKnowing,
  chooseOption,
  chooseProfitSlides,
  openSavedBusiness,
  playMonth,
  truncateBusiness,
} from '../support/businessSteps';
import { openScreen } from '../support/navigation';
import { goOffline, goOnline } from '../support/network';
import { expect, test } from '../support/test';

const completedBusiness = playSensibly(3);

test('a founder goes from an idea to a funded first month', async ({
  page,
}) => {
  await signInAsNewStudent(page);
  await openScreen(page, 'Business');
  await pressButton(page, 'Start a business');
  await chooseOption(page, 'Plant kits');
  await page.getByLabel('Name your business').fill("Siân's Shoots");
  await pressButton(page, 'Start this business');
  await page.getByRole('tab', { name: 'Tagline' }).click();
  await chooseOption(page, 'Kind to the planet');
  await pressButton(page, 'Test it on customers');
  await pressButton(page, 'Launch this brand');
  await pressButton(page, 'Pitch to investors');
  await chooseProfitSlides(page);
  await pressButton(page, 'Make the pitch');
  await admitNotKnowing(page, 3);
  await pressButton(page, "Look at Amara's deal");
  await pressButton(page, 'Shake on it');
  await pressButton(page, 'Open for January');

  await expect(page.getByText('Cash at the start').locator('..')).toContainText(
    '£5,000',
  );
});

test('a business trades through the second round to its valuation', async ({
  page,
}) => {
  await openSavedBusiness(page, truncateBusiness(completedBusiness, 11));
  await playMonth(page, 12);
  await pressButton(page, 'Pitch to investors');
  await chooseProfitSlides(page);
  await pressButton(page, 'Make the pitch');
  await admitNotKnowing(page, 3);
  await pressButton(page, 'Carry on without a deal');
  await openScreen(page, 'Business');
  for (let month = 13; month <= 24; month += 1) {
    await playMonth(page, month);
  }
  await pressButton(page, 'See how it ended');

  await expect(
    page.getByText('Two years on, your share is worth'),
  ).toBeVisible();
});

test('a business that runs out of cash can be started again', async ({
  page,
}) => {
  await openSavedBusiness(page, createTradingBusiness(3));
  await pressButton(page, 'Plan month 1');
  await page
    .getByRole('button', { name: 'Increase Helpers' })
    .click({ delay: 1200 });
  await pressButton(page, 'Open for January');
  await pressButton(page, 'See how it ended');
  await pressButton(page, 'Start again');
  await pressButton(page, 'Start this business');
  await pressButton(page, 'Back');

  await expect(page.getByText('Ran out of cash after 1 month')).toBeVisible();
});

test('months played offline survive a restart and reach the server', async ({
  page,
}) => {
  const session = await openSavedBusiness(page, createTradingBusiness(3));
  await goOffline(page);
  await playMonth(page, 1);
  await openScreen(page, 'Business');
  await playMonth(page, 2);
  await goOnline(page);

  await expect
    .poll(
      async () =>
        (await callApi(session, 'GET', '/business')).content.current.months
          .length,
    )
    .toBe(2);
});

test('a business played on two devices lets the founder choose a version', async ({
  page,
  openSecondDevice,
}) => {
  const session = await openSavedBusiness(page, createTradingBusiness(3));
  await goOffline(page);
  await playMonth(page, 1);
  await playMonth(page, 2);
  const tablet = await openSecondDevice();
  await signIn(tablet, session);
  await openScreen(tablet, 'Business');
  await playMonth(tablet, 1);
  await expect
    .poll(async () => (await callApi(session, 'GET', '/business')).revision)
    .toBe(2);

  await openScreen(page, 'Business');
  await goOnline(page);
  await pressButton(page, 'Keep the other version');

  await expect(page.getByText('1 of 24 months')).toBeVisible();
});
