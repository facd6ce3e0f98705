import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Provider } from 'react-redux';
import { CelebrationHost } from '../../../src/components/feedback/CelebrationHost';
import { ServicesProvider } from '../../../src/services/ServicesContext';
import { presentReward } from '../../../src/store/presentReward';
import { createTestDevice, launchStore } from '../../support/createTestDevice';

const BADGE = {
  id: 'first',
  name: 'First Steps',
  description: 'Explored a career.',
  art: 'compass',
  unlocks: [],
};

async function renderLevelUp(badges: (typeof BADGE)[] = []) {
  const device = createTestDevice();
  const store = await launchStore(device);
  const reward = {
    xp: 10,
    coins: 0,
    skillXp: [],
    levelReached: 2,
    badges,
    stats: device.records.world.stats,
  };
  store.dispatch(presentReward(reward, Date.now()));
  render(
    <ServicesProvider services={device.services}>
      <Provider store={store}>
        <CelebrationHost>
          <Text>World Map</Text>
        </CelebrationHost>
      </Provider>
    </ServicesProvider>,
  );
}

function dismissCelebration() {
  fireEvent.press(screen.getByRole('button', { name: 'Nice!' }));
}

test('a level and a badge are celebrated one at a time', async () => {
  await renderLevelUp([BADGE]);

  expect(screen.getByText('Level 2!')).toBeOnTheScreen();
  expect(screen.queryByText('New badge: First Steps')).toBeNull();
  dismissCelebration();

  expect(screen.getByText('New badge: First Steps')).toBeOnTheScreen();
});

test('screen readers skip the screen until the celebration is dismissed', async () => {
  await renderLevelUp();

  expect(screen.queryByText('World Map')).toBeNull();
  dismissCelebration();

  expect(screen.getByText('World Map')).toBeOnTheScreen();
});
