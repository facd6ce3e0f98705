import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse } from '../../../dev/fakeApi/FakeApi';
import type { SavedLetter } from '../../../src/api/generated/lifeDesignApi';
import { createTestDevice } from '../../support/createTestDevice';
import { renderApp } from '../../support/renderApp';

const QUESTIONS = [
  {
    id: 'values',
    chapter: 'You today',
    prompt: 'What matters?',
    maxChoiceCount: 2,
    textPlaceholder: null,
    options: ['Fun', 'Family', 'Freedom'].map(label => ({
      id: label.toLowerCase(),
      label,
      art: 'compass',
    })),
  },
  {
    id: 'hope',
    chapter: 'Looking ahead',
    prompt: 'What do you hope for?',
    maxChoiceCount: 1,
    textPlaceholder: 'Anything',
    options: [],
  },
];
const LETTER = {
  id: 'letter-1',
  text: 'Dear me,\n\nIt went well.\n\nYou, at 25',
  createdAt: '2027-01-13T10:00:00Z',
};

function openLifeDesign(initialLetters: SavedLetter[] = []) {
  const device = createTestDevice();
  let items = initialLetters;
  device.api.addRoute('GET /life-design/questions', {
    body: { questions: QUESTIONS, maxAnswerLength: 200 },
  });
  device.api.addRoute('GET /letters', () => ({
    body: { items, totalCount: items.length, maxCount: 2 },
  }));
  device.api.addRoute('PUT /letters/{id}', (_, id) => {
    items = [{ ...LETTER, id }, ...items];
    return { body: { letter: items[0], reward: null } };
  });
  device.api.addRoute('DELETE /letters/{id}', () => {
    items = [];
    return { body: { reward: null } };
  });
  return renderApp({ device, screen: 'LifeDesign' });
}

async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function sendAnswers() {
  await pressControl('Picture my future');
  await pressControl('Fun', 'checkbox');
  await pressControl('Next');
  fireEvent.changeText(screen.getByPlaceholderText('Anything'), 'a boat');
  await pressControl('Send to my future self');
}

async function openSavedLetter() {
  const app = await openLifeDesign([LETTER]);
  await pressControl(/From you, at 25/);
  return app;
}

test('a new letter arrives sealed and opens on paper', async () => {
  await openLifeDesign();
  await sendAnswers();

  await pressControl('Open the letter');

  expect(screen.getByText('It went well.')).toBeOnTheScreen();
});

test('a question accepts no more than its number of choices', async () => {
  await openLifeDesign();
  await pressControl('Picture my future');

  for (const label of ['Fun', 'Family', 'Freedom']) {
    await pressControl(label, 'checkbox');
  }

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
});

test('answers that the server refuses are kept', async () => {
  const { api } = await openLifeDesign();
  api.addRoute(
    'PUT /letters/{id}',
    createErrorResponse(409, 'letter_limit_reached'),
  );
  await sendAnswers();

  await pressControl('See your letters');
  await pressControl('Carry on with my answers');
  await pressControl('Next');

  expect(screen.getByDisplayValue('a boat')).toBeOnTheScreen();
});

test('a letter is shared as its whole text', async () => {
  const { services } = await openSavedLetter();

  await pressControl('Share text');

  expect(services.calls).toContainEqual({
    name: 'share.shareText',
    argument: expect.objectContaining({ text: LETTER.text }),
  });
});

test('a letter is shared as an image', async () => {
  const { services } = await openSavedLetter();

  await pressControl('Share image');

  await waitFor(() =>
    expect(services.calls.map(({ name }) => name)).toContain(
      'share.shareImage',
    ),
  );
});

test('a failed capture shows a message', async () => {
  const { services } = await openSavedLetter();
  services.capture.captureView = () =>
    Promise.reject(new Error('Out of memory'));
  const button = await screen.findByRole('button', { name: 'Share image' });

  await act(async () => fireEvent.press(button));

  expect(await screen.findByText(/Sharing didn't work/)).toBeOnTheScreen();
});

test('a deleted letter leaves the list', async () => {
  await openSavedLetter();

  await pressControl('Delete letter');
  await pressControl('Delete');

  await screen.findByText('Picture my future');
  expect(screen.queryByText('Your letters')).toBeNull();
});

test('a full list says how to make room', async () => {
  await openLifeDesign([LETTER, { ...LETTER, id: 'letter-2' }]);

  expect(await screen.findByText(/Delete one to make room/)).toBeOnTheScreen();
});

test('going back a question keeps the typed answer', async () => {
  await openLifeDesign();
  await pressControl('Picture my future');
  await pressControl('Fun', 'checkbox');
  await pressControl('Next');
  fireEvent.changeText(screen.getByPlaceholderText('Anything'), 'a boat');

  await pressControl('Back');
  await pressControl('Next');

  expect(screen.getByDisplayValue('a boat')).toBeOnTheScreen();
});

test('sent answers leave no draft', async () => {
  await openLifeDesign();
  await sendAnswers();
  await screen.findByText("You've got post");

  await pressControl('Back');

  expect(await screen.findByText('Ask for a new letter')).toBeOnTheScreen();
});
