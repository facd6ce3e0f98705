import { signInAsDemo, signInAsNewStudent } from '../support/accounts';
import { addGrade, pressButton } from '../support/accountSteps';
import { callApi } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import {
  addChoices,
  findCourses,
  pickCoursesToCompare,
  save120Points,
} from '../support/courseSteps';
import { testScreenStates, captureSection } from '../support/captureStates';
import { openScreen } from '../support/navigation';
import { expect, test } from '../support/test';

test('search and compare', async ({ page }) => {
  await save120Points(await signInAsNewStudent(page));
  await openScreen(page, 'CourseSearch');
  await captureSection(page, 'Architecture and building', 'courses-browse');
  await pressButton(page, /^Subject$/);
  await captureScreen(page, 'courses-subject-filter');
  await pressButton(page, 'Close');
  await pressButton(page, /^Points$/);
  await captureScreen(page, 'courses-points-filter');

  await openScreen(page, 'CourseSearch', {
    query: 'psychology',
    sort: 'best_fit',
  });
  await pickCoursesToCompare(page, 2);
  await captureScreen(page, 'courses-results');
  await pickCoursesToCompare(page, 1);
  await pressButton(page, 'Compare 3 courses');
  await captureSection(page, 'Typical graduate pay', 'courses-compare');
});

test('search without results', async ({ page }) => {
  await signInAsNewStudent(page);
  await openScreen(page, 'CourseSearch', {
    query: 'quidditch',
    regionCode: 'wales',
  });
  await captureSection(page, 'No courses match', 'courses-empty');
});

test('course detail', async ({ page }) => {
  const session = await signInAsNewStudent(page);
  await save120Points(session);
  const [course] = await findCourses(session, { query: 'law northumbria' });
  await openScreen(page, 'CourseDetail', { courseId: course.id });
  await captureSection(page, 'Getting in', 'courses-detail');
  await captureSection(
    page,
    'Points that past students had',
    'courses-detail-chart',
  );
  await captureSection(page, 'League tables', 'courses-detail-ranks');
  await page
    .getByRole('button', { name: /^Book / })
    .first()
    .click();
  await expect(
    page.getByRole('button', { name: 'Add to calendar' }),
  ).toBeVisible();
  await captureSection(page, 'Open days', 'courses-detail-booked');
});

test('a selective course without grades', async ({ page }) => {
  const [course] = await findCourses(await signInAsNewStudent(page), {
    query: 'medicine',
  });
  await openScreen(page, 'CourseDetail', { courseId: course.id });
  await captureSection(page, 'Getting in', 'courses-detail-selective');
});

test("the demo student's plans", async ({ page }) => {
  await signInAsDemo(page, 'student');
  await openScreen(page, 'StrongestFits');
  await captureSection(page, 'Because you take', 'courses-fits');
  await openScreen(page, 'OpenDays');
  await captureSection(page, 'Coming up', 'courses-open-days');
  await openScreen(page, 'ApplicationHub');
  await captureSection(page, 'Your choices', 'courses-hub');
  await captureSection(page, 'Deadlines', 'courses-hub-deadlines');
});

test("a new student's plans", async ({ page }) => {
  await signInAsNewStudent(page, { age: 14 });
  await openScreen(page, 'StrongestFits');
  await captureSection(page, 'What are you aiming for?', 'courses-fits-empty');
  await openScreen(page, 'OpenDays');
  await captureSection(page, 'No open days yet', 'courses-open-days-empty');
  await openScreen(page, 'ApplicationHub');
  await captureSection(page, 'Your choices', 'courses-hub-empty');
});

test('five choices', async ({ page }) => {
  const session = await signInAsNewStudent(page, { age: 17 });
  await save120Points(session);
  const courses = await findCourses(session, {
    query: 'computer science',
    sort: 'best_fit',
  });
  await addChoices(session, courses.slice(0, 5));
  await callApi(session, 'PUT', `/choices/${courses[0].id}`, {
    status: 'offer',
    reply: 'firm',
  });
  await callApi(session, 'PUT', `/choices/${courses[1].id}`, {
    status: 'unconditional',
  });
  await openScreen(page, 'ApplicationHub');
  await captureSection(page, '5 of 5', 'courses-hub-full');
  await pressButton(page, /Unconditional/);
  await captureSection(page, 'Your reply', 'courses-choice');
  await openScreen(page, 'CourseDetail', { courseId: courses[5].id });
  await pressButton(page, 'Add to my choices');
  await captureSection(page, 'All five choices used', 'courses-sixth-choice');
});

test('league tables', async ({ page }) => {
  await signInAsNewStudent(page);
  await openScreen(page, 'LeagueTables');
  await captureSection(page, 'stay on', 'courses-league');
  await pressButton(page, 'How we rank');
  await captureSection(page, 'Three measures', 'courses-league-method');
});

test("a career's courses", async ({ page }) => {
  await signInAsDemo(page, 'student');
  await openScreen(page, 'CareerProfile', { careerId: 'solicitor' });
  await page.getByText('points (est.)').first().waitFor();
  await captureSection(page, 'Related courses', 'courses-career');
});

test('an empty comparison', async ({ page }) => {
  await signInAsNewStudent(page);
  await openScreen(page, 'CourseCompare');
  await captureSection(page, 'Pick two or three', 'courses-compare-empty');
});

test('grades', async ({ page }) => {
  await signInAsNewStudent(page, { age: 17, regionCode: 'scotland' });
  await openScreen(page, 'Grades');
  await captureSection(page, 'No subjects yet', 'grades-empty');
  await addGrade(page, 'Biology', 'Scottish Advanced Higher', 'B');
  await addGrade(page, 'English', 'Scottish Higher', 'A');
  await addGrade(page, 'Modern studies', 'Scottish Higher', 'B');
  await captureSection(page, '108', 'grades');
  await pressButton(page, /Modern studies/);
  await captureSection(page, 'Edit subject', 'grades-entry');
});

testScreenStates([
  {
    name: 'courses-search',
    screen: 'CourseSearch',
    params: { query: 'law' },
    path: '/courses',
  },
  {
    name: 'courses-detail',
    screen: 'CourseDetail',
    params: { courseId: 'unanswered' },
    path: '/courses',
  },
  { name: 'courses-fits', screen: 'StrongestFits', path: '/courses' },
  { name: 'courses-league', screen: 'LeagueTables', path: '/league-tables' },
  { name: 'courses-hub', screen: 'ApplicationHub', path: '/choices' },
  { name: 'courses-open-days', screen: 'OpenDays', path: '/bookings' },
  { name: 'grades', screen: 'Grades', path: '/grades' },
  {
    name: 'courses-compare',
    screen: 'CourseCompare',
    path: '/courses/',
    async signIn(page) {
      await signInAsNewStudent(page);
      await openScreen(page, 'CourseSearch', { query: 'law' });
      await pickCoursesToCompare(page, 2);
      // Drafts are stored after a delay.
      await page.waitForFunction(() =>
        Object.keys(localStorage).some(key =>
          key.endsWith('comparedCourseIds'),
        ),
      );
    },
  },
]);
