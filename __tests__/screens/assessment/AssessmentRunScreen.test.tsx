import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { countScreenRenders } from '../../support/countRenders';
import { createTestDevice } from '../../support/createTestDevice';
import { renderApp } from '../../support/renderApp';

function createStep(id: string) {
  return {
    id,
    title: id,
    text: `Question ${id}`,
    speaker: { name: 'Ms Okafor', art: 'robot' },
    options: [{ id: 'only', text: `Slide text ${id}`, reaction: null }],
  };
}

const scenario = {
  id: 'cycling',
  exercise: 'presentation',
  title: 'Cycling',
  brief: 'A brief',
  art: 'bicycle',
  durationSeconds: 90,
  chart: null,
  question: 'What first?',
  steps: [createStep('one'), createStep('two')],
};

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function openSlideBuilder() {
  const device = createTestDevice();
  device.api.addRoute('GET /assessment-scenarios', {
    body: { items: [scenario], totalCount: 1, maxAnswerLength: 2000 },
  });
  device.api.addRoute('GET /assessment-attempts', {
    body: { items: [], totalCount: 0 },
  });
  device.api.addRoute('POST /assessment-attempts', { body: { reward: null } });
  await renderApp({
    device,
    screen: 'AssessmentRun',
    params: { scenarioIds: [scenario.id] },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Begin' }));
  return device;
}

function chooseSlide(nextLabel: string) {
  fireEvent.press(screen.getByRole('radio'));
  pressButton(nextLabel);
}

async function openQuestion() {
  const device = await openSlideBuilder();
  chooseSlide('Next slide');
  chooseSlide('Take the stage');
  pressButton('Next slide');
  pressButton('Take a question');
  return device;
}

describe('AssessmentRunScreen', () => {
  it('needs a choice before the next slide', async () => {
    await openSlideBuilder();

    expect(screen.getByRole('button', { name: 'Next slide' })).toBeDisabled();
  });

  it('keeps a choice after going back to its slide', async () => {
    await openSlideBuilder();
    chooseSlide('Next slide');

    pressButton('Back');

    expect(screen.getByRole('radio', { name: 'Slide text one' })).toBeChecked();
  });

  it('does not render the exercise on a keystroke', async () => {
    const getRenderCount = countScreenRenders();
    await openQuestion();
    const renderCount = getRenderCount();

    fireEvent.changeText(screen.getByLabelText('Your reply'), 'Hello');

    expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('Hello');
    expect(renderCount).toBeGreaterThan(0);
    expect(getRenderCount()).toBe(renderCount);
  });

  it('hands in the typed reply', async () => {
    const { api } = await openQuestion();
    fireEvent.changeText(screen.getByLabelText('Your reply'), 'Bike racks');

    pressButton('Hand it in');

    await waitFor(() =>
      expect(
        api.findRequests('POST', '/assessment-attempts')[0]?.body,
      ).toMatchObject({ exercises: [{ reply: 'Bike racks' }] }),
    );
  });
});
