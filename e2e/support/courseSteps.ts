import type { Page } from '@playwright/test';
import type {
  CoursePage,
  CourseSummary,
} from '../../src/api/generated/coursesApi';
import type { StatementAnswers } from '../../src/api/generated/statementApi';
import type { Session } from './accounts';
import { callApi } from './api';

export async function findCourses(
  session: Session,
  parameters: Record<string, string>,
) {
  const page = await callApi<CoursePage>(
    session,
    'GET',
    `/courses?${new URLSearchParams(parameters)}`,
  );
  return page.items;
}

export async function addChoices(session: Session, courses: CourseSummary[]) {
  for (const course of courses) {
    await callApi(session, 'POST', '/choices', { courseId: course.id });
  }
}

/** Saves three Bs at A level. */
export function save120Points(session: Session) {
  const grades = ['Psychology', 'Law', 'Computer science'].map(subject => ({
    subject,
    qualificationId: 'a-level',
    grade: 'B',
  }));
  return callApi(session, 'PUT', '/grades', { grades });
}

export function saveStatement(
  session: Session,
  answers: Partial<StatementAnswers>,
  baseRevision = 0,
) {
  const content = { motivation: '', studies: '', experience: '', ...answers };
  return callApi(session, 'PUT', '/statement', { content, baseRevision });
}

export function getAnswerField(page: Page) {
  return page.getByRole('textbox', {
    name: 'Why do you want to study this course?',
  });
}

/** Presses the compare button of each of the first `count` results. */
export async function pickCoursesToCompare(page: Page, count: number) {
  for (let index = 0; index < count; index += 1) {
    await page
      .getByRole('button', { name: /^Compare .*, / })
      .first()
      .click();
  }
}
