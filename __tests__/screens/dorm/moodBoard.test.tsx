import { fireEvent, screen } from '@testing-library/react-native';
import { createTestDevice } from '../../support/createTestDevice';
import { renderApp } from '../../support/renderApp';

async function openBoard(noteCount: number) {
  const device = createTestDevice();
  device.records.pins = Array.from({ length: noteCount }, (_, index) => ({
    id: `pin-${index}`,
    kind: 'note',
    refId: null,
    title: `Idea ${index}`,
    subtitle: 'Note',
    art: 'memo',
    createdAt: '2027-01-04T10:00:00Z',
  }));
  await renderApp({ device, screen: 'MoodBoard' });
  await screen.findByText(`${noteCount} of 30 pins`);
}

test('an empty board suggests where to find pins', async () => {
  await openBoard(0);

  expect(screen.getByText('Find a career')).toBeOnTheScreen();
});

test('a full board offers no new note', async () => {
  await openBoard(30);

  expect(screen.queryByLabelText('Add a note')).toBeNull();
  expect(screen.getByText(/Your mood board is full/)).toBeOnTheScreen();
});

test('closing the note sheet keeps the typed text', async () => {
  await openBoard(0);
  fireEvent.press(screen.getByLabelText('Add a note'));
  fireEvent.changeText(screen.getByLabelText('Your note'), 'Learn to weld');

  fireEvent.press(screen.getAllByLabelText('Close').at(-1)!);
  fireEvent.press(screen.getByLabelText('Add a note'));

  expect(await screen.findByDisplayValue('Learn to weld')).toBeOnTheScreen();
});

test('a note is deleted after a confirmation', async () => {
  await openBoard(1);

  fireEvent.press(screen.getByText('Idea 0'));
  fireEvent.press(screen.getByLabelText('Take it down'));
  fireEvent.press(screen.getByLabelText('Remove'));

  expect(await screen.findByText('0 of 30 pins')).toBeOnTheScreen();
});
