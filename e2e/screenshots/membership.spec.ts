import { format, subYears } from 'date-fns';
import type { SignInCards } from '../../src/api/generated/classesApi';
import type { SignInResponse } from '../../src/api/generated/authApi';
import {
  createDemoSession,
  DEMO_SCHOOL_CODE,
  signInAsDemo,
  signInAsNewStudent,
} from '../support/accounts';
import { fillFields, pressButton } from '../support/accountSteps';
import { callApi } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { captureSection, testScreenStates } from '../support/captureStates';
import { createClass, selectTab } from '../support/classes';
import { openApp, openScreen } from '../support/navigation';
import { goOffline } from '../support/network';
import { expect, test } from '../support/test';

const BIRTH_DATE = format(subYears(new Date(), 14), 'dd/MM/yyyy');

test('joining a school', async ({ page }) => {
  await signInAsNewStudent(page);
  await openScreen(page, 'JoinSchool');
  await expect(page.getByText('Play with your school')).toBeVisible();
  await captureScreen(page, 'membership-none');
  await pressButton(page, 'Enter a code');
  await fillFields(page, {
    'Class or school code': DEMO_SCHOOL_CODE,
    'First name': 'Ivy',
    'Last name': 'Park',
  });
  await expect(page.getByText(/Harbourside/)).toBeVisible();
  await captureScreen(page, 'membership-form');
  await pressButton(page, 'Join');
  await expect(page.getByText('Waiting for a teacher')).toBeVisible();
  await captureScreen(page, 'membership-waiting');
});

test('confirmed member', async ({ page }) => {
  await signInAsDemo(page, 'student');
  await openScreen(page, 'JoinSchool');
  await captureSection(page, 'Harbourside Academy', 'membership-confirmed');
});

test('password reset by a teacher', async ({ page }) => {
  const teacher = await createDemoSession('teacher');
  const { id: classId } = await createClass(teacher);
  const {
    cards: [{ username, password }],
  } = await callApi<SignInCards>(
    teacher,
    'POST',
    `/classes/${classId}/roster`,
    { text: `First name,Last name,Date of birth\nIvy,Park,${BIRTH_DATE}` },
  );
  const { user } = await callApi<SignInResponse>(
    null,
    'POST',
    '/auth/school-code',
    { schoolCode: DEMO_SCHOOL_CODE, username, password },
  );
  const {
    cards: [newCard],
  } = await callApi<SignInCards>(
    teacher,
    'POST',
    `/students/${user.id}/password-reset`,
  );

  await openApp(page);
  await pressButton(page, 'I already have an account');
  await selectTab(page, 'School code');
  await fillFields(page, {
    'School code': DEMO_SCHOOL_CODE,
    Username: username,
    Password: newCard.password,
  });
  await pressButton(page, /^Sign in$/);
  await captureSection(
    page,
    'reset your password on',
    'membership-password-reset',
  );
  await goOffline(page);
  await captureScreen(page, 'membership-password-reset-offline');
});

testScreenStates([
  { name: 'membership', screen: 'JoinSchool', path: '/membership' },
]);
