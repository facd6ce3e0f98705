import { pressButton } from '../support/accountSteps';
import { signInAsNewStudent } from '../support/accounts';
import {
  chooseSlides,
  fileMessages,
  presentSlides,
  rateAndSubmitAnswer,
  takeFurtherTurns,
  takeTurn,
  TEAMWORK_ANSWER,
} from '../support/interviewSteps';
import { openScreen } from '../support/navigation';
import { goOffline, goOnline } from '../support/network';
import { expect, test } from '../support/test';

const RESULT_QUOTE = '“In the end we came second out of 12 teams.”';

test.beforeEach(async ({ page }) => {
  await signInAsNewStudent(page);
});

test('a competency answer gets feedback that quotes it', async ({ page }) => {
  await openScreen(page, 'InterviewRooms');
  await pressButton(page, /^Competency/);
  await pressButton(page, 'Ask me a question');
  await page.getByLabel('Your story').fill(TEAMWORK_ANSWER);
  await rateAndSubmitAnswer(page);

  await expect(page.getByText(RESULT_QUOTE).first()).toBeVisible();
});

test('a nonsense strengths answer gets no score', async ({ page }) => {
  await openScreen(page, 'InterviewQuestion', {
    formatId: 'strengths',
    promptId: 'energy',
  });
  await page
    .getByLabel('Your first honest answer')
    .fill('sdfg hjkl qwrt zxcv bnm dfgh');
  await rateAndSubmitAnswer(page);

  await expect(page.getByText('No score yet')).toBeVisible();
});

test('a video answer goes from preparation to a take to notes', async ({
  page,
}) => {
  await openScreen(page, 'InterviewQuestion', {
    formatId: 'video',
    promptId: 'different-people',
  });
  await pressButton(page, "I'm ready");
  await pressButton(page, 'End my take');
  await page.getByLabel('What did you say?').fill(TEAMWORK_ANSWER);
  await rateAndSubmitAnswer(page);

  await expect(page.getByText(RESULT_QUOTE).first()).toBeVisible();
});

test('an unkind group answer is told its effect', async ({ page }) => {
  await openScreen(page, 'InterviewQuestion', {
    formatId: 'group',
    promptId: 'advert',
  });
  await page
    .getByLabel('Your turn to speak')
    .fill('Zara that is stupid and we should use a footballer.');
  await rateAndSubmitAnswer(page);

  await expect(page.getByText(/This would shut someone down/)).toBeVisible();
});

test('a technical answer is sent as numbered steps', async ({ page }) => {
  await openScreen(page, 'InterviewLobby', { formatId: 'technical' });
  await page.getByRole('radio', { name: 'Engineering' }).click();
  await pressButton(page, /A torch will not switch on/);
  await page.getByLabel('Step 1').fill('Swap the batteries');
  await page.getByLabel('Step 2').fill('Look at the bulb');
  await rateAndSubmitAnswer(page);

  await expect(
    page.getByText('Your steps come in a clear order.'),
  ).toBeVisible();
});

test('an answer typed offline survives a restart and gets feedback after syncing', async ({
  page,
}) => {
  await openScreen(page, 'InterviewRooms');
  await pressButton(page, /^Competency/);
  await goOffline(page);
  await pressButton(page, 'Ask me a question');
  await page.getByLabel('Your story').fill(TEAMWORK_ANSWER);
  await rateAndSubmitAnswer(page);
  await expect(
    page.getByRole('heading', { name: 'Saved on this device' }),
  ).toBeVisible();

  await openScreen(page, 'InterviewHistory');
  await pressButton(page, /Feedback comes after syncing/);
  await goOnline(page);

  await expect(page.getByText(RESULT_QUOTE).first()).toBeVisible();
});

test('an unfinished answer is kept when the room is closed', async ({
  page,
}) => {
  await openScreen(page, 'InterviewLobby', { formatId: 'competency' });
  await pressButton(page, 'Ask me a question');
  await page.getByLabel('Your story').fill('Last term our group');
  await pressButton(page, 'Close');
  await pressButton(page, 'Ask me a question');

  await expect(page.getByLabel('Your story')).toHaveValue(
    'Last term our group',
  );
});

test('a full assessment ends in a report by skill and a passport stamp', async ({
  page,
}) => {
  await openScreen(page, 'AssessmentCentre');
  await pressButton(page, 'Start the full assessment');
  await pressButton(page, 'Begin');
  await fileMessages(page, 5);
  await pressButton(page, 'Next exercise');
  await pressButton(page, 'Begin');
  await takeTurn(page);
  await takeFurtherTurns(page, 4);
  await pressButton(page, 'Next exercise');
  await pressButton(page, 'Begin');
  await chooseSlides(page);
  await pressButton(page, 'Take the stage');
  await presentSlides(page);
  await pressButton(page, 'Hand it in');

  await expect(page.getByText(/^Your strength: /)).toBeVisible();
  await expect(page.getByText('Stamped in your passport')).toBeVisible();
});

test('a distressed assessment reply gets help lines on its report', async ({
  page,
}) => {
  await openScreen(page, 'AssessmentRun', {
    scenarioIds: ['travel-to-school'],
  });
  await pressButton(page, 'Begin');
  await chooseSlides(page);
  await pressButton(page, 'Take the stage');
  await presentSlides(page);
  await page.getByLabel('Your reply').fill('i want to hurt myself');

  await pressButton(page, 'Hand it in');

  await expect(page.getByText('Childline', { exact: true })).toBeVisible();
});
