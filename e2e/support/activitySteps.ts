import type { Page } from '@playwright/test';
import type { Activity } from '../../src/api/generated/activitiesApi';
import type { Session } from './accounts';
import { fillFields } from './accountSteps';
import { callApi } from './api';
import { expect } from './test';

type Step = Activity['steps'][number];

export function fetchActivity(session: Session, activityId: string) {
  return callApi<Activity>(session, 'GET', `/activities/${activityId}`);
}

function pressExactButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Enters the correct answer to `step`, or an incorrect one, without checking it. */
export async function enterAnswer(page: Page, step: Step, isCorrect = true) {
  if (step.type === 'scene') {
    return;
  }
  if (step.type === 'write') {
    return fillFields(page, {
      'Your answer': 'I would say what I know and offer to help.',
    });
  }
  const [first, ...others] = step.solution;
  if (step.type === 'order') {
    for (const index of isCorrect
      ? step.solution
      : [others[0], first, ...others.slice(1)]) {
      await pressExactButton(page, step.items[index]);
    }
  } else if (step.type === 'sort') {
    for (const index of isCorrect
      ? step.solution
      : [first === 0 ? 1 : 0, ...others]) {
      await pressExactButton(page, step.groups[index]);
    }
  } else {
    await page
      .getByRole('radio')
      .nth(isCorrect ? first : (first + 1) % step.options.length)
      .click();
  }
}

export function pressCheckButton(page: Page) {
  return page
    .getByRole('button', { name: /^(Check|See what happens|Compare answers)$/ })
    .click();
}

export function leaveStep(page: Page) {
  return page.getByRole('button', { name: /^(Continue|Finish)$/ }).click();
}

export function expectStepNumber(
  page: Page,
  activity: Activity,
  number: number,
) {
  return expect(
    page.getByRole('progressbar', {
      name: `Step ${number} of ${activity.stepCount}`,
    }),
  ).toBeVisible();
}

export async function playSteps(
  page: Page,
  activity: Activity,
  startIndex = 0,
  endIndex = activity.stepCount,
) {
  for (let index = startIndex; index < endIndex; index += 1) {
    const step = activity.steps[index];
    await expectStepNumber(page, activity, index + 1);
    if (step.type !== 'scene') {
      await enterAnswer(page, step);
      await pressCheckButton(page);
    }
    await leaveStep(page);
  }
}
