import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestDevice } from '../../support/createTestDevice';
import { REQUIREMENT } from '../../support/dormRecords';
import { renderApp } from '../../support/renderApp';

function createOption(value: string, name: string, overrides = {}) {
  return {
    category: 'top',
    value,
    name,
    isHeadwear: false,
    isNew: false,
    requirement: null,
    ...overrides,
  };
}

async function openStudio({ isNew = false } = {}) {
  const device = createTestDevice();
  const options = [
    createOption('bun', 'Bun', { isNew }),
    createOption('frida', 'Flower crown', { requirement: REQUIREMENT }),
  ];
  device.api.addRoute('GET /avatar-studio', {
    body: { avatar: device.records.profile.avatar, options },
  });
  device.api.addRoute('PUT /avatar-studio/avatar', { status: 503 });
  device.api.addRoute('POST /avatar-studio/visits', { status: 503 });
  const app = await renderApp({ device, screen: 'AvatarStudio' });
  await screen.findByText('Hairstyle');
  return app;
}

test('saving sends the chosen option', async () => {
  const { api } = await openStudio();

  fireEvent.press(screen.getByLabelText('Bun'));
  fireEvent.press(screen.getByLabelText('Save my look'));

  await waitFor(() =>
    expect(api.findRequests('PUT', '/avatar-studio')[0].body).toHaveProperty(
      'top',
      'bun',
    ),
  );
});

test('a locked option shows its requirement and progress', async () => {
  await openStudio();

  expect(screen.getByText('Explore 10 careers.')).toBeOnTheScreen();
  expect(screen.getByLabelText('4 of 10')).toBeOnTheScreen();
});

test('a locked option can be previewed but not saved', async () => {
  await openStudio();

  fireEvent.press(screen.getByText('Flower crown'));

  expect(screen.getByText('Just trying on: Flower crown')).toBeOnTheScreen();
  expect(screen.getByLabelText('Save my look')).toBeDisabled();
});

test('a new option stays marked after the visit is reported', async () => {
  const { api } = await openStudio({ isNew: true });

  await waitFor(() =>
    expect(api.findRequests('POST', '/avatar-studio/visits')).toHaveLength(1),
  );

  expect(screen.getByLabelText('Bun, New')).toBeOnTheScreen();
});
