import { act, fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../dev/fakeApi/FakeApi';
import type {
  ArcadeProgress,
  PaidArcadePlay,
} from '../../../src/api/generated/arcadeApi';
import * as meterBoardModule from '../../../src/components/arcade/sixty-second-ceo/MeterBoard';
import { TIME_LIMIT_MS } from '../../../src/games/sixty-second-ceo/rules';
import { setAppState } from '../../support/appState';
import { content } from '../../games/support/arcadeContent';
import { createTestDevice } from '../../support/createTestDevice';
import { renderApp } from '../../support/renderApp';

const EMPTY_PROGRESS = {
  bestScores: {},
  latestPlay: null,
  xpToday: 0,
  dailyXpCap: 200,
};
const TIMEOUT_SUMMARY = 'Time ran out before your first decision.';

function createArcadeDevice({ xp = 5 } = {}) {
  const device = createTestDevice();
  let progress: ArcadeProgress = EMPTY_PROGRESS;
  device.api.addRoute('GET /arcade/content', { body: content });
  device.api.addRoute('GET /arcade/progress', () => ({ body: progress }));
  device.api.addRoute('POST /arcade/plays', ({ body }) => {
    progress = { ...progress, latestPlay: { ...(body as PaidArcadePlay), xp } };
    return { body: { reward: null, progress } };
  });
  return device;
}

function openCeoGame(device = createArcadeDevice()) {
  return renderApp({
    device,
    screen: 'ArcadeGame',
    params: { gameId: 'sixty-second-ceo' },
  });
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function pressPlay() {
  await pressButton('Play');
  await screen.findByText('Swipe to decide');
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

describe('arcade game screen', () => {
  it('offers a retry when the content fails to load', async () => {
    const device = createArcadeDevice();
    device.api.addRoute(
      'GET /arcade/content',
      createErrorResponse(500, 'internal_error'),
      1,
    );
    await openCeoGame(device);

    await pressButton('Try again');

    expect(await screen.findByText('How to play')).toBeOnTheScreen();
  });

  it('sends the score once when the time runs out', async () => {
    const { api } = await openCeoGame();
    await pressPlay();

    await advanceTime(TIME_LIMIT_MS);
    await screen.findByText('+5 XP');

    expect(
      api.findRequests('POST', '/arcade/plays').map(({ body }) => body),
    ).toEqual([{ gameId: 'sixty-second-ceo', score: 0 }]);
  });

  it('says when the daily cap paid no XP', async () => {
    await openCeoGame(createArcadeDevice({ xp: 0 }));
    await pressPlay();

    await advanceTime(TIME_LIMIT_MS);

    expect(await screen.findByText('Today’s XP is full')).toBeOnTheScreen();
  });

  it('does not count the time spent paused', async () => {
    await openCeoGame();
    await pressPlay();
    await advanceTime(20_000);

    await pressButton('Pause');
    await advanceTime(TIME_LIMIT_MS);
    await pressButton('Keep playing');
    await advanceTime(30_000);
    expect(screen.queryByText(TIMEOUT_SUMMARY)).toBeNull();

    await advanceTime(10_000);
    expect(screen.getByText(TIMEOUT_SUMMARY)).toBeOnTheScreen();
  });

  it('pauses when the app goes to the background', async () => {
    await openCeoGame();
    await pressPlay();

    setAppState('background');

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  it('has no time limit in relaxed mode', async () => {
    await openCeoGame();
    fireEvent(
      await screen.findByRole('switch', { name: 'Relaxed mode' }),
      'valueChange',
      true,
    );
    await pressPlay();

    await advanceTime(2 * TIME_LIMIT_MS);

    expect(screen.getByText('Swipe to decide')).toBeOnTheScreen();
  });

  it('renders only the timer on a tick', async () => {
    const renderMeterBoard = jest.spyOn(meterBoardModule, 'MeterBoard');
    await openCeoGame();
    await pressPlay();
    const renderCount = renderMeterBoard.mock.calls.length;

    await advanceTime(5500);

    expect(
      screen.getByRole('timer', { name: /^5[45] seconds left/ }),
    ).toBeOnTheScreen();
    expect(renderCount).toBeGreaterThan(0);
    expect(renderMeterBoard).toHaveBeenCalledTimes(renderCount);
  });
});
