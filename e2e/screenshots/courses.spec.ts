import type { Page } from '@playwright/test';
import { signInAsDemo, signInAsNewStudent } from '../support/accounts';
import { pressButton } from '../support/accountSteps';
import { callApi } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import {
  addChoices,
  findCourses,
  pickCoursesToCompare,
  save120Points,
} from '../support/courseSteps';
import { openScreen } from '../support/navigation';
import { failRoute, goOffline, hangRoute } from '../support/network';
import { expect, test } from '../support/test';

async function captureWhenVisible(page: Page, text: string, name: string) {
  await expect(
    page.getByText(text).filter({ visible: true }).first(),
  ).toBeVisible();
  await captureScreen(page, `courses-${name}`);
}

async function captureSection(page: Page, title: string, name: string) {
  await page
    .getByRole('heading', { name: title })
    .evaluate(heading => heading.scrollIntoView());
  await captureScreen(page, `courses-${name}`);
}

test('search and compare', async ({ page }) => {
  await save120Points(await signInAsNewStudent(page));
  await openScreen(page, 'CourseSearch');
  await captureWhenVisible(page, 'Architecture and building', 'browse');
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
  await captureWhenVisible(page, 'Typical graduate pay', 'compare');
});

test('search without results', async ({ page }) => {
  await signInAsNewStudent(page);
  await openScreen(page, 'CourseSearch', {
    query: 'quidditch',
    regionCode: 'wales',
  });
  await captureWhenVisible(page, 'No courses match', 'empty');
  const releaseRoute = await hangRoute(page, '/courses');
  await openScreen(page, 'CourseSearch', { query: 'law' });
  await captureWhenVisible(page, 'Region', 'loading');
  await releaseRoute();
  await failRoute(page, '/courses');
  await openScreen(page, 'CourseSearch', { query: 'law' });
  await captureWhenVisible(page, "That didn't load", 'error');
  await goOffline(page);
  await captureWhenVisible(page, 'This needs a connection', 'offline');
});

test('course detail', async ({ page }) => {
  const session = await signInAsNewStudent(page);
  await save120Points(session);
  const [course] = await findCourses(session, { query: 'law northumbria' });
  await openScreen(page, 'CourseDetail', { courseId: course.id });
  await captureWhenVisible(page, 'Getting in', 'detail');
  await captureSection(page, 'Points that past students had', 'detail-chart');
  await captureSection(page, 'League tables', 'detail-ranks');
  await page
    .getByRole('button', { name: /^Book / })
    .first()
    .click();
  await expect(
    page.getByRole('button', { name: 'Add to calendar' }),
  ).toBeVisible();
  await captureSection(page, 'Open days', 'detail-booked');
});

test('a selective course without grades', async ({ page }) => {
  const [course] = await findCourses(await signInAsNewStudent(page), {
    query: 'medicine',
  });
  await openScreen(page, 'CourseDetail', { courseId: course.id });
  await captureWhenVisible(page, 'Getting in', 'detail-selective');
});

test("the demo student's plans", async ({ page }) => {
  await signInAsDemo(page, 'student');
  await openScreen(page, 'StrongestFits');
  await captureWhenVisible(page, 'Because you take', 'fits');
  await openScreen(page, 'OpenDays');
  await captureWhenVisible(page, 'Coming up', 'open-days');
  await openScreen(page, 'ApplicationHub');
  await captureWhenVisible(page, 'Your choices', 'hub');
  await captureSection(page, 'Deadlines', 'hub-deadlines');
});

test("a new student's plans", async ({ page }) => {
  await signInAsNewStudent(page, { age: 14 });
  await openScreen(page, 'StrongestFits');
  await captureWhenVisible(page, 'What are you aiming for?', 'fits-empty');
  await openScreen(page, 'OpenDays');
  await captureWhenVisible(page, 'No open days yet', 'open-days-empty');
  await openScreen(page, 'ApplicationHub');
  await captureWhenVisible(page, 'Your choices', 'hub-empty');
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
  await captureWhenVisible(page, '5 of 5', 'hub-full');
  await pressButton(page, /Unconditional/);
  await captureWhenVisible(page, 'Your reply', 'choice');
  await openScreen(page, 'CourseDetail', { courseId: courses[5].id });
  await pressButton(page, 'Add to my choices');
  await captureWhenVisible(page, 'All five choices used', 'sixth-choice');
});

test('league tables', async ({ page }) => {
  await signInAsNewStudent(page);
  await openScreen(page, 'LeagueTables');
  await captureWhenVisible(page, 'carry on', 'league');
  await pressButton(page, 'How we rank');
  await captureWhenVisible(page, 'Three measures', 'league-method');
});
