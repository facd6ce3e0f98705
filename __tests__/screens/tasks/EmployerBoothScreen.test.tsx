import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../dev/fakeApi/FakeApi';
import type { BoothQuestion } from '../../../src/api/generated/employersApi';
import { EMPLOYER } from '../../support/activityRecords';
import { createTestDevice } from '../../support/createTestDevice';
import { renderApp } from '../../support/renderApp';

const QUESTION_TEXT = 'Do I need a degree?';

async function renderBooth(items: BoothQuestion[] = [], remainingCount = 5) {
  const device = createTestDevice();
  device.api.addRoute('GET /employers', {
    body: { items: [{ ...EMPLOYER, isVisited: true }] },
  });
  device.api.addRoute('GET /employers/{id}/questions', {
    body: { items, remainingCount, maxLength: 300 },
  });
  const app = await renderApp({
    device,
    screen: 'EmployerBooth',
    params: { employerId: EMPLOYER.id },
  });
  await screen.findByRole('button', { name: 'Ask a question' });
  return app;
}

function openQuestionSheet(): void {
  fireEvent.press(screen.getByRole('button', { name: 'Ask a question' }));
}

function sendQuestion(): void {
  openQuestionSheet();
  fireEvent.changeText(screen.getByLabelText('Your question'), QUESTION_TEXT);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

test('an answer says who gave it', async () => {
  const answer = {
    text: 'No.',
    moderatorName: 'Ms Adair',
    isFromSchool: true,
    answeredAt: '2027-01-13T10:00:00Z',
  };

  await renderBooth([
    {
      id: '1',
      text: QUESTION_TEXT,
      state: 'answered',
      isOwn: false,
      offersHelp: false,
      answer,
    },
  ]);

  expect(
    screen.getByText(/Ms Adair, a moderator at your school/),
  ).toBeOnTheScreen();
});

test('a question asked offline shows at once as private', async () => {
  const { api } = await renderBooth();
  api.isReachable = false;

  sendQuestion();

  expect(
    await screen.findByText('Private until a moderator answers'),
  ).toBeOnTheScreen();
});

test('a refused question is kept as a draft', async () => {
  const { api } = await renderBooth();
  api.addRoute(
    'POST /employers/{id}/questions',
    createErrorResponse(403, 'muted', 'You are muted.'),
  );

  sendQuestion();
  await screen.findByText('You are muted.');
  openQuestionSheet();

  expect(await screen.findByDisplayValue(QUESTION_TEXT)).toBeOnTheScreen();
});

test('the limit on waiting questions is explained', async () => {
  await renderBooth([], 0);

  openQuestionSheet();

  expect(screen.getByText(/You can ask more once/)).toBeOnTheScreen();
});
