import { testScreenStates } from '../support/captureStates';
import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import {
  createStudent,
  DEMO_SCHOOL_CODE,
  signInAsDemo,
} from '../support/accounts';
import { pressButton } from '../support/accountSteps';
import { callApi } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { openApp } from '../support/navigation';
import { stubRoute } from '../support/network';
import { expect, test } from '../support/test';

function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

test.beforeEach(async ({ page }) => {
  await signInAsDemo(page, 'moderator');
  await openApp(page);
  await expect(page.getByText('Urgent').first()).toBeVisible();
});

const signIn = (page: Page) => signInAsDemo(page, 'moderator');

async function openQueueTab(page: Page, name: string) {
  await openApp(page);
  await openTab(page, name);
}

testScreenStates([
  {
    name: 'moderation-queue',
    screen: 'ModeratorQueue',
    path: '/moderation',
    signIn,
  },
  {
    name: 'moderation-questions',
    screen: 'ModeratorQueue',
    path: '/moderation/questions',
    signIn,
    open: page => openQueueTab(page, 'Questions'),
  },
  {
    name: 'moderation-log',
    screen: 'ModeratorQueue',
    path: '/moderation/log',
    signIn,
    open: page => openQueueTab(page, 'Log'),
  },
  {
    name: 'moderation-item',
    screen: 'ModerationItem',
    params: { itemId: randomUUID() },
    path: '/moderation/items/',
    signIn,
  },
]);

test('empty queue', async ({ page }) => {
  for (const list of ['items', 'questions', 'log-entries']) {
    await stubRoute(page, `/moderation/${list}`, { items: [], totalCount: 0 });
  }
  await openApp(page);
  for (const [tab, title] of [
    ['Waiting', 'All clear'],
    ['Questions', 'No questions waiting'],
    ['Done', 'Nothing dealt with yet'],
    ['Log', 'Nothing logged yet'],
  ]) {
    await openTab(page, tab);
    await expect(page.getByText(title)).toBeVisible();
    await captureScreen(page, `moderation-${tab.toLowerCase()}-empty`);
  }
});

test('queue and review', async ({ page }) => {
  await captureScreen(page, 'moderation-queue');
  await pressButton(page, 'i cant cope');
  await expect(page.getByText('A student may be at risk')).toBeVisible();
  await captureScreen(page, 'moderation-item-urgent');
  await pressButton(page, 'Back');
  await pressButton(page, 'send you my answers');
  await pressButton(page, 'Mute student');
  await captureScreen(page, 'moderation-mute');
  await pressButton(page, 'For 1 day');
  await expect(page.getByText(/^Muted until/)).toBeVisible();
  await captureScreen(page, 'moderation-item-muted');
  await pressButton(page, /^Hide$/);
  await openTab(page, 'Done');
  await captureScreen(page, 'moderation-done');
  await openTab(page, 'Log');
  await expect(page.getByText(/^Hid a message/)).toBeVisible();
  await captureScreen(page, 'moderation-log');
});

test('Employer Fair questions', async ({ page }) => {
  const text = 'Can you do work experience in a hospital at 15?';
  const student = await createStudent({ schoolCode: DEMO_SCHOOL_CODE });
  await callApi(student, 'POST', '/employers/nhs/questions', {
    id: randomUUID(),
    text,
  });
  await openTab(page, 'Questions');
  await expect(page.getByText(text)).toBeVisible();
  await captureScreen(page, 'moderation-questions');
  await pressButton(page, text);
  await captureScreen(page, 'moderation-question');
});

test('staff settings', async ({ page }) => {
  await pressButton(page, 'Settings');
  await expect(page.getByRole('switch')).toBeVisible();
  await captureScreen(page, 'settings-staff');
});
