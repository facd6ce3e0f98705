import type { Page } from '@playwright/test';
import {
  createStudent,
  type Session,
  signInAsNewStudent,
} from '../support/accounts';
import { fillFields, pressButton } from '../support/accountSteps';
import { callApi } from '../support/api';
import { openScreen } from '../support/navigation';
import { goOffline, goOnline } from '../support/network';
import { readExportedPdf } from '../support/pdf';
import { expect, test } from '../support/test';

const AWKWARD_TEXT = 'Siân, C# & <b>art</b>, 100%';

function saveCv(session: Session, sections: object[], layout = 'classic') {
  const content = { layout, fullName: 'Siân Price', contact: '', sections };
  return callApi(session, 'PUT', '/cv', { content, baseRevision: 0 });
}

function createProfile(text: string) {
  return { kind: 'profile', text, entries: [] };
}

async function readSavedProfile(session: Session) {
  return (await callApi(session, 'GET', '/cv')).content.sections[0].text;
}

async function exportCv(page: Page) {
  await openScreen(page, 'CvWorkshop');
  await page.getByRole('tab', { name: 'Preview' }).click();
  await pressButton(page, 'Export as PDF');
  return readExportedPdf(page);
}

async function editProfileOffline(page: Page, text: string) {
  await openScreen(page, 'CvSection', { kind: 'profile' });
  await expect(page.getByLabel('About you')).toBeVisible();
  await goOffline(page);
  await fillFields(page, { 'About you': text });
  await expect(
    page.getByText('Saved on this device', { exact: true }),
  ).toBeVisible();
}

test('the PDF prints typed text literally', async ({ page }) => {
  await saveCv(await signInAsNewStudent(page), [createProfile(AWKWARD_TEXT)]);

  const [pageText] = await exportCv(page);

  expect(pageText).toContain(AWKWARD_TEXT);
});

for (const layout of ['classic', 'modern']) {
  test(`a page break in the ${layout} layout never splits an entry`, async ({
    page,
  }) => {
    const entries = Array.from({ length: 12 }, (_, index) => ({
      id: String(index),
      title: `Start ${index}.`,
      dates: '2026',
      details: `${'A point\n'.repeat(6)}End ${index}.`,
    }));
    await saveCv(
      await signInAsNewStudent(page),
      [{ kind: 'experience', text: '', entries }],
      layout,
    );

    const pageTexts = await exportCv(page);

    const listPageIndexes = (word: string) =>
      entries.map(({ id }) =>
        pageTexts.findIndex(text => text.includes(`${word} ${id}.`)),
      );
    expect(pageTexts.length).toBeGreaterThan(1);
    expect(listPageIndexes('Start')).not.toContain(-1);
    expect(listPageIndexes('End')).toEqual(listPageIndexes('Start'));
  });
}

test('an accepted suggestion is saved', async ({ page }) => {
  const session = await signInAsNewStudent(page);
  await openScreen(page, 'CvSection', { kind: 'profile' });
  await fillFields(page, { 'About you': 'im really keen on art' });

  await pressButton(page, 'Ask Glim to improve it');
  await pressButton(page, 'Use this');

  await expect.poll(() => readSavedProfile(session)).toBe('I am keen on art.');
});

test('an offline edit that conflicts with another device offers both texts', async ({
  page,
}) => {
  const session = await signInAsNewStudent(page);
  await editProfileOffline(page, 'From the phone');
  await saveCv(session, [createProfile('From the tablet')]);

  await goOnline(page);
  await openScreen(page, 'CvWorkshop');
  await expect(
    page.getByRole('dialog').getByText('From the tablet'),
  ).toBeVisible();
  await pressButton(page, "Keep this device's version");

  await expect.poll(() => readSavedProfile(session)).toBe('From the phone');
});

test("the next student on a device sees nothing of the previous student's offline CV", async ({
  page,
}) => {
  const nextSession = await createStudent();
  await signInAsNewStudent(page);
  await editProfileOffline(page, 'Private text');
  await openScreen(page, 'Settings');
  await pressButton(page, 'Sign out');
  await expect(page.getByText("1 change hasn't synced")).toBeVisible();
  await pressButton(page, 'Sign out anyway');

  await goOnline(page);
  await pressButton(page, 'I already have an account');
  await fillFields(page, {
    Email: nextSession.email,
    Password: nextSession.password,
  });
  await pressButton(page, /^Sign in$/);
  await expect(page.getByText('Level 1')).toBeVisible();
  await openScreen(page, 'CvSection', { kind: 'profile' });

  await expect(page.getByLabel('About you')).toHaveValue('');
  expect(await readSavedProfile(nextSession)).toBe('');
});
