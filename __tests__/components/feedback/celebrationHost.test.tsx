import { fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { CelebrationHost } from '../../../src/components/feedback/CelebrationHost';
import { ServicesProvider } from '../../../src/services/ServicesContext';
import { presentReward } from '../../../src/store/presentReward';
import { createTestDevice, launchStore } from '../../support/createTestDevice';

test('a level and a badge are celebrated one at a time', async () => {
  const device = createTestDevice();
  const store = await launchStore(device);
  const badge = {
    id: 'first',
    name: 'First Steps',
    description: 'Explored a career.',
    art: 'compass',
    unlocks: [],
  };
  const reward = {
    xp: 10,
    coins: 0,
    skillXp: [],
    levelReached: 2,
    badges: [badge],
    stats: device.records.world.stats,
  };
  store.dispatch(presentReward(reward, Date.now()));
  render(
    <ServicesProvider services={device.services}>
      <Provider store={store}>
        <CelebrationHost />
      </Provider>
    </ServicesProvider>,
  );

  expect(screen.getByText('Level 2!')).toBeOnTheScreen();
  expect(screen.queryByText('New badge: First Steps')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Nice!' }));

  expect(screen.getByText('New badge: First Steps')).toBeOnTheScreen();
});
