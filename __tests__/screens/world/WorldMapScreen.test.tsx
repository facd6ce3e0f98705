import { act, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../dev/fakeApi/FakeApi';
import { createTestDevice } from '../../support/createTestDevice';
import { renderApp } from '../../support/renderApp';

const STORAGE_WRITE_TIME_MS = 5000;

test('the map draws from storage before the server answers', async () => {
  const device = createTestDevice();
  device.records.world.nextUp = {
    title: 'Paramedic',
    art: 'ambulance',
    target: { screen: 'CareerProfile', id: 'paramedic' },
  };
  const { unmount } = await renderApp({ device });
  await screen.findByText(/Paramedic/);
  await act(() => jest.advanceTimersByTimeAsync(STORAGE_WRITE_TIME_MS));
  unmount();
  for (const route of ['GET /me', 'GET /world']) {
    device.api.addRoute(route, () => new Promise(() => {}));
  }

  await renderApp({ device });

  expect(screen.getByText(/Paramedic/)).toBeOnTheScreen();
});

test('the islands stay open when the totals fail to load', async () => {
  const device = createTestDevice();
  device.api.addRoute('GET /world', createErrorResponse(500, 'internal_error'));

  await renderApp({ device });

  expect(await screen.findByText("Your level didn't load")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Career City' })).toBeOnTheScreen();
});
