import type {
  ChatMessageView,
  ChatOverview,
} from '../../src/api/generated/chatApi';
import type { QueueItemDetail } from '../../src/api/generated/moderationApi';
import { createProfile } from './records';

const CREATED_AT = '2027-01-13T10:00:00Z';

export function createChatOverview(
  overrides: Partial<ChatOverview> = {},
): ChatOverview {
  return {
    rooms: [
      {
        id: 'school',
        status: 'open',
        allowsFreeText: true,
        latestMessage: null,
      },
    ],
    schoolName: 'Harbour Academy',
    mutedUntil: null,
    maxMessageLength: 300,
    phrases: [],
    ...overrides,
  };
}

export function createChatMessage(
  overrides: Partial<ChatMessageView> = {},
): ChatMessageView {
  return {
    id: 1,
    roomId: 'school',
    author: {
      id: 'user-b',
      displayName: 'Calm Maple',
      avatar: createProfile().avatar,
      houseId: 2,
    },
    text: 'Hello',
    state: 'visible',
    createdAt: CREATED_AT,
    reactions: [],
    ownReaction: null,
    ...overrides,
  };
}

export function createQueueItem(
  overrides: Partial<QueueItemDetail> = {},
): QueueItemDetail {
  return {
    id: 'item-1',
    source: 'chat',
    author: {
      displayName: 'Calm Maple',
      realName: null,
      accountName: 'student1',
      avatar: createProfile().avatar,
      age: 14,
      schoolName: 'Harbour Academy',
      mutedUntil: null,
    },
    text: 'see example.com',
    reasons: ['link'],
    reports: [],
    isUrgent: false,
    roomId: 'school',
    messageState: 'pending',
    decisions: ['approve', 'hide'],
    createdAt: CREATED_AT,
    resolvedAt: null,
    earlierMessages: [],
    laterMessages: [],
    history: [],
    ...overrides,
  };
}
