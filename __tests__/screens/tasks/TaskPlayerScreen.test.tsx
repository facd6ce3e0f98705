import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Activity } from '../../../src/api/generated/activitiesApi';
import type { StepAnswer } from '../../../src/api/generated/activityProgressApi';
import {
  createActivity,
  createActivityState,
} from '../../support/activityRecords';
import { countScreenRenders } from '../../support/countRenders';
import { createTestDevice } from '../../support/createTestDevice';
import { renderApp } from '../../support/renderApp';

type Step = Activity['steps'][number];

const SCENE: Step = { type: 'scene', text: 'Welcome to the newsroom.' };
const QUIZ: Step = {
  type: 'quiz',
  prompt: 'What comes first?',
  chart: null,
  document: null,
  options: ['Publish', 'Verify'],
  solution: [1],
  explanation: 'Check before you share.',
};
const CHOICE: Step = {
  type: 'choice',
  prompt: 'A caller has a claim.',
  solution: [1],
  options: [
    { text: 'Ignore it', outcome: 'You miss a story.', rating: 'fair' },
    { text: 'Ask for proof', outcome: 'She has emails.', rating: 'best' },
  ],
};
const ORDER: Step = {
  type: 'order',
  prompt: 'Order the work.',
  items: ['Edit', 'Write'],
  solution: [1, 0],
  explanation: 'Write, then edit.',
};
const SORT: Step = {
  type: 'sort',
  prompt: 'Sort the sources.',
  groups: ['Fact', 'Rumour'],
  items: ['A report', 'A whisper'],
  solution: [0, 1],
  explanation: 'Ask how they know.',
};
const WRITE: Step = {
  type: 'write',
  prompt: 'Write a headline.',
  modelAnswer: 'Pool shuts for repairs',
  criteria: ['Is accurate'],
  maxLength: 600,
};

async function renderPlayer(steps: Step[], answers: StepAnswer[] = []) {
  const activity = createActivity(steps);
  const device = createTestDevice();
  const state = createActivityState(activity.id, { answers });
  device.api.addRoute('GET /activities/{id}', { body: activity });
  device.api.addRoute('GET /activity-states', { body: { items: [state] } });
  device.api.addRoute('PUT /activities/{id}/answers', {
    body: { reward: null },
  });
  device.api.addRoute('POST /activities/{id}/completion', {
    body: { reward: null, score: 100, state },
  });
  const app = await renderApp({
    device,
    screen: 'TaskPlayer',
    params: { activityId: activity.id },
  });
  await screen.findByRole('progressbar', { name: /^Step/ });
  return app;
}

function pressButtons(...names: string[]): void {
  names.forEach(name => fireEvent.press(screen.getByRole('button', { name })));
}

function selectOption(name: string): void {
  fireEvent.press(screen.getByRole('radio', { name }));
}

test('a question cannot be checked without an answer', async () => {
  await renderPlayer([QUIZ]);

  expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled();
});

test.each([
  ['Verify', 'Spot on!'],
  ['Publish', 'Not quite'],
])('the answer "%s" gets "%s" and the explanation', async (option, verdict) => {
  await renderPlayer([QUIZ]);

  selectOption(option);
  pressButtons('Check');

  expect(screen.getByText(verdict)).toBeOnTheScreen();
  expect(screen.getByText('Check before you share.')).toBeOnTheScreen();
});

test('a choice shows what it led to, and what the other would have', async () => {
  await renderPlayer([CHOICE]);

  selectOption('Ignore it');
  pressButtons('See what happens');

  expect(screen.getByText('You miss a story.')).toBeOnTheScreen();
  expect(screen.getByText('She has emails.')).toBeOnTheScreen();
});

test('a numbered item can be taken out of the order', async () => {
  await renderPlayer([ORDER]);

  pressButtons('Edit', 'Edit, number 1', 'Write', 'Edit', 'Check');

  expect(screen.getByText('Spot on!')).toBeOnTheScreen();
});

test('a wrongly sorted card names its group', async () => {
  await renderPlayer([SORT]);

  pressButtons('Fact', 'Fact', 'Check');

  expect(screen.getByText('Goes in: Rumour')).toBeOnTheScreen();
});

test('a sorted card can be taken back', async () => {
  await renderPlayer([SORT]);

  pressButtons('Rumour', 'Rumour', 'Take back: A report', 'Fact', 'Check');

  expect(screen.getByText('Spot on!')).toBeOnTheScreen();
});

test('the model answer is hidden until the player has written theirs', async () => {
  await renderPlayer([WRITE]);
  expect(screen.queryByText('Pool shuts for repairs')).toBeNull();

  fireEvent.changeText(
    screen.getByLabelText('Your answer'),
    'Rust closes pool',
  );
  pressButtons('Compare answers');

  expect(screen.getByText('Pool shuts for repairs')).toBeOnTheScreen();
});

test('a keystroke in a started answer does not render the step', async () => {
  const getRenderCount = countScreenRenders();
  await renderPlayer([WRITE]);
  const field = screen.getByLabelText('Your answer');
  fireEvent.changeText(field, 'Rust closes pool');
  const renderCount = getRenderCount();

  fireEvent.changeText(field, 'Rust closes pools');

  expect(field).toHaveDisplayValue('Rust closes pools');
  expect(renderCount).toBeGreaterThan(0);
  expect(getRenderCount()).toBe(renderCount);
});

test('the player resumes after the saved answers', async () => {
  await renderPlayer([SCENE, QUIZ], [{ selection: [], text: '' }]);

  expect(screen.getByText('What comes first?')).toBeOnTheScreen();
});

test('finishing sends every answer for the server to score', async () => {
  const { api } = await renderPlayer([SCENE, QUIZ]);

  pressButtons('Continue');
  selectOption('Publish');
  pressButtons('Check', 'Finish');

  const answers = [
    { selection: [], text: '' },
    { selection: [0], text: '' },
  ];
  await waitFor(() =>
    expect(
      api.findRequests('POST', '/activities').map(request => request.body),
    ).toEqual([{ answers }]),
  );
});

test('the result counts only the scored steps', async () => {
  await renderPlayer([SCENE, QUIZ]);

  pressButtons('Continue');
  selectOption('Verify');
  pressButtons('Check', 'Finish');

  expect(await screen.findByText('1 of 1 spot on')).toBeOnTheScreen();
});
