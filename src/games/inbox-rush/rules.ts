import type { InboxMessage } from '../../api/generated/arcadeApi';
import { createRandom, sampleItems, shuffleItems } from '../random';

export const INBOX_ACTIONS = ['do', 'schedule', 'delegate', 'bin'] as const;
export const INBOX_CAPACITY = 6;
const MESSAGES_PER_ACTION = 4;
export const MESSAGE_COUNT = INBOX_ACTIONS.length * MESSAGES_PER_ACTION;
/** The inbox is refilled to this size, so there is always a choice of what to handle first. */
const MIN_INBOX_SIZE = 3;
const FIRST_ARRIVAL_INTERVAL_MS = 7000;
const ARRIVAL_INTERVAL_FACTOR = 0.95;
const CORRECT_POINTS = 20;
const PRIORITY_BONUS = 10;

export type InboxAction = (typeof INBOX_ACTIONS)[number];

export interface HandledMessage {
  message: InboxMessage;
  isCorrect: boolean;
  /** True when an urgent message was left waiting in favour of this one. */
  isOutOfPriority: boolean;
}

export interface InboxState {
  upcoming: InboxMessage[];
  inbox: InboxMessage[];
  handled: HandledMessage[];
  score: number;
}

function deliverMessages(state: InboxState, count: number): InboxState {
  return {
    ...state,
    inbox: [...state.inbox, ...state.upcoming.slice(0, count)],
    upcoming: state.upcoming.slice(count),
  };
}

function refillInbox(state: InboxState): InboxState {
  return deliverMessages(
    state,
    Math.max(0, MIN_INBOX_SIZE - state.inbox.length),
  );
}

export function createInboxState(
  messages: readonly InboxMessage[],
  seed: number,
): InboxState {
  const random = createRandom(seed);
  const selection = INBOX_ACTIONS.flatMap(action =>
    sampleItems(
      random,
      messages.filter(message => message.action === action),
      MESSAGES_PER_ACTION,
    ),
  );
  return refillInbox({
    upcoming: shuffleItems(random, selection),
    inbox: [],
    handled: [],
    score: 0,
  });
}

export function deliverNextMessage(state: InboxState): InboxState {
  return deliverMessages(state, 1);
}

export function getArrivalIntervalMs({ upcoming }: InboxState): number {
  const timedArrivalCount = MESSAGE_COUNT - MIN_INBOX_SIZE - upcoming.length;
  return Math.round(
    FIRST_ARRIVAL_INTERVAL_MS * ARRIVAL_INTERVAL_FACTOR ** timedArrivalCount,
  );
}

export function handleMessage(
  state: InboxState,
  message: InboxMessage,
  action: InboxAction,
): InboxState {
  const inbox = state.inbox.filter(other => other !== message);
  const isCorrect = action === message.action;
  const isOutOfPriority =
    message.action !== 'do' && inbox.some(other => other.action === 'do');
  const points = CORRECT_POINTS + (isOutOfPriority ? 0 : PRIORITY_BONUS);
  return refillInbox({
    ...state,
    inbox,
    handled: [...state.handled, { message, isCorrect, isOutOfPriority }],
    score: state.score + (isCorrect ? points : 0),
  });
}

export function hasInboxOverflowed({ inbox }: InboxState): boolean {
  return inbox.length > INBOX_CAPACITY;
}

export function isInboxGameOver(state: InboxState): boolean {
  return hasInboxOverflowed(state) || state.inbox.length === 0;
}
