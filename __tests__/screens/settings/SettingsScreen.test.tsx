import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createErrorResponse,
  type FakeResponse,
} from '../../../dev/fakeApi/FakeApi';
import { createProfile } from '../../../dev/fakeApi/records';
import { createTestDevice } from '../../support/createTestDevice';
import { renderApp } from '../../support/renderApp';

async function openSettings(device = createTestDevice()) {
  await renderApp({ device, screen: 'Settings' });
  await screen.findByText('Your data');
  return device;
}

async function submitDeletion(response: FakeResponse) {
  const device = createTestDevice();
  device.api.addRoute('POST /account/deletion', response);
  await renderApp({ device, screen: 'DeleteAccount' });
  fireEvent.changeText(
    await screen.findByLabelText('Enter your password to continue'),
    'a-password',
  );
  fireEvent.press(screen.getByRole('button', { name: 'Delete my account' }));
  fireEvent.press(await screen.findByText('Yes, delete everything'));
  return device;
}

function enablePetReminder() {
  return act(async () =>
    fireEvent(screen.getByLabelText('Pet reminder'), 'valueChange', true),
  );
}

test('help lines work offline', async () => {
  const device = await openSettings();
  act(() => device.setOnline(false));

  fireEvent.press(screen.getByText('Help lines'));
  fireEvent.press(await screen.findByText('Call 0800 1111'));

  expect(device.services.calls).toContainEqual({
    name: 'links.openUrl',
    argument: 'tel:08001111',
  });
});

test('a device that cannot call says what to do instead', async () => {
  const device = createTestDevice();
  device.services.links.openUrl = () =>
    Promise.reject(new Error('No handler for tel:'));
  await renderApp({ device, screen: 'HelpLines' });

  fireEvent.press(await screen.findByText('Call 999'));

  expect(
    await screen.findByText(/This device can't call or text/),
  ).toBeOnTheScreen();
});

test('the pet reminder turns on when notifications are allowed', async () => {
  await openSettings();

  await enablePetReminder();

  expect(screen.getByLabelText('Pet reminder')).toBeChecked();
});

test('the pet reminder stays off when notifications are refused', async () => {
  const device = createTestDevice();
  device.services.push.requestPermission = async () => false;
  await openSettings(device);

  await enablePetReminder();

  expect(screen.getByLabelText('Pet reminder')).not.toBeChecked();
  expect(
    screen.getByText(/Notifications are off for this app/),
  ).toBeOnTheScreen();
});

test('staff get the school chat switch and no game settings', async () => {
  const device = createTestDevice();
  const school = {
    name: 'Harbour Academy',
    code: 'AB3K9X',
    regionCode: 'wales',
  } as const;
  device.records.profile = createProfile({
    role: 'teacher',
    houseId: null,
    school,
  });
  device.api.addRoute('GET /chat/school', {
    body: { isOpen: true, hasModerator: true },
  });

  await openSettings(device);

  expect(
    await screen.findByLabelText('Students can use school rooms'),
  ).toBeChecked();
  expect(screen.queryByText('Pet reminder')).toBeNull();
});

test('check 12: deletion signs out and forgets the tokens', async () => {
  const { services } = await submitDeletion({});

  expect(await screen.findByText(/Your account is closed/)).toBeOnTheScreen();
  expect(await services.keystore.readSecret()).toBeNull();
});

test('a wrong password is shown beside its field', async () => {
  await submitDeletion(
    createErrorResponse(403, 'wrong_password', 'Refused.', {
      password: 'Wrong password.',
    }),
  );

  expect(await screen.findByText('Wrong password.')).toBeOnTheScreen();
});

test('a forced password change leads to the World Map', async () => {
  const device = createTestDevice();
  device.records.profile = createProfile({ mustChangePassword: true });
  device.api.addRoute('POST /account/password', {
    body: {
      accessToken: 'new-access',
      refreshToken: 'new-refresh',
      user: createProfile(),
    },
  });
  await renderApp({ device });

  fireEvent.changeText(
    await screen.findByLabelText('Password from your teacher'),
    'temporary',
  );
  fireEvent.changeText(
    screen.getByLabelText('New password'),
    'green-heron-compass',
  );
  fireEvent.press(screen.getByText('Save password'));

  expect(await screen.findByText('Career City')).toBeOnTheScreen();
});
