import { randomUUID } from 'node:crypto';
import {
  createDemoSession,
  createStudent,
  signInAsDemo,
  signInAsNewStudent,
} from '../support/accounts';
import { fillFields, pressButton } from '../support/accountSteps';
import { callApi } from '../support/api';
import { createClass, openClass, selectTab } from '../support/classes';
import { openScreen } from '../support/navigation';
import { readServiceCalls } from '../support/serviceCalls';
import { expect, test } from '../support/test';

const SCHOOL_QUESTS = { screen: 'Quests', params: { scope: 'school' } };

test('a quest that a teacher sets appears under School for that class only', async ({
  page,
  openSecondDevice,
}) => {
  const teacher = await signInAsDemo(page, 'teacher');
  const schoolClass = await createClass(teacher);
  const otherClass = await createClass(teacher);

  await openClass(page, schoolClass.name);
  await selectTab(page, 'Quests');
  await pressButton(page, 'Set a quest');
  await pressButton(page, 'Money and work');
  await pressButton(page, 'Set for the class');
  await expect(page.getByText('0 of 0 done')).toBeVisible();

  const studentPage = await openSecondDevice();
  await signInAsNewStudent(studentPage, { schoolCode: schoolClass.code });
  await openScreen(studentPage, 'Tabs', SCHOOL_QUESTS);
  await expect(studentPage.getByText('Money and work')).toBeVisible();

  await signInAsNewStudent(studentPage, { schoolCode: otherClass.code });
  await openScreen(studentPage, 'Tabs', SCHOOL_QUESTS);
  await expect(studentPage.getByText('Nothing set right now')).toBeVisible();
});

test('a teacher confirms a player who joined by code, and exports their record', async ({
  page,
}) => {
  const schoolClass = await createClass(await createDemoSession('teacher'));
  const student = await signInAsNewStudent(page);
  await callApi(student, 'POST', '/careers/paramedic/exploration');
  await openScreen(page, 'JoinSchool');
  await pressButton(page, 'Enter a code');
  await fillFields(page, {
    'Class or school code': schoolClass.code,
    'First name': 'Siân',
    'Last name': 'Rees',
  });
  await pressButton(page, 'Join');
  await expect(page.getByText('Waiting for a teacher')).toBeVisible();

  await signInAsDemo(page, 'teacher');
  await openClass(page, schoolClass.name);
  await pressButton(page, 'Confirm: Siân Rees');
  await expect(page.getByText('All (1)')).toBeVisible();
  await selectTab(page, 'Insights');
  await pressButton(page, 'Export activity record');

  await expect
    .poll(
      async () =>
        (await readServiceCalls(page, 'share.shareTextFile'))[0]?.text,
    )
    .toMatch(/Siân Rees,.*Paramedic/);
});

test('a pasted class list becomes printable sign-in cards', async ({
  page,
}) => {
  const { name } = await createClass(await signInAsDemo(page, 'teacher'));
  const lastName = `Park-${randomUUID().slice(0, 4)}`;
  await openClass(page, name);
  await pressButton(page, 'Paste a class list');

  await fillFields(page, {
    'Class list': `Surname\tForename\tDOB\n${lastName}\tIvy\t21/11/2013`,
  });
  await pressButton(page, 'Check the list');
  await pressButton(page, 'Add 1 student');
  await pressButton(page, 'Print or save as PDF');

  await expect
    .poll(async () => (await readServiceCalls(page, 'pdf.createPdf'))[0]?.html)
    .toContain(`Ivy ${lastName}`);
});

test('a teacher removes somebody who is not in the class', async ({ page }) => {
  const schoolClass = await createClass(await signInAsDemo(page, 'teacher'));
  const { email } = await createStudent({ schoolCode: schoolClass.code });
  await openClass(page, schoolClass.name);

  await pressButton(page, `Remove: ${email}`);
  await pressButton(page, 'Remove from school');

  await expect(page.getByText('Put the join code on the board')).toBeVisible();
});
