import { expect, type Locator, type Page } from '@playwright/test';
import type { GameId } from '../../src/games/gameCatalogue';
import { openScreen } from './navigation';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true, disabled: false });
}

async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).first().click();
}

/** Presses the first enabled control of the game; the pause button precedes it. */
async function pressFirstControl(page: Page) {
  await page.getByRole('button', { disabled: false }).nth(1).click();
}

async function buildRoute(page: Page) {
  const stones = page.getByRole('checkbox', { checked: false });
  if (await getButton(page, 'Show me').isVisible()) {
    await pressButton(page, 'Show me');
  } else {
    await stones.first().click();
    await pressButton(page, 'Cross');
  }
}

/** Tries the first hidden job against each hidden tool until they match. */
async function matchOnePair(page: Page) {
  const hiddenCards = page.getByRole('button', { name: /^Card \d+/ });
  const matchedCards = page.getByRole('button', { disabled: true });
  const [jobName] = await listLabels(hiddenCards, 'job');
  const matchedCount = await matchedCards.count();
  for (const toolName of await listLabels(hiddenCards, 'tool')) {
    await pressButton(page, toolName);
    await pressButton(page, jobName);
    if ((await matchedCards.count()) > matchedCount) {
      return;
    }
  }
}

async function listLabels(cards: Locator, face: 'job' | 'tool') {
  const labels = await cards.evaluateAll(elements =>
    elements.map(element => element.ariaLabel ?? ''),
  );
  return labels.filter(label => label.endsWith(face));
}

async function solveFirstRobotLevel(page: Page) {
  if (await getButton(page, 'Level 1').isVisible()) {
    await pressButton(page, 'Level 1');
    return;
  }
  for (const name of ['Loop', 'Forward', /^Repeat 2 times/, 'Run']) {
    await pressButton(page, name);
  }
  await expect(getButton(page, 'Continue')).toBeVisible();
}

async function guessHigher(page: Page) {
  await pressButton(page, 'Higher');
  await expect(getButton(page, /^(Higher|Continue)$/)).toBeVisible();
}

async function reportScam(page: Page) {
  await page.getByRole('checkbox').nth(1).click();
  await pressButton(page, 'Scam');
}

/** One legal move of each game. Repeating it reaches the result from any seed. */
const MOVES: Record<GameId, (page: Page) => Promise<void>> = {
  'higher-or-lower': guessHigher,
  'salary-or-bluff': page => pressButton(page, 'Bluff'),
  'sixty-second-ceo': pressFirstControl,
  'survival-simulator': pressFirstControl,
  'who-am-i': pressFirstControl,
  'sector-sort': pressFirstControl,
  'route-builder': buildRoute,
  'tool-match': matchOnePair,
  'cv-doctor': pressFirstControl,
  'inbox-rush': page => pressButton(page, 'Do'),
  'scam-spotter': reportScam,
  'jargon-buster': page => pressButton(page, 'Hint'),
  'robot-route': solveFirstRobotLevel,
  'market-stall': page => pressButton(page, /^Open for day/),
};

export const GAME_IDS = Object.keys(MOVES) as GameId[];

export async function pressPlay(page: Page) {
  await pressButton(page, 'Play');
  await expect(getButton(page, 'Pause')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
}

export async function startGame(page: Page, gameId: GameId) {
  await openScreen(page, 'ArcadeGame', { gameId });
  await pressPlay(page);
}

/** `beforeMove` runs before each move, for example to take a screenshot. */
export async function playToResult(
  page: Page,
  gameId: GameId,
  beforeMove?: (moveIndex: number) => Promise<void>,
) {
  for (
    let moveIndex = 0;
    await getButton(page, 'Pause').isVisible();
    moveIndex += 1
  ) {
    await beforeMove?.(moveIndex);
    if (await getButton(page, 'Continue').isVisible()) {
      await pressButton(page, 'Continue');
    } else {
      await MOVES[gameId](page);
    }
  }
  await expect(
    page.getByRole('heading', { name: 'What you learned' }),
  ).toBeVisible();
}
