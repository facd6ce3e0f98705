import {
  DEMO_SCHOOL_CODE,
  signInAsDemo,
  signInAsNewStudent,
} from '../support/accounts';
import { fillFields, pressButton } from '../support/accountSteps';
import { captureScreen } from '../support/captureScreen';
import { testScreenStates } from '../support/captureStates';
import {
  openSchoolRoom,
  READER_EMAIL,
  SENDER_EMAIL,
  sendMessage,
} from '../support/chatSteps';
import { openScreen } from '../support/navigation';

import { expect, test } from '../support/test';

test('chat rooms', async ({ page }) => {
  await signInAsDemo(page, READER_EMAIL);
  await openScreen(page, 'ChatRooms');
  await expect(page.getByText('Whole school')).toBeVisible();
  await captureScreen(page, 'chat-rooms');
  await pressButton(page, /across the UK/);
  await expect(page.getByText('Me too!')).toBeVisible();
  await captureScreen(page, 'chat-uk-room');
  await pressButton(page, 'Say something');
  await captureScreen(page, 'chat-phrases');
});

test('chat before confirmation', async ({ page }) => {
  await signInAsNewStudent(page, { schoolCode: DEMO_SCHOOL_CODE });
  await openScreen(page, 'ChatRooms');
  await expect(page.getByText('Whole school')).toBeVisible();
  await captureScreen(page, 'chat-rooms-unconfirmed');
  await openScreen(page, 'ChatRoom', { roomId: 'school' });
  await expect(page.getByText('This room is closed')).toBeVisible();
  await captureScreen(page, 'chat-room-closed');
});

test('school room', async ({ page }) => {
  await openSchoolRoom(page, READER_EMAIL);
  await captureScreen(page, 'chat-room');
  await pressButton(page, 'Good luck with mocks');
  await captureScreen(page, 'chat-message-actions');
  await pressButton(page, 'Report this message');
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'chat-report');
  await pressButton(page, 'Close');
  await pressButton(page, 'Good luck with mocks');
  await pressButton(page, 'Block this player');
  await captureScreen(page, 'chat-block');
  await pressButton(page, /^Block$/);
  await expect(page.getByText("You've blocked")).toBeVisible();
  await openScreen(page, 'BlockedPlayers');
  await expect(page.getByText('Unblock')).toBeVisible();
  await captureScreen(page, 'chat-blocked');
  await pressButton(page, /^Unblock/);
  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
  await captureScreen(page, 'chat-blocked-empty');
});

test('held messages', async ({ page }) => {
  await openSchoolRoom(page, SENDER_EMAIL);
  await sendMessage(page, 'my number is 07700 900456');
  await fillFields(page, {
    Message: 'I could write about this all day. '.repeat(9),
  });
  await captureScreen(page, 'chat-room-pending');
  await fillFields(page, { Message: "i'm scared to go home" });
  await pressButton(page, 'Send');
  await expect(page.getByText('Childline')).toBeVisible();
  await captureScreen(page, 'chat-help');
});

test('room without messages', async ({ page }) => {
  await signInAsDemo(page, SENDER_EMAIL);
  await openScreen(page, 'ChatRoom', { roomId: 'school-house' });
  await expect(page.getByText("Nobody's spoken yet")).toBeVisible();
  await captureScreen(page, 'chat-room-empty');
});

testScreenStates([
  { name: 'chat-rooms', screen: 'ChatRooms', path: '/chat/rooms' },
  {
    name: 'chat-room',
    screen: 'ChatRoom',
    params: { roomId: 'uk-house' },
    path: '/chat/rooms/uk-house/messages',
  },
  { name: 'chat-blocked', screen: 'BlockedPlayers', path: '/chat/blocks' },
]);
