import { signInAsDemo, signInAsNewStudent } from '../support/accounts';
import { pressButton } from '../support/accountSteps';
import { captureSection, testScreenStates } from '../support/captureStates';
import { openScreen } from '../support/navigation';
import { goOffline } from '../support/network';
import { test } from '../support/test';

test('Career Library', async ({ page }) => {
  await signInAsDemo(page, 'student');
  await openScreen(page, 'CareerBrowser');
  await captureSection(page, 'explored', 'careers-library');
  await page.getByRole('searchbox').fill('zzzzqq');
  await captureSection(page, 'No careers match', 'careers-library-empty');
});

test('Career Profile', async ({ page }) => {
  await signInAsNewStudent(page);
  await openScreen(page, 'CareerProfile', { careerId: 'paramedic' });
  await captureSection(page, 'UK average', 'careers-profile');
  await captureSection(page, 'Ways in', 'careers-profile-routes');
  await pressButton(page, 'Try this job');
  await captureSection(page, 'Cyclist down', 'careers-try-it');
  await pressButton(page, 'Close');
  await goOffline(page);
  await captureSection(page, "You're offline", 'careers-profile-cached');
});

test('a career without a pay figure', async ({ page }) => {
  await signInAsNewStudent(page);
  await openScreen(page, 'CareerProfile', { careerId: 'footballer' });
  await captureSection(page, 'Pay varies', 'careers-profile-no-pay');
});

testScreenStates([
  { name: 'careers-library', screen: 'CareerBrowser', path: '/careers' },
  {
    name: 'careers-profile',
    screen: 'CareerProfile',
    params: { careerId: 'solicitor' },
    path: '/careers',
  },
]);
