import { countScreenRenders } from '../../support/countRenders';
import * as textFieldModule from '../../../src/components/forms/TextField';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { InterviewAttemptDetail } from '../../../src/api/generated/interviewsApi';
import {
  createAttempt,
  createInterviewDevice,
} from '../../support/interviewRecords';
import { renderApp } from '../../support/renderApp';

async function openQuestion(
  formatId: string,
  device = createInterviewDevice(),
) {
  await renderApp({
    device,
    screen: 'InterviewQuestion',
    params: { formatId, promptId: 'one' },
  });
  await screen.findByText('Question one');
  return device;
}

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function submitStory(text: string) {
  fireEvent.changeText(screen.getByLabelText('Your story'), text);
  pressButton('Finish my answer');
  fireEvent.press(screen.getByRole('radio', { name: 'OK' }));
  pressButton('Get my feedback');
}

describe('InterviewQuestionScreen', () => {
  it('cannot finish an answer of spaces', async () => {
    await openQuestion('competency');
    fireEvent.changeText(screen.getByLabelText('Your story'), '   ');

    expect(
      screen.getByRole('button', { name: 'Finish my answer' }),
    ).toBeDisabled();
  });

  it('adds a sentence starter after the typed text', async () => {
    await openQuestion('competency');
    fireEvent.changeText(
      screen.getByLabelText('Your story'),
      'We made a cake.',
    );
    pressButton(/^Result/);

    expect(screen.getByLabelText('Your story')).toHaveDisplayValue(
      'We made a cake. In the end, ',
    );
  });

  it('does not render the room on a keystroke', async () => {
    const getRenderCount = countScreenRenders();
    await openQuestion('competency');
    const renderCount = getRenderCount();

    fireEvent.changeText(screen.getByLabelText('Your story'), 'Hello');

    expect(screen.getByLabelText('Your story')).toHaveDisplayValue('Hello');
    expect(renderCount).toBeGreaterThan(0);
    expect(getRenderCount()).toBe(renderCount);
  });

  it('renders only the step that is being typed', async () => {
    const renderField = jest.spyOn(textFieldModule, 'TextField');
    await openQuestion('technical');
    renderField.mockClear();

    fireEvent.changeText(screen.getByLabelText('Step 2'), 'Check the cable');

    expect(renderField.mock.calls.map(([{ label }]) => label)).toEqual([
      'Step 2',
    ]);
  });

  it('restores the answer after the screen is closed', async () => {
    const device = createInterviewDevice();
    const params = { formatId: 'competency', promptId: 'one' };
    const { unmount } = await renderApp({
      device,
      screen: 'InterviewQuestion',
      params,
    });
    fireEvent.changeText(await screen.findByLabelText('Your story'), 'We made');
    await act(() => jest.advanceTimersByTimeAsync(1000));
    unmount();

    await openQuestion('competency', device);

    expect(screen.getByLabelText('Your story')).toHaveDisplayValue('We made');
  });

  it('keeps the answer when time runs out', async () => {
    await openQuestion('competency');
    fireEvent.changeText(screen.getByLabelText('Your story'), 'We made');
    act(() => jest.advanceTimersByTime(11_000));

    expect(screen.getByText("Time's up")).toBeOnTheScreen();
    expect(screen.getByLabelText('Your story')).toHaveDisplayValue('We made');
  });

  it('swaps a strengths card for the next one', async () => {
    await openQuestion('strengths');
    pressButton('Swap card');

    expect(await screen.findByText('Question two')).toBeOnTheScreen();
  });

  it('starts the video take when the preparation runs out', async () => {
    await openQuestion('video');
    act(() => jest.advanceTimersByTime(5000));

    expect(screen.getByText('Speak now')).toBeOnTheScreen();
  });

  it('shows the feedback that the server returns', async () => {
    const device = await openQuestion('competency');
    device.api.addRoute('POST /interview-attempts', ({ body }) => {
      const attempt = createAttempt(body as Partial<InterviewAttemptDetail>);
      device.api.addRoute('GET /interview-attempts', {
        body: { items: [attempt], totalCount: 1, practisedPrompts: [] },
      });
      return { body: { attempt, reward: null } };
    });
    submitStory('We made a cake.');

    expect(await screen.findByText('“We made a cake.”')).toBeOnTheScreen();
  });

  it('shows the model answer while an offline answer waits', async () => {
    const device = await openQuestion('competency');
    act(() => device.setOnline(false));
    submitStory('We made a cake.');

    expect(await screen.findByText('Saved on this device')).toBeOnTheScreen();
    expect(screen.getByText('A model answer')).toBeOnTheScreen();
  });
});
