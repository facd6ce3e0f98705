import { testScreenStates } from '../support/captureStates';
import { skipCelebrations } from '../support/celebrations';
import { randomUUID } from 'node:crypto';
import { playSensibly } from '../../__tests__/games/business/strategies';
import { scheduleEvents } from '../../src/games/business/events';
import { archiveBusiness } from '../../src/games/business/portfolio';
import { pressButton } from '../support/accountSteps';
import { signInAsNewStudent } from '../support/accounts';
import {
  admitNotKnowing,
  chooseOption,
  chooseProfitSlides,
  openSavedBusiness,
  truncateBusiness,
} from '../support/businessSteps';
import { captureScreen } from '../support/captureScreen';
import { openScreen } from '../support/navigation';
import { goOffline } from '../support/network';
import { expect, test } from '../support/test';

const completedBusiness = playSensibly(3, { funding: 'profit' });

testScreenStates([
  { name: 'business-home', screen: 'Business', path: '/business' },
  { name: 'business-idea', screen: 'NewBusiness', path: '/business' },
  // The other five screens share this one's states, through BusinessGate.
  { name: 'business-step', screen: 'MonthPlan', path: '/business' },
]);

test('business step that is not available', async ({ page }) => {
  await signInAsNewStudent(page);
  await openScreen(page, 'MonthPlan');
  await expect(page.getByText('Your business has changed')).toBeVisible();
  await captureScreen(page, 'business-step-empty');
});

test('business launch', async ({ page }) => {
  await signInAsNewStudent(page);
  await openScreen(page, 'Business');
  await expect(page.getByText(/What will you build/)).toBeVisible();
  await captureScreen(page, 'business-launch-01-empty');
  await pressButton(page, 'Start a business');
  await chooseOption(page, 'Plant kits');
  await captureScreen(page, 'business-launch-02-idea');
  await pressButton(page, 'Start this business');
  await chooseOption(page, /Eco shoppers/);
  await captureScreen(page, 'business-launch-03-audience');
  await pressButton(page, 'Next');
  await chooseOption(page, /Bee/);
  await captureScreen(page, 'business-launch-04-logo');
  await pressButton(page, 'Next');
  await chooseOption(page, /Forest/);
  await captureScreen(page, 'business-launch-05-colours');
  await pressButton(page, 'Next');
  await chooseOption(page, 'Kind to the planet');
  await captureScreen(page, 'business-launch-06-tagline');
  await pressButton(page, 'Test it on customers');
  await captureScreen(page, 'business-launch-07-reactions');
  await pressButton(page, 'Launch this brand');
  await skipCelebrations(page);
  await captureScreen(page, 'business-launch-08-home');
  await pressButton(page, 'Pitch to investors');
  await captureScreen(page, 'business-launch-09-slide');
  await chooseProfitSlides(page);
  await captureScreen(page, 'business-launch-10-ask');
  await pressButton(page, 'Make the pitch');
  await chooseOption(page, '£13');
  await captureScreen(page, 'business-launch-11-question');
  await pressButton(page, 'Next');
  await admitNotKnowing(page, 2);
  await captureScreen(page, 'business-launch-12-offers');
  await pressButton(page, "Look at Amara's deal");
  await captureScreen(page, 'business-launch-13-deal');
  await pressButton(page, 'Shake on it');
  await captureScreen(page, 'business-launch-14-plan');
  await pressButton(page, 'Open for January');
  await skipCelebrations(page);
  await captureScreen(page, 'business-launch-15-report');
});

test('business trading', async ({ page }) => {
  await openSavedBusiness(page, truncateBusiness(completedBusiness, 15));
  await captureScreen(page, 'business-trading-1-home');
  await goOffline(page);
  await pressButton(page, /^Month 15/);
  await page.getByText('Cash at the end').scrollIntoViewIfNeeded();
  await captureScreen(page, 'business-trading-2-accounts');
});

test('business event', async ({ page }) => {
  const eventMonth = Math.max(...scheduleEvents(completedBusiness.seed).keys());
  await openSavedBusiness(
    page,
    truncateBusiness(completedBusiness, eventMonth - 1),
  );
  await pressButton(page, /^Plan month/);
  await captureScreen(page, 'business-trading-3-event');
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'business-trading-4-plan');
});

test('business short of stock', async ({ page }) => {
  await openSavedBusiness(page, truncateBusiness(completedBusiness, 18));
  await pressButton(page, /^Plan month/);
  await expect(page.getByText('You can serve', { exact: true })).toBeVisible();
  if (await page.getByText('Needs your decision').isVisible()) {
    await page.getByRole('radio').last().click();
  }
  while (await page.getByText("You'll run out of stock.").isHidden()) {
    await pressButton(page, 'Decrease New stock');
  }
  await captureScreen(page, 'business-trading-4-shortage');
});

test('business second round', async ({ page }) => {
  await openSavedBusiness(page, truncateBusiness(completedBusiness, 12));
  await pressButton(page, 'Pitch to investors');
  await chooseProfitSlides(page);
  await captureScreen(page, 'business-trading-5-dilution');
});

test('business completed', async ({ page }) => {
  await openSavedBusiness(page, completedBusiness);
  await captureScreen(page, 'business-trading-6-completed');
});

test('business failed', async ({ page }) => {
  const { past } = archiveBusiness({
    current: { ...completedBusiness, id: randomUUID() },
    past: [],
  });
  await openSavedBusiness(page, playSensibly(3, { priceRatio: 0.7 }), past);
  await captureScreen(page, 'business-trading-7-failed');
  await page.getByText('Earlier businesses').scrollIntoViewIfNeeded();
  await captureScreen(page, 'business-trading-8-earlier');
});
