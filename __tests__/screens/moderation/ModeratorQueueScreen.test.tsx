import { fireEvent, screen } from '@testing-library/react-native';
import { createQueueItem } from '../../../dev/fakeApi/chatRecords';
import { createErrorResponse } from '../../../dev/fakeApi/FakeApi';
import { createProfile } from '../../../dev/fakeApi/records';
import { createTestDevice } from '../../support/createTestDevice';
import { renderApp } from '../../support/renderApp';

const DECISIONS_PATH = '/moderation/items/item-1/decisions';

async function openItem(overrides = {}) {
  const item = createQueueItem(overrides);
  const device = createTestDevice();
  device.records.profile = createProfile({ role: 'moderator', houseId: null });
  device.api.addRoute('GET /moderation/items', {
    body: { items: [item], totalCount: 1 },
  });
  device.api.addRoute('GET /moderation/items/item-1', { body: item });
  device.api.addRoute(`POST ${DECISIONS_PATH}`, () => {
    device.api.addRoute('GET /moderation/items', {
      body: { items: [], totalCount: 0 },
    });
    return { body: item };
  });
  await renderApp({ device });
  fireEvent.press(await screen.findByText(item.text));
  await screen.findByText('Signs in as student1');
  return device;
}

test('a decision returns to the updated queue', async () => {
  const { api } = await openItem();

  fireEvent.press(screen.getByText('Hide'));

  expect(await screen.findByText('All clear')).toBeOnTheScreen();
  expect(api.findRequests('POST', DECISIONS_PATH)[0].body).toEqual({
    decision: 'hide',
  });
});

test('sharing an urgent message asks first', async () => {
  const { api } = await openItem({ isUrgent: true, reasons: ['distress'] });

  fireEvent.press(screen.getByText('Approve'));

  expect(await screen.findByText('Show this to the room?')).toBeOnTheScreen();
  expect(api.findRequests('POST', DECISIONS_PATH)).toEqual([]);
});

test('a refused decision shows why', async () => {
  const { api } = await openItem();
  api.addRoute(
    `POST ${DECISIONS_PATH}`,
    createErrorResponse(409, 'already_decided', 'Already decided.'),
  );

  fireEvent.press(screen.getByText('Approve'));

  expect(await screen.findByText('Already decided.')).toBeOnTheScreen();
});
