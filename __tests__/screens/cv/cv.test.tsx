import { fireEvent, screen } from '@testing-library/react-native';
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

  expect(screen.getByDisplayValue('Milk round')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Dog walking')).toBeOnTheScreen();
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
