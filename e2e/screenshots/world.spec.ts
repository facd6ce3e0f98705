import { DISTRICT_IDS } from '../../src/config/districts';
import { signInAsDemo, signInAsNewStudent } from '../support/accounts';
import { pressButton } from '../support/accountSteps';
import { captureScreen } from '../support/captureScreen';
import { openApp, openScreen } from '../support/navigation';
import { failRoute, goOffline, hangRoute } from '../support/network';
import { expect, test } from '../support/test';

test('World Map and districts', async ({ page }) => {
  await signInAsDemo(page, 'student');
  await openApp(page);
  await expect(page.getByText('Next up')).toBeVisible();
  await captureScreen(page, 'world-map');
  await goOffline(page);
  await captureScreen(page, 'world-map-offline');
});

for (const districtId of DISTRICT_IDS) {
  test(`district ${districtId}`, async ({ page }) => {
    await signInAsDemo(page, 'student');
    await openScreen(page, 'District', { districtId });
    await expect(
      page.getByRole('img', { name: /^[\d,]+ coins?$/ }),
    ).toBeVisible();
    await captureScreen(page, `world-district-${districtId}`);
  });
}

test('World Map without data', async ({ page }) => {
  await signInAsNewStudent(page);
  await failRoute(page, '/world');
  await openApp(page);
  await expect(page.getByText("That didn't load")).toBeVisible();
  await captureScreen(page, 'world-map-error');
});

test('Career Library', async ({ page }) => {
  await signInAsDemo(page, 'student');
  const releaseRoute = await hangRoute(page, '/careers');
  await openScreen(page, 'CareerBrowser');
  await expect(page.getByRole('radio', { name: 'All' })).toBeVisible();
  await captureScreen(page, 'career-library-loading');
  await releaseRoute();
  await openScreen(page, 'CareerBrowser');
  await expect(page.getByText(/\d+ careers/)).toBeVisible();
  await captureScreen(page, 'career-library');
  await page.getByRole('searchbox').fill('zzzzqq');
  await expect(page.getByText('No careers match that')).toBeVisible();
  await captureScreen(page, 'career-library-empty');
  await pressButton(page, 'Show all careers');
  await goOffline(page);
  await pressButton(page, /^Actor/);
  await expect(
    page.getByRole('heading', { name: 'This needs a connection' }),
  ).toBeVisible();
  await captureScreen(page, 'career-profile-offline');
});

test('Career Profile', async ({ page }) => {
  await signInAsNewStudent(page);
  await openScreen(page, 'CareerProfile', { careerId: 'paramedic' });
  await expect(page.getByText('A day in the life')).toBeVisible();
  await captureScreen(page, 'career-profile');
  await page
    .getByText('Ways in')
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
  await expect(page.getByText(/\+\d+ XP/)).toBeVisible();
  await captureScreen(page, 'career-profile-reward');
});

for (const careerId of ['solicitor', 'footballer']) {
  test(`Career Profile of ${careerId}`, async ({ page }) => {
    await signInAsNewStudent(page);
    await openScreen(page, 'CareerProfile', { careerId });
    await expect(page.getByText('A day in the life')).toBeVisible();
    await captureScreen(page, `career-profile-${careerId}`);
  });
}
