import type { Page } from '@playwright/test';
import { signInAsDemo } from './accounts';
import { fillFields, pressButton } from './accountSteps';
import { openScreen } from './navigation';
import { expect } from './test';

/** The two demo students who are confirmed members of the demo school. */
export const SENDER_EMAIL = 'under-13@example.com';
export const READER_EMAIL = 'amara@example.com';

export async function openSchoolRoom(page: Page, email: string) {
  await signInAsDemo(page, email);
  await openScreen(page, 'ChatRoom', { roomId: 'school' });
  await expect(
    page.getByRole('button', { name: /\d\d:\d\d/ }).first(),
  ).toBeAttached();
}

export async function sendMessage(page: Page, text: string) {
  await fillFields(page, { Message: text });
  await pressButton(page, 'Send');
  await expect(page.getByRole('button', { name: text })).toBeVisible();
}
