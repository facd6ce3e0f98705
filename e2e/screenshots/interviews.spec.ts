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
import { failRoute, goOffline, hangRoute } from '../support/network';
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

test('interview hub states', async ({ page }) => {
  const stopHanging = await hangRoute(page, '/interview-formats');
  await openScreen(page, 'InterviewRooms');
  await expect(page.getByText('Interview Rooms')).toBeVisible();
  await captureScreen(page, 'interviews-hub-loading');
  await stopHanging();

  const stopFailing = await failRoute(page, '/interview-formats');
  await openScreen(page, 'InterviewRooms');
  await expect(page.getByText("That didn't load")).toBeVisible();
  await captureScreen(page, 'interviews-hub-error');
  await stopFailing();

  await pressButton(page, 'Try again');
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
  await pressButton(page, 'Take the stage');
  await captureScreen(page, 'assessment-8-stage');
  await presentSlides(page);
  await captureScreen(page, 'assessment-9-question');
  await pressButton(page, 'Hand it in');
  await captureScreen(page, 'assessment-report');
});
