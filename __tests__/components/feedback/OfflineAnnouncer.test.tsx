import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderApp } from '../../support/renderApp';

test('losing the connection is announced once', async () => {
  const { setOnline } = await renderApp();
  await screen.findByText('Career City');
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

  act(() => setOnline(false));

  const messages = announce.mock.calls.map(([message]) => message);
  expect(messages.filter(message => /offline/.test(message))).toHaveLength(1);
});
