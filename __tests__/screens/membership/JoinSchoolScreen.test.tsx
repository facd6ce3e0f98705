import { screen } from '@testing-library/react-native';
import { createTestDevice } from '../../support/createTestDevice';
import { renderApp } from '../../support/renderApp';

function openSchool(overrides: object) {
  const device = createTestDevice();
  const school = {
    name: 'Harbourside Academy',
    className: null,
    teacherName: null,
    isConfirmed: false,
    firstName: '',
    lastName: '',
    ...overrides,
  };
  device.api.addRoute('GET /membership', {
    body: { school, lastPasswordReset: null },
  });
  return renderApp({ device, screen: 'JoinSchool' });
}

test('a member without a class is asked for a class code', async () => {
  await openSchool({ className: null });

  expect(
    await screen.findByRole('button', { name: 'Enter a class code' }),
  ).toBeOnTheScreen();
});

test('an unconfirmed member is told that the wait is for a teacher', async () => {
  await openSchool({ isConfirmed: false });

  expect(
    await screen.findByLabelText(/^Now: Waiting for a teacher/),
  ).toBeOnTheScreen();
});
