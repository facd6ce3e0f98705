import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../dev/fakeApi/FakeApi';
import { openDorm } from '../../support/dormRecords';

function pressInOrder(...labels: (string | RegExp)[]) {
  labels.forEach(label => fireEvent.press(screen.getByLabelText(label)));
}

const BUY_KITE = [
  'Wall spot 2: empty',
  'Kite, 15 coins',
  'Buy Kite for 15 coins',
];

test('a purchase shows in the room and the balance before the server answers', async () => {
  await openDorm();

  pressInOrder(...BUY_KITE);

  expect(await screen.findByLabelText('Wall spot 2: Kite')).toBeOnTheScreen();
  expect(screen.getByLabelText('5 coins')).toBeOnTheScreen();
});

test('a refused purchase is undone', async () => {
  const { api } = await openDorm();
  api.addRoute(
    'POST /dorm/purchases',
    createErrorResponse(409, 'not_enough_coins'),
  );

  pressInOrder(...BUY_KITE);

  expect(await screen.findByLabelText('20 coins')).toBeOnTheScreen();
  expect(screen.getByLabelText('Wall spot 2: empty')).toBeOnTheScreen();
});

test('an unaffordable decoration states the missing coins', async () => {
  await openDorm({ coins: 12 });

  pressInOrder('Wall spot 2: empty', 'Kite, 15 coins');

  expect(screen.getByText(/^3 more coins to go/)).toBeOnTheScreen();
});

test('a locked decoration states its requirement', async () => {
  await openDorm();

  pressInOrder('Wall spot 2: empty', 'Medal, Locked');

  expect(screen.getByText('Explore 10 careers.')).toBeOnTheScreen();
});

test('a moved decoration leaves its previous slot', async () => {
  await openDorm();

  pressInOrder('Wall spot 1: Poster', 'Move', 'Wall spot 3: empty');

  expect(await screen.findByLabelText('Wall spot 3: Poster')).toBeOnTheScreen();
  expect(screen.getByLabelText('Wall spot 1: empty')).toBeOnTheScreen();
});

test('slots of other zones are disabled during a move', async () => {
  await openDorm();

  pressInOrder('Wall spot 1: Poster', 'Move');

  expect(screen.getByLabelText('Floor spot 9: empty')).toBeDisabled();
});

test('a decoration can be put away', async () => {
  await openDorm();

  pressInOrder('Wall spot 1: Poster', 'Put away');

  expect(await screen.findByLabelText('Wall spot 1: empty')).toBeOnTheScreen();
});
