import { testScreenStates } from '../support/captureStates';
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

testScreenStates([
  { name: 'arcade', screen: 'Arcade', path: '/arcade' },
  {
    name: 'arcade-game',
    screen: 'ArcadeGame',
    params: { gameId: 'who-am-i' },
    path: '/arcade',
  },
]);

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
    if (gameId === 'sector-sort') {
      // Its jobs would otherwise land while a screenshot is being taken.
      await page.getByRole('switch', { name: 'Relaxed mode' }).click();
    }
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
