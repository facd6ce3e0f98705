import { signInAsDemo, signInAsNewStudent } from '../support/accounts';
import { pressButton } from '../support/accountSteps';
import { captureScreen } from '../support/captureScreen';
import { testScreenStates } from '../support/captureStates';
import { selectTab } from '../support/classes';
import { openScreen } from '../support/navigation';
import { goOffline } from '../support/network';
import { expect, test } from '../support/test';

test('Quests', async ({ page }) => {
  await signInAsDemo(page, 'student');
  await openScreen(page, 'Tabs', { screen: 'Quests' });
  await expect(page.getByText('New quests arrive')).toBeVisible();
  await captureScreen(page, 'quests-daily');
  await selectTab(page, 'School');
  await captureScreen(page, 'quests-school');
  await selectTab(page, 'Challenge');
  await captureScreen(page, 'quests-challenges');
  await goOffline(page);
  await pressButton(page, 'See all, Career City');
  await captureScreen(page, 'quests-stored');
});

test('school quests without a class', async ({ page }) => {
  await signInAsNewStudent(page);
  await openScreen(page, 'Tabs', { screen: 'Quests' });
  await selectTab(page, 'School');
  await expect(page.getByText('Got a class code?')).toBeVisible();
  await captureScreen(page, 'quests-no-class');
});

test('district quests', async ({ page }) => {
  await signInAsDemo(page, 'student');
  await openScreen(page, 'District', { districtId: 'careers' });
  await expect(page.getByText('Quests here')).toBeVisible();
  await captureScreen(page, 'quests-district');
  await page
    .getByText('Quests here')
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'quests-district-list');
});

testScreenStates([
  {
    name: 'quests',
    screen: 'Tabs',
    params: { screen: 'Quests' },
    path: '/quests',
  },
]);
