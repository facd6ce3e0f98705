import { testScreenStates } from '../support/captureStates';
import { skipCelebrations } from '../support/celebrations';
import { pressButton } from '../support/accountSteps';
import { signInAsNewStudent } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import {
  chooseSlides,
  fileMessage,
  fileMessages,
  presentSlides,
  rateAndSubmitAnswer,
  takeFurtherTurns,
  takeTurn,
  TEAMWORK_ANSWER,
} from '../support/interviewSteps';
import { openScreen } from '../support/navigation';
import { goOffline } from '../support/network';
import { expect, test } from '../support/test';

test.beforeEach(async ({ page }) => {
  await signInAsNewStudent(page);
});

test('interview rooms', async ({ page }) => {
  for (const formatId of [
    'competency',
    'strengths',
    'group',
    'technical',
    'video',
  ]) {
    await openScreen(page, 'InterviewLobby', { formatId });
    await expect(page.getByText('Questions', { exact: true })).toBeVisible();
    await captureScreen(page, `interviews-${formatId}-lobby`);
    await pressButton(page, 'Ask me a question');
    await expect(page.getByRole('timer')).toBeVisible();
    await captureScreen(page, `interviews-${formatId}-question`);
  }
  await pressButton(page, "I'm ready");
  await captureScreen(page, 'interviews-video-take');
  await pressButton(page, 'End my take');
  await captureScreen(page, 'interviews-video-notes');
});

test('interview feedback and history', async ({ page }) => {
  await openScreen(page, 'InterviewHistory');
  await expect(page.getByText('No answers yet')).toBeVisible();
  await captureScreen(page, 'interviews-history-empty');

  await openScreen(page, 'InterviewQuestion', {
    formatId: 'competency',
    promptId: 'teamwork',
  });
  await page
    .getByLabel('Your story')
    .fill('I am a good team player and I work hard.');
  await pressButton(page, 'Finish my answer');
  await page.getByRole('radio', { name: 'Good' }).click();
  await captureScreen(page, 'interviews-self-rating');
  await pressButton(page, 'Get my feedback');
  await expect(page.getByText('Needs more')).toBeVisible();
  await captureScreen(page, 'interviews-feedback-weak');

  await pressButton(page, 'Improve it');
  await page.getByLabel('Your story').fill(TEAMWORK_ANSWER);
  await rateAndSubmitAnswer(page);

  await expect(page.getByText('Situation')).toBeVisible();
  await captureScreen(page, 'interviews-feedback');

  await pressButton(page, 'Next one');
  await goOffline(page);
  await page
    .getByLabel('Your story')
    .fill('My bike broke so I fixed the chain.');
  await rateAndSubmitAnswer(page);
  await captureScreen(page, 'interviews-feedback-offline');
  await openScreen(page, 'InterviewHistory');
  await expect(page.getByText(/in 2 answers/)).toBeVisible();
  await captureScreen(page, 'interviews-history');
});

const FORMATS_PATH = '/interview-formats';
const SCENARIOS_PATH = '/assessment-scenarios';

testScreenStates([
  { name: 'interviews-hub', screen: 'InterviewRooms', path: FORMATS_PATH },
  {
    name: 'interviews-lobby',
    screen: 'InterviewLobby',
    params: { formatId: 'group' },
    path: FORMATS_PATH,
  },
  {
    name: 'interviews-question',
    screen: 'InterviewQuestion',
    params: { formatId: 'competency', promptId: 'teamwork' },
    path: FORMATS_PATH,
  },
  {
    name: 'interviews-feedback-read',
    screen: 'InterviewFeedback',
    params: { attemptId: 'unknown' },
    path: '/interview-attempts',
  },
  {
    name: 'interviews-history',
    screen: 'InterviewHistory',
    path: '/interview-attempts',
  },
  {
    name: 'assessment-centre',
    screen: 'AssessmentCentre',
    path: SCENARIOS_PATH,
  },
  {
    name: 'assessment-run',
    screen: 'AssessmentRun',
    params: { scenarioIds: ['unknown'] },
    path: SCENARIOS_PATH,
  },
  {
    name: 'assessment-report',
    screen: 'AssessmentReport',
    params: { attemptId: 'unknown' },
    path: '/assessment-attempts',
  },
]);

test('a report that no longer exists', async ({ page }) => {
  await openScreen(page, 'AssessmentReport', { attemptId: 'unknown' });
  await expect(page.getByText("That isn't here any more")).toBeVisible();
  await captureScreen(page, 'assessment-report-empty');
});

test('interview hub', async ({ page }) => {
  await openScreen(page, 'InterviewRooms');
  await expect(page.getByText('Competency')).toBeVisible();
  await captureScreen(page, 'interviews-hub');
});

test('assessment centre', async ({ page }) => {
  await openScreen(page, 'AssessmentCentre');
  await expect(page.getByText('Festival morning')).toBeVisible();
  await captureScreen(page, 'assessment-1-centre');
  await pressButton(page, 'Start the full assessment');
  await captureScreen(page, 'assessment-2-briefing');
  await pressButton(page, 'Begin');
  await fileMessage(page);
  await captureScreen(page, 'assessment-3-in-tray');
  await pressButton(page, /Small thing/);
  await captureScreen(page, 'assessment-4-message');
  await page.getByRole('button', { name: 'Close' }).last().click();
  await fileMessages(page, 4);
  await pressButton(page, 'Next exercise');
  await pressButton(page, 'Begin');
  await captureScreen(page, 'assessment-5-group');
  await takeTurn(page);
  await captureScreen(page, 'assessment-6-reaction');
  await takeFurtherTurns(page, 4);
  await pressButton(page, 'Next exercise');
  await pressButton(page, 'Begin');
  await captureScreen(page, 'assessment-7-slides');
  await chooseSlides(page);
  await captureScreen(page, 'assessment-7-slides-chosen');
  await pressButton(page, 'Take the stage');
  await captureScreen(page, 'assessment-8-stage');
  await presentSlides(page);
  await captureScreen(page, 'assessment-9-question');
  await pressButton(page, 'Hand it in');
  await skipCelebrations(page);
  await captureScreen(page, 'assessment-report');
  await pressButton(page, 'Done');
  await page.getByText('Or practise one').hover();
  await page.mouse.wheel(0, 2000);
  await expect(page.getByText('Your reports')).toBeVisible();
  await captureScreen(page, 'assessment-reports');
});
