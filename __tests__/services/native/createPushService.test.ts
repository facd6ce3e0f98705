import notifee, { RepeatFrequency } from '@notifee/react-native';
import { createPushService } from '../../../src/services/native/createPushService';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const reminder = { id: 'pet', title: 'Snack time', body: 'Say hello.' };
const now = new Date(2027, 0, 10, 18);
const earlierToday = new Date(2027, 0, 10, 16).getTime();

beforeEach(() => {
  jest.clearAllMocks();
  jest.setSystemTime(now);
});

it('schedules a future reminder at its timestamp', async () => {
  const timestamp = new Date(2027, 1, 1, 9).getTime();

  await createPushService().schedule({ ...reminder, timestamp });

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining(reminder),
    expect.objectContaining({ timestamp }),
  );
});

it('starts a daily reminder tomorrow when its time has passed', async () => {
  await createPushService().schedule({
    ...reminder,
    timestamp: earlierToday,
    repeatsDaily: true,
  });

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    expect.anything(),
    expect.objectContaining({
      timestamp: new Date(2027, 0, 11, 16).getTime(),
      repeatFrequency: RepeatFrequency.DAILY,
    }),
  );
});

it('skips a single reminder whose time has passed', async () => {
  await createPushService().schedule({ ...reminder, timestamp: earlierToday });

  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});
