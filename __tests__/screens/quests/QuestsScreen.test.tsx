import { act, fireEvent, screen } from '@testing-library/react-native';
import type { GoalProgress, Quest } from '../../../src/api/generated/questsApi';
import { createTestDevice } from '../../support/createTestDevice';
import { renderApp } from '../../support/renderApp';

function createQuest(
  overrides: Partial<Quest> = {},
  goal: Partial<GoalProgress> = {},
): Quest {
  return {
    id: 'quest-a',
    scope: 'daily',
    state: 'active',
    title: 'Window shopping',
    art: 'books',
    xp: 20,
    coins: 5,
    assignment: null,
    goals: [
      {
        description: 'Explore 2 new careers',
        progress: 1,
        count: 2,
        district: 'careers',
        building: 'CareerBrowser',
        target: { screen: 'CareerProfile', id: 'paramedic' },
        ...goal,
      },
    ],
    ...overrides,
  };
}

function createDevice(quests: Quest[]) {
  const device = createTestDevice();
  device.api.addRoute('GET /quests', {
    body: { quests, className: null, dailyQuestsEndAt: '2999-01-01T00:00:00Z' },
  });
  return device;
}

function renderQuests(quests: Quest[], scope = 'daily') {
  return renderApp({
    device: createDevice(quests),
    screen: 'Tabs',
    params: { screen: 'Quests', params: { scope } },
  });
}

test('Go opens the screen of the unfinished goal', async () => {
  await renderQuests([createQuest()]);

  fireEvent.press(await screen.findByLabelText('Go: Explore 2 new careers'));

  expect(await screen.findByText('Paramedic')).toBeOnTheScreen();
});

test('a claim shows at once while offline', async () => {
  const device = await renderQuests([
    createQuest({ state: 'claimable' }, { progress: 2 }),
  ]);
  const claimButton = await screen.findByText('Claim');
  act(() => device.setOnline(false));

  fireEvent.press(claimButton);

  expect(await screen.findByText('Claimed')).toBeOnTheScreen();
});

test('a later challenge appears only under See all', async () => {
  await renderQuests(
    [createQuest({ scope: 'challenge', state: 'upcoming' })],
    'challenge',
  );
  const toggle = await screen.findByLabelText('See all, Career City');
  expect(screen.queryByText('Window shopping')).toBeNull();

  fireEvent.press(toggle);

  expect(screen.getByText('Window shopping')).toBeOnTheScreen();
});

test('a student with no class is offered a way to join one', async () => {
  await renderQuests([], 'school');

  expect(await screen.findByText('Join a class')).toBeOnTheScreen();
});

test('a building counts only the quests that still need work there', async () => {
  const device = createDevice([
    createQuest(),
    createQuest({ id: 'quest-b', state: 'claimable' }, { progress: 2 }),
    createQuest({ id: 'quest-c', state: 'upcoming' }),
  ]);

  await renderApp({
    device,
    screen: 'District',
    params: { districtId: 'careers' },
  });

  expect(await screen.findByText('1 quest')).toBeOnTheScreen();
});
