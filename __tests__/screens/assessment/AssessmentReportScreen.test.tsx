import { screen } from '@testing-library/react-native';
import { createTestDevice } from '../../support/createTestDevice';
import { renderApp } from '../../support/renderApp';

const REPORT = {
  score: 50,
  isFullRun: false,
  skills: [{ skill: 'communication', score: 50 }],
  exercises: [
    {
      scenarioId: 'cycling',
      exercise: 'presentation',
      title: 'Cycling',
      score: 50,
      findings: [],
      reply: 'A reply',
      modelAnswer: 'A model answer',
    },
  ],
};

async function openReport({ isSupportOffered }: { isSupportOffered: boolean }) {
  const device = createTestDevice();
  const attempt = {
    id: 'attempt',
    report: { ...REPORT, isSupportOffered },
    completedAt: '2027-01-04T10:00:00Z',
  };
  device.api.addRoute('GET /assessment-attempts', {
    body: { items: [attempt], totalCount: 1 },
  });
  await renderApp({
    device,
    screen: 'AssessmentReport',
    params: { attemptId: attempt.id },
  });
  await screen.findByText('Cycling');
}

describe('AssessmentReportScreen', () => {
  it('shows help lines when the reply suggested distress', async () => {
    await openReport({ isSupportOffered: true });

    expect(screen.getByText('Childline')).toBeOnTheScreen();
    expect(
      screen.getByText(/passed this answer to a moderator/),
    ).toBeOnTheScreen();
  });

  it('shows no help lines for an ordinary reply', async () => {
    await openReport({ isSupportOffered: false });

    expect(screen.queryByText('Childline')).toBeNull();
  });
});
