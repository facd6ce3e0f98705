import { signInAsNewStudent } from '../support/accounts';
import {
  GAME_IDS,
  getButton,
  playToResult,
  pressPlay,
  startGame,
} from '../support/arcadeSteps';
import { captureScreen } from '../support/captureScreen';
import { openScreen } from '../support/navigation';
import { failRoute, goOffline, hangRoute } from '../support/network';
import { expect, test } from '../support/test';

const CAPTURED_MOVE_COUNT = 3;

test.beforeEach(({ page }) => signInAsNewStudent(page));

test('arcade grid', async ({ page }) => {
  await openScreen(page, 'Arcade');
  await getButton(page, /^Salary or Bluff/).click();
  await pressPlay(page);
  await playToResult(page, 'salary-or-bluff');
  await getButton(page, 'Close').click();
  await expect(page.getByText('1 of 14 games played')).toBeVisible();
  await captureScreen(page, 'arcade-grid');
});

test('arcade states', async ({ page }) => {
  const restoreRoute = await hangRoute(page, '/arcade');
  await openScreen(page, 'Arcade');
  await expect(page.getByRole('heading', { name: 'Games Hall' })).toBeVisible();
  await captureScreen(page, 'arcade-loading');
  await restoreRoute();
  await failRoute(page, '/arcade');
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'arcade-error');
  await goOffline(page);
  await captureScreen(page, 'arcade-offline');
});

test('arcade pause', async ({ page }) => {
  await startGame(page, 'inbox-rush');
  await getButton(page, 'Pause').click();
  await captureScreen(page, 'arcade-pause');
});

for (const gameId of GAME_IDS) {
  test(`arcade ${gameId}`, async ({ page }) => {
    await openScreen(page, 'ArcadeGame', { gameId });
    await expect(getButton(page, 'Play')).toBeVisible();
    await captureScreen(page, `arcade-${gameId}-intro`);
    await pressPlay(page);
    const moveCount = gameId === 'survival-simulator' ? 5 : CAPTURED_MOVE_COUNT;
    await playToResult(page, gameId, async moveIndex => {
      if (moveIndex < moveCount) {
        await captureScreen(page, `arcade-${gameId}-move-${moveIndex}`);
      }
    });
    await captureScreen(page, `arcade-${gameId}-result`);
  });
}
