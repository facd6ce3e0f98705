import { randomUUID } from 'node:crypto';
import { signInAsNewStudent } from '../support/accounts';
import { pressButton } from '../support/accountSteps';
import { callApi } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { testScreenStates, captureSection } from '../support/captureStates';
import { openScreen } from '../support/navigation';
import { test } from '../support/test';

const APPLICATIONS = [
  { title: 'Solicitor', employer: 'Quayside Legal', stage: 'offer' },
  {
    title: 'Software developer',
    employer: 'Northgate Council',
    stage: 'interview',
    notes: 'Video call. Have my quiz app ready to show.',
  },
  {
    title: 'Installation and maintenance electrician',
    employer: 'Bright Sparks',
    stage: 'interested',
    closingDate: '2027-03-01',
  },
];

test('apprenticeship catalogue', async ({ page }) => {
  await signInAsNewStudent(page);
  await openScreen(page, 'ApprenticeshipBrowser');
  await captureSection(
    page,
    'apprenticeships in England',
    'apprenticeships-browser',
  );
  await pressButton(page, /^Sector$/);
  await captureSection(page, 'All sectors', 'apprenticeships-sectors');
  await page.getByRole('radio', { name: 'Law' }).click();
  await page.getByRole('checkbox', { name: 'Level 2' }).click();
  await captureSection(
    page,
    'No apprenticeships match',
    'apprenticeships-empty',
  );

  await openScreen(page, 'ApprenticeshipDetail', { reference: 'ST0010' });
  await captureSection(page, 'Includes a degree', 'apprenticeships-detail');
  await captureSection(page, 'Next steps', 'apprenticeships-detail-end');

  await openScreen(page, 'ApprenticeshipGuide');
  await captureSection(page, 'a real job', 'apprenticeships-guide');
  await captureSection(page, 'Around the UK', 'apprenticeships-guide-end');
});

test('apprenticeship tracker', async ({ page }) => {
  const session = await signInAsNewStudent(page);
  await openScreen(page, 'ApprenticeshipTracker');
  await captureSection(
    page,
    'Nothing to track yet',
    'apprenticeships-tracker-empty',
  );
  await pressButton(page, 'Add an application');
  await pressButton(page, 'Save');
  await captureScreen(page, 'apprenticeships-form-errors');

  for (const application of APPLICATIONS) {
    await callApi(
      session,
      'PUT',
      `/apprenticeship-applications/${randomUUID()}`,
      { reference: null, closingDate: null, notes: '', ...application },
    );
  }
  await openScreen(page, 'ApprenticeshipTracker');
  await captureSection(
    page,
    'Practise for an interview',
    'apprenticeships-tracker',
  );
  await pressButton(page, /Bright Sparks/);
  await captureSection(page, 'How far have you got?', 'apprenticeships-form');
});

test('an English standard seen from Scotland', async ({ page }) => {
  await signInAsNewStudent(page, { regionCode: 'scotland' });
  await openScreen(page, 'ApprenticeshipDetail', { reference: 'ST0567' });
  await captureSection(
    page,
    'its own scheme',
    'apprenticeships-detail-scotland',
  );
});

testScreenStates([
  {
    name: 'apprenticeships-browser',
    screen: 'ApprenticeshipBrowser',
    path: '/apprenticeships',
  },
  {
    name: 'apprenticeships-detail',
    screen: 'ApprenticeshipDetail',
    params: { reference: 'ST0010' },
    path: '/apprenticeships',
  },
  {
    name: 'apprenticeships-tracker',
    screen: 'ApprenticeshipTracker',
    path: '/apprenticeship-applications',
  },
  {
    name: 'apprenticeships-form',
    screen: 'ApprenticeshipApplication',
    params: {},
    path: '/apprenticeship-applications',
  },
]);
