import { act, render } from '@testing-library/react-native';
import App from '../../App';
import type { RootRoutes } from '../../src/navigation/types';
import { createTestDevice, type TestDevice } from './createTestDevice';

interface RenderOptions {
  device?: TestDevice;
  screen?: keyof RootRoutes;
  params?: object;
  isSignedIn?: boolean;
}

/** Renders the app with `device.records.profile` signed in, on `screen` if one is given. */
export async function renderApp({
  device = createTestDevice(),
  screen,
  params,
  isSignedIn = true,
}: RenderOptions = {}) {
  if (isSignedIn) {
    const secret = {
      accessToken: 'access',
      refreshToken: 'refresh',
      userId: device.records.profile.id,
    };
    await device.services.keystore.writeSecret(JSON.stringify(secret));
  }
  const navigationState = screen && { routes: [{ name: screen, params }] };
  const { unmount } = render(
    <App services={device.services} initialNavigationState={navigationState} />,
  );
  // Lets the stored session be read.
  await act(async () => {});
  return { ...device, unmount };
}
