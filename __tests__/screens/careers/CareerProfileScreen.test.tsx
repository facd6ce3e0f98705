import { act, fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../dev/fakeApi/FakeApi';
import { createCareer } from '../../../dev/fakeApi/records';
import { READING_TIME_MS } from '../../../src/hooks/useReadingTimer';
import { createTestDevice } from '../../support/createTestDevice';
import { renderApp } from '../../support/renderApp';

const SOURCE = {
  source: 'Test survey',
  year: 2025,
  occupationGroup: 'Test group',
};

async function openProfile(overrides = {}) {
  const device = createTestDevice();
  device.records.careers = [createCareer(overrides)];
  const app = await renderApp({
    device,
    screen: 'CareerProfile',
    params: { careerId: 'paramedic' },
  });
  await screen.findByText('A day in the life');
  return app;
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

test('quartiles are worded as the middle half, with their source and year', async () => {
  await openProfile({
    pay: { measure: 'middle_half', low: 11_000, high: 22_000, ...SOURCE },
  });

  expect(screen.getByText('The middle half earn')).toBeOnTheScreen();
  expect(screen.getByText(/Test survey, 2025/)).toBeOnTheScreen();
});

test('a career without a published figure shows no amount', async () => {
  await openProfile({ pay: { measure: 'varies' } });

  expect(screen.getByText('Pay varies')).toBeOnTheScreen();
  expect(screen.queryByText(/£/)).toBeNull();
});

test('reading a profile reports one exploration', async () => {
  const { records } = await openProfile();

  await advanceTime(READING_TIME_MS);
  await advanceTime(3 * READING_TIME_MS);

  expect(records.exploredCareerIds).toEqual(['paramedic']);
});

test('a pin that the server refuses is reverted with its message', async () => {
  const { api } = await openProfile();
  api.addRoute(
    'PUT /pins/{id}',
    createErrorResponse(409, 'board_full', 'The board is full.'),
  );

  fireEvent.press(screen.getByRole('button', { name: 'Pin to mood board' }));
  expect(
    screen.getByRole('button', { name: 'Unpin from mood board' }),
  ).toBeOnTheScreen();
  await advanceTime(2600);

  expect(
    screen.getByRole('button', { name: 'Pin to mood board' }),
  ).toBeOnTheScreen();
  expect(await screen.findByText('The board is full.')).toBeOnTheScreen();
});

test('a celebration does not cover a profile that is being read', async () => {
  const { api, records } = await openProfile();
  const reward = {
    xp: 10,
    coins: 0,
    skillXp: [],
    levelReached: 2,
    badges: [],
    stats: records.world.stats,
  };
  api.addRoute('POST /careers/{id}/exploration', { body: { reward } });

  await advanceTime(READING_TIME_MS);

  expect(await screen.findByText('+10 XP')).toBeOnTheScreen();
  expect(screen.queryByText('Level 2!')).toBeNull();
});
