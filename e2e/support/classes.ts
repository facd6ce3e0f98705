import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { ClassIdentity } from '../../src/api/generated/classesApi';
import type { Session } from './accounts';
import { pressButton } from './accountSteps';
import { callApi } from './api';
import { openApp } from './navigation';

/** Creates a class whose name no other test uses. */
export function createClass(teacher: Session) {
  const name = `Year 9 ${randomUUID().slice(0, 4)}`;
  return callApi<ClassIdentity>(teacher, 'POST', '/classes', { name });
}

export async function openClass(page: Page, name: string) {
  await openApp(page);
  await pressButton(page, name);
}

export function selectTab(page: Page, name: string | RegExp) {
  return page.getByRole('tab', { name }).click();
}
