import { screen } from '@testing-library/react-native';
import type { GuideConversation } from '../../../src/api/generated/guideApi';
import { createTestDevice } from '../../support/createTestDevice';
import { renderApp } from '../../support/renderApp';

function openGuide(overrides: Partial<GuideConversation>) {
  const device = createTestDevice();
  const body = {
    items: [],
    totalCount: 0,
    remainingCount: 50,
    usesModel: false,
    starterQuestions: [],
    maxMessageLength: 500,
    ...overrides,
  };
  device.api.addRoute('GET /guide/messages', { body });
  return renderApp({ device, screen: 'Tabs', params: { screen: 'Guide' } });
}

test('at the daily limit a friendly notice shows and the student can still write', async () => {
  await openGuide({ remainingCount: 0 });

  expect(await screen.findByText(/ready again tomorrow/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toBeOnTheScreen();
});

test('with a language model the screen says that AI writes the answers', async () => {
  await openGuide({ usesModel: true });

  expect(await screen.findByText(/Written by AI/)).toBeOnTheScreen();
});
