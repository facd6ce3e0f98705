import { randomInt } from 'node:crypto';
import { signInAsDemo, signInAsNewStudent } from '../support/accounts';
import { fillFields, pressButton } from '../support/accountSteps';
import {
  openSchoolRoom,
  READER_EMAIL,
  SENDER_EMAIL,
  sendMessage,
} from '../support/chatSteps';
import { openApp, openScreen } from '../support/navigation';
import { goOffline, goOnline } from '../support/network';
import { expect, test } from '../support/test';

// The tests share the demo school's room.
test.describe.configure({ mode: 'default' });

test('check 7: a phone number is pending for its sender and invisible to others', async ({
  page,
  openSecondDevice,
}) => {
  const reader = await openSecondDevice();
  await openSchoolRoom(reader, READER_EMAIL);
  await openSchoolRoom(page, SENDER_EMAIL);

  await sendMessage(page, 'call me on 07700 900456');
  await sendMessage(page, 'I like the vet profile');

  await expect(page.getByText('Pending. Only you can see this')).toBeVisible();
  await expect(reader.getByText('I like the vet profile')).toBeInViewport();
  await expect(reader.getByText('07700 900456')).toBeHidden();
});

test('a message appears in the room when a moderator approves it', async ({
  page,
  openSecondDevice,
}) => {
  const moderator = await openSecondDevice();
  await openSchoolRoom(page, SENDER_EMAIL);
  await sendMessage(page, 'apprenticeships are on gov.uk');
  await openSchoolRoom(page, READER_EMAIL);

  await signInAsDemo(moderator, 'moderator');
  await openApp(moderator);
  await pressButton(moderator, 'apprenticeships are on gov.uk');
  await pressButton(moderator, /^Approve$/);

  await expect(page.getByText('apprenticeships are on gov.uk')).toBeVisible();
});

test('a room catches up after a lost connection and keeps the draft', async ({
  page,
  openSecondDevice,
}) => {
  const sender = await openSecondDevice();
  await openSchoolRoom(sender, SENDER_EMAIL);
  await openSchoolRoom(page, READER_EMAIL);
  await fillFields(page, { Message: 'Half a thought' });

  await goOffline(page);
  await expect(
    page.getByRole('heading', { name: 'This needs a connection' }),
  ).toBeVisible();
  // The number keeps the text unique when a run reuses its database.
  const text = `Sent while you were away, take ${randomInt(1000)}`;
  await sendMessage(sender, text);
  await goOnline(page);

  await expect(page.getByText(text)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue(
    'Half a thought',
  );
});

test('the UK house room takes a phrase and has no text field', async ({
  page,
}) => {
  await signInAsNewStudent(page);
  await openScreen(page, 'ChatRooms');
  await pressButton(page, /across the UK/);

  await pressButton(page, 'Say something');
  await pressButton(page, 'That one was tricky!');

  await expect(
    page.getByRole('button', { name: /^You .*tricky!/ }),
  ).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
});
