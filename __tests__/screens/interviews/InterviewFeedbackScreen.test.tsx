import { fireEvent, screen } from '@testing-library/react-native';
import {
  createAttempt,
  createInterviewDevice,
} from '../../support/interviewRecords';
import { renderApp } from '../../support/renderApp';

function openFeedback(attempts = [createAttempt()]) {
  return renderApp({
    device: createInterviewDevice(attempts),
    screen: 'InterviewFeedback',
    params: { attemptId: 'attempt' },
  });
}

describe('InterviewFeedbackScreen', () => {
  it('reopens the question with the earlier answer to improve', async () => {
    await openFeedback();
    fireEvent.press(await screen.findByRole('button', { name: 'Improve it' }));

    expect(await screen.findByLabelText('Your story')).toHaveDisplayValue(
      'We made a cake.',
    );
  });

  it('shows help lines when the answer suggested distress', async () => {
    await openFeedback([createAttempt({ isSupportOffered: true })]);

    expect(await screen.findByText('Childline')).toBeOnTheScreen();
  });

  it('says so when the attempt no longer exists', async () => {
    await openFeedback([]);

    expect(
      await screen.findByText("That isn't here any more"),
    ).toBeOnTheScreen();
  });
});
