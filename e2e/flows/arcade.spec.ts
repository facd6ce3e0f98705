import type { Locator, Page } from '@playwright/test';
import type { ArcadeProgress } from '../../src/api/generated/arcadeApi';
import { signInAsNewStudent } from '../support/accounts';
import { callApi } from '../support/api';
import {
  GAME_IDS,
  getButton,
  playToResult,
  pressPlay,
  startGame,
} from '../support/arcadeSteps';
import { openScreen } from '../support/navigation';
import { goOffline, goOnline } from '../support/network';
import { expect, test } from '../support/test';

async function dragBy(page: Page, target: Locator, offsetX: number) {
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + offsetX, y + height / 2, { steps: 8 });
  await page.mouse.up();
}

function getProgressBar(page: Page) {
  return page.getByRole('progressbar', { name: 'Game progress' });
}

for (const gameId of GAME_IDS) {
  test(`${gameId} plays to a result that the server records`, async ({
    page,
  }) => {
    const session = await signInAsNewStudent(page);
    await startGame(page, gameId);

    await playToResult(page, gameId);

    await expect(page.getByRole('img', { name: /^\+\d+ XP$/ })).toBeVisible();
    const { bestScores } = await callApi<ArcadeProgress>(
      session,
      'GET',
      '/arcade/progress',
    );
    await expect(
      page.getByRole('img', { name: `Best ${bestScores[gameId]}` }),
    ).toBeVisible();
  });
}

test.describe('game frame', () => {
  test.beforeEach(({ page }) => signInAsNewStudent(page));

  test('a game played offline is paid once back online', async ({ page }) => {
    await openScreen(page, 'Arcade');
    await expect(page.getByText('0 of 14 games played')).toBeVisible();
    await goOffline(page);
    await getButton(page, /^Market Stall/).click();
    await pressPlay(page);
    await playToResult(page, 'market-stall');
    await expect(page.getByText('XP on its way')).toBeVisible();

    await goOnline(page);

    await expect(page.getByRole('img', { name: /^\+\d+ XP$/ })).toBeVisible();
  });

  test('the result links to a career profile', async ({ page }) => {
    await startGame(page, 'robot-route');
    await playToResult(page, 'robot-route');

    await getButton(page, 'Robotics engineer').click();

    await expect(
      page.getByRole('heading', { name: 'Robotics engineer' }),
    ).toBeVisible();
  });

  test('solving a robot level unlocks the next one', async ({ page }) => {
    await startGame(page, 'robot-route');
    await playToResult(page, 'robot-route');

    await getButton(page, 'Choose a level').click();

    await expect(getButton(page, /^Level \d+$/)).toHaveText([
      'Level 1',
      'Level 2',
    ]);
  });

  test('Sixty Second CEO ends after sixty seconds', async ({ page }) => {
    await page.clock.install();
    await startGame(page, 'sixty-second-ceo');

    await page.clock.fastForward('01:00');

    await expect(
      page.getByText('Time ran out before your first decision.'),
    ).toBeVisible();
  });

  test('a swipe makes a CEO decision', async ({ page }) => {
    await startGame(page, 'sixty-second-ceo');

    await dragBy(page, page.getByText('Swipe to decide'), 130);

    await expect(
      page.getByRole('img', { name: /^[1-9]\d* points$/ }),
    ).toBeVisible();
  });

  test('a drag sorts a job', async ({ page }) => {
    await openScreen(page, 'ArcadeGame', { gameId: 'sector-sort' });
    await page.getByRole('switch', { name: 'Relaxed mode' }).click();
    await pressPlay(page);

    await dragBy(page, page.getByTestId('falling-job'), -100);

    await expect(getProgressBar(page)).not.toHaveAttribute(
      'aria-valuenow',
      '0',
    );
  });
});
