import { act, fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../dev/fakeApi/FakeApi';
import { renderApp } from '../../support/renderApp';

async function fillSignInForm() {
  const device = await renderApp({ screen: 'SignIn', isSignedIn: false });
  fireEvent.changeText(
    await screen.findByLabelText('Email'),
    'sam@example.com',
  );
  fireEvent.changeText(screen.getByLabelText('Password'), 'three random words');
  return device;
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

test('wrong credentials show the error in the form', async () => {
  const { api } = await fillSignInForm();
  api.addRoute(
    'POST /auth/login',
    createErrorResponse(401, 'invalid_credentials', 'That password is wrong.'),
  );

  await pressButton('Sign in');

  expect(await screen.findByText('That password is wrong.')).toBeOnTheScreen();
});

test("ten seconds without an answer shows Can't connect, and a retry signs in", async () => {
  const { api } = await fillSignInForm();
  api.addRoute('POST /auth/login', () => new Promise(() => {}), 1);

  await pressButton('Sign in');
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  expect(screen.getByText(/Can't connect/)).toBeOnTheScreen();
  await pressButton('Try again');

  expect(await screen.findByText('Level 1')).toBeOnTheScreen();
});

test('sign-in sends the device details', async () => {
  const { api } = await fillSignInForm();

  await pressButton('Sign in');

  await screen.findByText('Level 1');
  expect(api.findRequests('POST', '/auth/login')[0].body).toHaveProperty(
    'device.model',
    'Test phone',
  );
});
