import type {
  ChatMessageView,
  ChatReactionCount,
} from '../../api/generated/chatApi';

/** The socket's events (server/app/chat/events.py), and `messageSaved` for the student's own requests. */
export type MessageEvent =
  | { type: 'messageShared' | 'messageSaved'; message: ChatMessageView }
  | { type: 'messageRemoved'; messageId: number }
  | {
      type: 'reactionsChanged';
      messageId: number;
      reactions: ChatReactionCount[];
    };

export type ChatSocketEvent = MessageEvent | { type: 'accessChanged' };

/** Returns `messages`, oldest first, after `event`. Applying an event twice changes nothing. */
export function applyMessageEvent(
  messages: ChatMessageView[],
  event: MessageEvent,
): ChatMessageView[] {
  switch (event.type) {
    case 'messageRemoved':
      return messages.filter(({ id }) => id !== event.messageId);
    case 'reactionsChanged':
      return messages.map(message =>
        message.id === event.messageId
          ? { ...message, reactions: event.reactions }
          : message,
      );
    default: {
      const { message } = event;
      // A shared message is the same for every recipient, so it has no own reaction.
      const ownReaction =
        event.type === 'messageSaved'
          ? message.ownReaction
          : (messages.find(({ id }) => id === message.id)?.ownReaction ?? null);
      return [
        ...messages.filter(({ id }) => id !== message.id),
        { ...message, ownReaction },
      ].sort((first, second) => first.id - second.id);
    }
  }
}
