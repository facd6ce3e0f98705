import { createChatMessage } from '../../../dev/fakeApi/chatRecords';
import { applyMessageEvent } from '../../../src/hooks/chat/chatEvents';

test('a message that is approved later takes its original position', () => {
  const messages = [createChatMessage({ id: 1 }), createChatMessage({ id: 3 })];

  const result = applyMessageEvent(messages, {
    type: 'messageShared',
    message: createChatMessage({ id: 2 }),
  });

  expect(result.map(({ id }) => id)).toEqual([1, 2, 3]);
});

test('a repeated message appears once and keeps the own reaction', () => {
  const messages = [createChatMessage({ ownReaction: 'fire' })];

  const result = applyMessageEvent(messages, {
    type: 'messageShared',
    message: createChatMessage(),
  });

  expect(result).toEqual(messages);
});
