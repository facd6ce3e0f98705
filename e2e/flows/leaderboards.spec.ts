import { createStudent, signInAsNewStudent } from '../support/accounts';
import { callApi } from '../support/api';
import { openScreen } from '../support/navigation';
import { expect, test } from '../support/test';

test("another player's XP appears on an open board", async ({ page }) => {
  const rival = await createStudent({ regionCode: 'scotland' });
  await signInAsNewStudent(page, { regionCode: 'scotland' });
  await openScreen(page, 'Tabs', {
    screen: 'House',
    params: { board: 'region' },
  });
  await expect(page.getByText('Top in Scotland')).toBeVisible();

  await callApi(rival, 'POST', '/careers/paramedic/exploration');

  await expect(
    page.getByRole('img', { name: `${rival.user.displayName}, 15 XP` }),
  ).toBeVisible({
    timeout: 15_000,
  });
});
