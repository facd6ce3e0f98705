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
  await hangRoute(page, '/world');
  await openApp(page);
  await expect(page.getByText('Career City')).toBeVisible();
  await captureScreen(page, 'world-map-loading');
  await failRoute(page, '/world');
  await openApp(page);
  await expect(page.getByText("Your level didn't load")).toBeVisible();
  await captureScreen(page, 'world-map-error');
  await goOffline(page);
  await pressButton(page, 'Startup Bay');
  await captureScreen(page, 'world-district-offline');
});
