import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import * as screenModule from '../../../src/components/layout/Screen';
import { colors } from '../../../src/theme/tokens';
import { createStudio } from '../../support/courseRecords';
import { createTestDevice } from '../../support/createTestDevice';
import { renderApp } from '../../support/renderApp';

async function openStudio(motivation: string, studies = '') {
  const device = createTestDevice();
  device.api.addRoute('GET /statement/studio', { body: createStudio() });
  device.api.addRoute('GET /statement', {
    body: { revision: 1, content: { motivation, studies, experience: '' } },
  });
  await renderApp({ device, screen: 'StatementStudio' });
  return { device, field: await screen.findByLabelText('About motivation') };
}

test('an emoji as the 4,000th character is kept and turns the counter red', async () => {
  const text = 'a'.repeat(3999);
  const { field } = await openStudio(text);

  fireEvent.changeText(field, `${text}\u{1F600}`);

  expect(screen.getByText('4,000 / 4,000')).toHaveStyle({
    color: colors.error,
  });
});

test('a two-part emoji after 3,999 characters leaves the text intact', async () => {
  const text = 'a'.repeat(3999);
  const { field } = await openStudio(text);

  fireEvent.changeText(field, `${text}\u{1F44D}\u{1F3FD}`);

  expect(field).toHaveDisplayValue(text);
});

test('a paste past the limit leaves the text intact and says by how much', async () => {
  const half = 'a'.repeat(1950);
  const { field } = await openStudio(half + half);

  fireEvent.changeText(field, half + 'b'.repeat(300) + half);

  expect(field).toHaveDisplayValue(half + half);
  expect(screen.getByText(/200 characters over the limit/)).toBeOnTheScreen();
});

test('a keystroke does not render the screen around the editor', async () => {
  const renderScreen = jest.spyOn(screenModule, 'Screen');
  const { field } = await openStudio('Hell');
  const renderCount = renderScreen.mock.calls.length;

  fireEvent.changeText(field, 'Hello');

  expect(screen.getByText('5 / 4,000')).toBeOnTheScreen();
  expect(renderCount).toBeGreaterThan(0);
  expect(renderScreen).toHaveBeenCalledTimes(renderCount);
});

test('the counter adds up all the answers', async () => {
  await openStudio('abc', 'de');

  expect(screen.getByText('5 / 4,000')).toBeOnTheScreen();
});

test('a rubric item is locked until its answer has some text', async () => {
  await openStudio('Too short', 'a'.repeat(500));

  fireEvent.press(screen.getByText('Checklist'));

  expect(screen.getByRole('checkbox', { name: /I open well/ })).toBeDisabled();
});

test('sharing sends each written answer under its question', async () => {
  const { device } = await openStudio('One', 'Two');

  fireEvent.press(screen.getByLabelText('Share statement'));

  expect(device.services.calls).toContainEqual({
    name: 'share.shareText',
    argument: expect.objectContaining({
      text: 'About motivation\nOne\n\nAbout studies\nTwo',
    }),
  });
});

test('the keyboard takes the place of the tabs, and the field stays mounted', async () => {
  const { field } = await openStudio('abc');

  act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', {
      endCoordinates: { height: 300 },
    }),
  );

  expect(screen.queryAllByRole('tab')).toEqual([]);
  expect(field).toBeOnTheScreen();
});
