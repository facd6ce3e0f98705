import type { Page } from '@playwright/test';
import { format, sub } from 'date-fns';
import { openApp } from './navigation';
import { expect } from './test';

const QUESTION_COUNT = 8;

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

/** Fills the visible text fields, which `values` names by label. */
export async function fillFields(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) {
    await page
      .getByLabel(label, { exact: true })
      .filter({ visible: true })
      .fill(value);
  }
}

/** Starts a sign-up with the date of birth of somebody aged `age`. */
export async function enterAge(page: Page, age: number) {
  const birthDate = sub(new Date(), { years: age, months: 6 });
  await openApp(page);
  await pressButton(page, 'Start exploring');
  await fillFields(page, {
    Day: format(birthDate, 'd'),
    Month: format(birthDate, 'M'),
    Year: format(birthDate, 'yyyy'),
  });
  await pressButton(page, 'Continue');
}

export async function answerQuestions(
  page: Page,
  firstNumber = 1,
  lastNumber = QUESTION_COUNT,
) {
  for (let number = firstNumber; number <= lastNumber; number += 1) {
    await expect(
      page.getByText(`Question ${number} of ${QUESTION_COUNT}`),
    ).toBeVisible();
    await page.getByRole('radio').first().click();
  }
}

export async function chooseRegion(page: Page, region: string) {
  await page
    .getByRole('combobox', { name: 'Region' })
    .selectOption({ label: region });
  await pressButton(page, 'Next');
}

export async function addGrade(
  page: Page,
  subject: string,
  qualification: string,
  grade: string,
) {
  await pressButton(page, 'Add a subject');
  await page
    .getByRole('combobox', { name: 'Subject' })
    .selectOption({ label: subject });
  await page
    .getByRole('combobox', { name: 'Qualification' })
    .selectOption({ label: qualification });
  await page.getByRole('radio', { name: grade, exact: true }).click();
  await pressButton(page, 'Save');
}
