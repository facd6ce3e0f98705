import { act, screen } from '@testing-library/react-native';
import { FakeSocket } from '../../../dev/fakeApi/FakeSocket';
import { createProfile } from '../../../dev/fakeApi/records';
import type { Leaderboard } from '../../../src/api/generated/leaderboardsApi';
import { FOLLOW_UP_DELAY_MS } from '../../../src/hooks/leaderboards/useLeaderboard';
import { createTestDevice } from '../../support/createTestDevice';
import { renderApp } from '../../support/renderApp';

async function renderBoard(overrides: Partial<Leaderboard> = {}) {
  const { avatar } = createProfile();
  const leaderboard: Leaderboard = {
    status: 'open',
    resetsAt: '2027-01-18T00:00:00Z',
    groupName: 'Wales',
    players: [
      { rank: 1, displayName: 'Calm Wren', avatar, score: 90, isViewer: false },
    ],
    playerCount: 1,
    viewer: { rank: null, score: 0, isHidden: false },
    lastWeekWinner: null,
    houseCup: null,
    ...overrides,
  };
  FakeSocket.install();
  const device = createTestDevice();
  device.api.addRoute('GET /leaderboards/{board}', () => ({
    body: leaderboard,
  }));
  await renderApp({
    device,
    screen: 'Tabs',
    params: { screen: 'House', params: { board: 'region' } },
  });
  await screen.findByText('Calm Wren');
  return { device, leaderboard };
}

function emitChange() {
  return act(async () =>
    FakeSocket.getLatest().emitEvent({ type: 'leaderboard_changed' }),
  );
}

test('a player outside the top 50 sees their own rank', async () => {
  await renderBoard({ viewer: { rank: 1204, score: 15, isHidden: false } });

  expect(screen.getByLabelText('Rank 1,204: You, 15 XP')).toBeOnTheScreen();
});

test('a hidden player is told that their XP still counts', async () => {
  await renderBoard({ viewer: { rank: null, score: 15, isHidden: true } });

  expect(screen.getByText(/still counts for your house/)).toBeOnTheScreen();
});

test('a socket event updates the scores', async () => {
  const { leaderboard } = await renderBoard();
  leaderboard.players[0].score = 120;

  await emitChange();

  expect(await screen.findByText('120 XP')).toBeOnTheScreen();
});

test('a change that had no event of its own is read later', async () => {
  const { leaderboard } = await renderBoard();
  await emitChange();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  leaderboard.players[0].score = 120;

  await act(() => jest.advanceTimersByTimeAsync(FOLLOW_UP_DELAY_MS));

  expect(await screen.findByText('120 XP')).toBeOnTheScreen();
});

test('going offline replaces the scores with a connection message', async () => {
  const { device } = await renderBoard();

  act(() => device.setOnline(false));

  expect(screen.getByText('This needs a connection')).toBeOnTheScreen();
  expect(screen.queryByText('Calm Wren')).toBeNull();
});
