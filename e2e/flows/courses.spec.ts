import { addMonths, format } from 'date-fns';
import { signInAsNewStudent } from '../support/accounts';
import { fillFields, pressButton } from '../support/accountSteps';
import {
  addChoices,
  findCourses,
  pickCoursesToCompare,
  save120Points,
} from '../support/courseSteps';
import { openScreen } from '../support/navigation';
import { goOffline, goOnline } from '../support/network';
import { readServiceCalls } from '../support/serviceCalls';
import { expect, test } from '../support/test';

test('acceptance 3: a sixth choice shows "All five choices used"', async ({
  page,
}) => {
  const session = await signInAsNewStudent(page);
  const courses = await findCourses(session, {
    query: 'psychology',
    maxTariff: '160',
  });
  await addChoices(session, courses.slice(0, 5));
  await openScreen(page, 'CourseDetail', { courseId: courses[5].id });

  await pressButton(page, 'Add to my choices');

  await expect(page.getByText('All five choices used')).toBeVisible();
});

// Estimates are multiples of 8. The 140-point course is in e2e/fixtures/requirements.csv.
for (const [tariff, label] of [
  ['104', 'Safe'],
  ['112', 'Good fit'],
  ['140', 'Reach'],
]) {
  test(`acceptance 4: 120 points against ${tariff} is "${label}"`, async ({
    page,
  }) => {
    const session = await signInAsNewStudent(page);
    await save120Points(session);

    await openScreen(page, 'CourseSearch', {
      minTariff: Number(tariff),
      maxTariff: Number(tariff),
    });

    await expect(page.getByText('Your grades: 120 points')).toBeVisible();
    await expect(
      page
        .getByRole('button', {
          name: new RegExp(`${label} .* ${tariff} points`),
        })
        .first(),
    ).toBeVisible();
  });
}

test('a misspelt search with a region filter finds the course', async ({
  page,
}) => {
  await signInAsNewStudent(page);
  await openScreen(page, 'CourseSearch');

  await page.getByRole('searchbox').pressSequentially('phsycology');
  await pressButton(page, 'Region');
  await page.getByRole('radio', { name: 'Wales' }).click();

  await expect(
    page
      .getByRole('button', { name: /^Psychology BSc Cardiff University/ })
      .first(),
  ).toBeVisible();
  await expect(page.getByText('University of Leeds')).toBeHidden();
});

test('scrolling loads the next page of results', async ({ page }) => {
  await signInAsNewStudent(page);
  await openScreen(page, 'CourseSearch', { studyMode: 'full_time' });
  await page.getByText('points (est.)').first().hover();
  const nextPage = page.waitForResponse(/\/courses\?.*offset=20/);

  await page.mouse.wheel(0, 4000);

  expect((await nextPage).ok()).toBe(true);
});

test('a fourth course cannot join a comparison', async ({ page }) => {
  await signInAsNewStudent(page);
  await openScreen(page, 'CourseSearch', { query: 'law' });

  await pickCoursesToCompare(page, 4);
  await expect(page.getByText('You can compare three courses')).toBeVisible();
  await pressButton(page, 'Compare 3 courses');

  await expect(
    page.getByRole('heading', { name: 'Typical graduate pay' }),
  ).toBeVisible();
});

test('a choice added offline reaches the server', async ({ page }) => {
  const session = await signInAsNewStudent(page);
  const [course] = await findCourses(session, { query: 'law leeds' });
  await openScreen(page, 'CourseDetail', { courseId: course.id });
  await expect(page.getByText('Find dates')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await goOffline(page);

  await pressButton(page, 'Add to my choices');
  await pressButton(page, 'Choice 1: see my choices');
  await expect(page.getByText('1 of 5')).toBeVisible();
  const response = page.waitForResponse(
    item =>
      item.url().endsWith('/choices') && item.request().method() === 'POST',
  );
  await goOnline(page);

  expect((await response).ok()).toBe(true);
});

test('Cambridge is refused after Oxford, and its slot is freed', async ({
  page,
}) => {
  const session = await signInAsNewStudent(page);
  const [oxford] = await findCourses(session, {
    query: 'university of oxford',
  });
  const [cambridge] = await findCourses(session, {
    query: 'university of cambridge',
  });
  await addChoices(session, [oxford]);
  await openScreen(page, 'CourseDetail', { courseId: cambridge.id });

  await pressButton(page, 'Add to my choices');

  await expect(page.getByText('Oxford or Cambridge, not both')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Add to my choices' }),
  ).toBeVisible();
});

test('an offer can be made the firm choice', async ({ page }) => {
  const session = await signInAsNewStudent(page);
  const [course] = await findCourses(session, { query: 'law leeds' });
  await addChoices(session, [course]);
  await openScreen(page, 'ApplicationHub');

  await pressButton(page, /Considering/);
  await page.getByRole('radio', { name: 'Offer' }).click();
  await page.getByRole('radio', { name: /^Firm/ }).click();
  await pressButton(page, 'Done');

  await expect(page.getByRole('button', { name: /Firm Offer/ })).toBeVisible();
});

test.describe('open days', () => {
  test.beforeEach(async ({ page }) => {
    const session = await signInAsNewStudent(page);
    const [course] = await findCourses(session, { query: 'lse' });
    const day = addMonths(new Date(), 2);
    await openScreen(page, 'CourseDetail', { courseId: course.id });
    await pressButton(page, 'Add a date');
    await fillFields(page, {
      Day: format(day, 'd'),
      Month: format(day, 'M'),
      Year: format(day, 'yyyy'),
    });
    await pressButton(page, 'Book this date');
    await expect(
      page.getByRole('button', { name: 'Add to calendar' }),
    ).toBeVisible();
  });

  test('booking shares a calendar entry', async ({ page }) => {
    await expect
      .poll(() => readServiceCalls(page, 'share.shareTextFile'))
      .toMatchObject([
        {
          mimeType: 'text/calendar',
          text: expect.stringContaining('SUMMARY:Open day: LSE'),
        },
      ]);
  });

  test('booking schedules a reminder', async ({ page }) => {
    await expect
      .poll(() => readServiceCalls(page, 'push.schedule'))
      .toContainEqual(expect.objectContaining({ title: 'Open day tomorrow' }));
  });

  test('cancelling removes the reminder', async ({ page }) => {
    const cancelCount = (await readServiceCalls(page, 'push.cancel')).length;

    await pressButton(page, 'Cancel booking');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: 'Cancel booking' })
      .click();

    await expect
      .poll(async () =>
        (await readServiceCalls(page, 'push.cancel')).slice(cancelCount),
      )
      .toEqual([expect.stringMatching(/^open-day-/)]);
  });
});
