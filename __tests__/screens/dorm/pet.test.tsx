import { fireEvent, screen } from '@testing-library/react-native';
import { createPet, openDorm } from '../../support/dormRecords';
import { pressModalBack } from '../../support/pressModalBack';

async function submitAdoption(name: string) {
  fireEvent.press(screen.getByText('Adopt a pet'));
  fireEvent.changeText(await screen.findByLabelText("Pet's name"), name);
  fireEvent.press(screen.getByLabelText('Adopt this dragon'));
}

test('an adopted pet moves in before the server answers', async () => {
  await openDorm();

  await submitAdoption(' Pickle ');

  expect(await screen.findByText('Pickle is happy')).toBeOnTheScreen();
});

test('an adoption needs a name', async () => {
  await openDorm();

  await submitAdoption('  ');

  expect(await screen.findByText('Give your pet a name.')).toBeOnTheScreen();
});

test('the back button keeps an unsaved new name', async () => {
  await openDorm({ pet: createPet() });
  fireEvent.press(screen.getByLabelText(/Rename$/));
  fireEvent.changeText(await screen.findByLabelText("Pet's name"), 'Mochi');

  pressModalBack();
  fireEvent.press(await screen.findByLabelText(/Rename$/));

  expect(await screen.findByDisplayValue('Mochi')).toBeOnTheScreen();
});

test('a meal shows the pet eating and raises its happiness', async () => {
  await openDorm({ pet: createPet() });

  fireEvent.press(screen.getByLabelText('Feed Pickle for 5 coins'));

  expect(await screen.findByText('Pickle is munching')).toBeOnTheScreen();
  expect(screen.getByLabelText('Happiness: 80 of 100')).toBeOnTheScreen();
});

test('a pet that ate today has no Feed button', async () => {
  await openDorm({ pet: createPet({ lastFedAt: new Date().toISOString() }) });

  expect(screen.getByText('Fed today')).toBeOnTheScreen();
  expect(screen.queryByText('Feed')).toBeNull();
});

test('an unaffordable meal is not sent', async () => {
  const { api } = await openDorm({ coins: 3, pet: createPet() });

  fireEvent.press(screen.getByLabelText('Feed Pickle for 5 coins'));

  expect(await screen.findByText(/^2 more coins to go/)).toBeOnTheScreen();
  expect(api.findRequests('POST', '/pet')).toEqual([]);
});

test('no reminder is scheduled by default', async () => {
  const { services } = await openDorm({ pet: createPet() });

  expect(services.calls.map(call => call.name)).not.toContain('push.schedule');
});
