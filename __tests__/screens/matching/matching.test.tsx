import { act, fireEvent, screen } from '@testing-library/react-native';
import { createCareer } from '../../../dev/fakeApi/records';
import { createTestDevice } from '../../support/createTestDevice';
import { renderApp } from '../../support/renderApp';

const CARDS = [
  { id: 'fix', interest: 'realistic', art: 'bicycle', text: 'Fix a bike' },
  { id: 'teach', interest: 'social', art: 'books', text: 'Teach a friend' },
];
const RESULT = {
  completedAt: '2027-01-13T10:00:00Z',
  scores: [
    { interest: 'realistic', score: 75 },
    { interest: 'social', score: 100 },
  ],
  topInterests: [{ interest: 'social', likedCardTexts: ['Teach a friend'] }],
  matches: [
    {
      career: createCareer(),
      careerSummary: 'Treats people.',
      strength: 'great',
      sharedInterests: ['social', 'realistic'],
    },
  ],
  surprises: [],
  interestByCareerId: { paramedic: 'social' },
};

function openMatching(initialResult: object | null = null) {
  const device = createTestDevice();
  let result = initialResult;
  device.api.addRoute('GET /interest-quiz', { body: { cards: CARDS } });
  device.api.addRoute('GET /career-matches', () => ({ body: { result } }));
  device.api.addRoute('PUT /interest-quiz/answers', () => {
    result = RESULT;
    return { body: { result, reward: null } };
  });
  return renderApp({ device, screen: 'CareerMatching' });
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function startQuiz() {
  const app = await openMatching();
  await pressButton('Start swiping');
  await screen.findByText('Fix a bike');
  return app;
}

test('the buttons answer the cards without a swipe', async () => {
  const { api } = await startQuiz();

  await pressButton('Maybe');
  await pressButton('Yes!');

  await screen.findByText('Your best matches');
  expect(
    api.findRequests('PUT', '/interest-quiz').map(({ body }) => body),
  ).toEqual([{ answers: { fix: 'maybe', teach: 'yes' } }]);
});

test('undo shows the previous card again', async () => {
  await startQuiz();
  await pressButton('Yes!');

  await pressButton('Undo last answer');

  expect(screen.getByText('Fix a bike')).toBeOnTheScreen();
});

test('a closed quiz resumes at the same card', async () => {
  await startQuiz();
  await pressButton('Yes!');

  await pressButton('Close');
  await pressButton('Carry on swiping');

  expect(await screen.findByText('Card 2 of 2')).toBeOnTheScreen();
});

test('a quiz finished offline says that the answers are saved', async () => {
  const { setOnline } = await startQuiz();
  act(() => setOnline(false));

  await pressButton('Yes!');
  await pressButton('Not me');

  expect(await screen.findByText('Your answers are saved')).toBeOnTheScreen();
});

test('a match says which interests it shares', async () => {
  await openMatching(RESULT);

  expect(
    await screen.findByText('You like helping people and hands-on work'),
  ).toBeOnTheScreen();
});

test('the chart gives its scores to a screen reader', async () => {
  await openMatching(RESULT);

  expect(await screen.findByLabelText(/Doer 75, Helper 100/)).toBeOnTheScreen();
});

test('equal scores suggest another try in place of matches', async () => {
  await openMatching({ ...RESULT, topInterests: [], matches: [] });

  expect(await screen.findByText(/no career stands out yet/)).toBeOnTheScreen();
});
