import { signInAsDemo, signInAsNewStudent } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { testScreenStates } from '../support/captureStates';
import { selectTab } from '../support/classes';
import { openScreen } from '../support/navigation';

import { expect, test } from '../support/test';

for (const board of ['house', 'school', 'region', 'statement']) {
  test(`${board} board`, async ({ page }) => {
    await signInAsDemo(page, 'student');
    await openScreen(page, 'Tabs', { screen: 'House', params: { board } });
    await expect(page.getByText('Resets on Monday')).toBeVisible();
    await captureScreen(page, `leaderboard-${board}`);
  });
}

test('boards without players', async ({ page }) => {
  await signInAsNewStudent(page, { regionCode: 'northern_ireland' });
  await openScreen(page, 'Tabs', {
    screen: 'House',
    params: { board: 'region' },
  });
  await expect(page.getByText('First place is up for grabs')).toBeVisible();
  await captureScreen(page, 'leaderboard-empty');
  await selectTab(page, 'School');
  await expect(page.getByText('Play with your school')).toBeVisible();
  await captureScreen(page, 'leaderboard-no-school');
});

testScreenStates([
  {
    name: 'leaderboard',
    screen: 'Tabs',
    params: { screen: 'House' },
    path: '/leaderboards',
  },
]);
