import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Provider } from 'react-redux';
import { CareerApprenticeships } from '../../../src/components/apprenticeships/CareerApprenticeships';
import { CareerMatchChip } from '../../../src/components/matching/CareerMatchChip';
import { ServicesProvider } from '../../../src/services/ServicesContext';
import {
  createTestDevice,
  launchStore,
  signIn,
} from '../../support/createTestDevice';

const Stack = createNativeStackNavigator();
const MATCHES = { result: { interestByCareerId: { nurse: 'social' } } };
const STANDARD = {
  reference: 'ST0827',
  title: 'Nursing associate',
  art: 'hospital',
  level: 5,
  durationMonths: 24,
};

/** Renders `element` with `route` answered by `body`, and waits for the response. */
async function renderPart(element: ReactElement, route: string, body: object) {
  const device = createTestDevice();
  device.api.addRoute(route, { body });
  const store = await launchStore(device);
  await signIn(store);
  render(
    <ServicesProvider services={device.services}>
      <Provider store={store}>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen name="Profile">{() => element}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </Provider>
    </ServicesProvider>,
  );
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

test('the chip names the interest that a career shares', async () => {
  await renderPart(
    <CareerMatchChip careerId="nurse" />,
    'GET /career-matches',
    MATCHES,
  );

  expect(screen.getByText('You like helping people')).toBeOnTheScreen();
});

test.each([
  ['before the quiz', { result: null }],
  ['for a weak match', MATCHES],
])('there is no chip %s', async (_, body) => {
  await renderPart(
    <CareerMatchChip careerId="welder" />,
    'GET /career-matches',
    body,
  );

  expect(screen.queryByText(/You like/)).toBeNull();
});

test("a career's apprenticeships are listed", async () => {
  await renderPart(
    <CareerApprenticeships careerId="nurse" />,
    'GET /apprenticeships',
    { items: [STANDARD] },
  );

  expect(screen.getByText('Nursing associate')).toBeOnTheScreen();
});

test('a career without apprenticeships has no such section', async () => {
  await renderPart(
    <CareerApprenticeships careerId="judge" />,
    'GET /apprenticeships',
    { items: [] },
  );

  expect(screen.queryByText('Related apprenticeships')).toBeNull();
});
