import { act, fireEvent, screen } from '@testing-library/react-native';
import * as paperSectionModule from '../../../src/components/cv/CvPaperSection';
import { COMMIT_DELAY_MS } from '../../../src/hooks/useBufferedText';
import { setAppState } from '../../support/appState';
import {
  countScreenRenders,
  recordFieldRenders,
} from '../../support/countRenders';
import { createTestDevice } from '../../support/createTestDevice';
import { renderApp } from '../../support/renderApp';

const ENTRIES = [
  { id: 'first', title: 'Paper round', dates: '', details: '' },
  { id: 'second', title: 'Babysitting', dates: '', details: '' },
];
const CV = {
  layout: 'classic',
  fullName: '',
  contact: '',
  sections: [
    { kind: 'experience', text: '', entries: ENTRIES },
    { kind: 'profile', text: '', entries: [] },
  ],
};
const LIMITS = { maxLineLength: 80, maxTextLength: 600, maxEntryCount: 12 };

async function renderWorkshop() {
  const device = createTestDevice();
  device.api.addRoute('GET /cv', {
    body: { content: CV, revision: 1, limits: LIMITS },
  });
  device.api.addRoute('POST /cv/suggest', {
    body: { text: 'I am keen on art.', tips: [] },
  });
  return renderApp({ device, screen: 'CvWorkshop' });
}

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('the main button opens the first empty section', async () => {
  await renderWorkshop();

  await pressButton('Write your profile');

  expect(await screen.findByLabelText('About you')).toBeOnTheScreen();
});

test('a typed name is kept when its sheet is closed', async () => {
  await renderWorkshop();
  await pressButton('Edit name and contact details');

  fireEvent.changeText(screen.getByLabelText('Your name'), 'Siân Price');
  await pressButton('Close');

  expect(await screen.findByText('Siân Price')).toBeOnTheScreen();
});

test('an edit to one entry keeps an earlier edit to another', async () => {
  await renderWorkshop();
  await pressButton(/Paper round/);

  fireEvent.changeText(
    await screen.findByDisplayValue('Paper round'),
    'Milk round',
  );
  fireEvent.changeText(screen.getByDisplayValue('Babysitting'), 'Dog walking');
  act(() => jest.advanceTimersByTime(COMMIT_DELAY_MS));

  expect(screen.getByDisplayValue('Milk round')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Dog walking')).toBeOnTheScreen();
});

describe('typing in an entry', () => {
  async function openEntryTitle() {
    await renderWorkshop();
    await pressButton(/Paper round/);
    return screen.findByDisplayValue('Paper round');
  }

  test('renders no other field', async () => {
    const takeRenderedLabels = recordFieldRenders();
    const field = await openEntryTitle();
    takeRenderedLabels();

    fireEvent.changeText(field, 'Milk round');

    expect(takeRenderedLabels()).toEqual([field.props['aria-label']]);
  });

  test('renders neither its screen nor the Workshop behind it', async () => {
    const getRenderCount = countScreenRenders();
    const field = await openEntryTitle();
    const renderCount = getRenderCount();

    fireEvent.changeText(field, 'Milk round');

    expect(renderCount).toBeGreaterThan(0);
    expect(getRenderCount()).toBe(renderCount);
  });

  test('does not render the paper preview', async () => {
    const renderPreview = jest.spyOn(paperSectionModule, 'CvPaperSection');
    const field = await openEntryTitle();
    const renderCount = renderPreview.mock.calls.length;

    fireEvent.changeText(field, 'Milk round');

    expect(renderCount).toBeGreaterThan(0);
    expect(renderPreview).toHaveBeenCalledTimes(renderCount);
  });

  test('updates the paper preview after a pause', async () => {
    fireEvent.changeText(await openEntryTitle(), 'Milk round');

    act(() => jest.advanceTimersByTime(COMMIT_DELAY_MS));

    expect(screen.getByText('Milk round')).toBeOnTheScreen();
  });

  test('is saved at once when the field loses focus', async () => {
    const field = await openEntryTitle();
    fireEvent.changeText(field, 'Milk round');

    fireEvent(field, 'blur');

    expect(screen.getByText('Milk round')).toBeOnTheScreen();
  });

  test('is saved at once when the app goes to the background', async () => {
    fireEvent.changeText(await openEntryTitle(), 'Milk round');

    setAppState('background');

    expect(screen.getByText('Milk round')).toBeOnTheScreen();
  });

  test('is saved at once when the screen is closed', async () => {
    fireEvent.changeText(await openEntryTitle(), 'Milk round');

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(
      screen.getByRole('button', { name: /Milk round/ }),
    ).toBeOnTheScreen();
  });
});

test('closing an edited suggestion asks before discarding it', async () => {
  await renderWorkshop();
  await pressButton('Write your profile');
  await pressButton('Ask Glim how to start');

  fireEvent.changeText(
    await screen.findByLabelText('Suggested wording'),
    'I love art.',
  );
  await pressButton('Close');

  expect(await screen.findByText('Discard your edits?')).toBeOnTheScreen();
});
