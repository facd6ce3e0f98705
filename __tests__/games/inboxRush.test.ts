import { getItemAt } from '../../src/games/collections';
import {
  createInboxState,
  deliverNextMessage,
  getArrivalIntervalMs,
  handleMessage,
  hasInboxOverflowed,
  INBOX_ACTIONS,
  INBOX_CAPACITY,
  type InboxState,
  isInboxGameOver,
} from '../../src/games/inbox-rush/rules';
import { pickItem } from '../../src/games/random';
import { content } from './support/arcadeContent';
import {
  assertForAnySeed,
  calculateMeanScore,
  describeSimulation,
} from './support/simulation';

const createGame = (seed: number) =>
  createInboxState(content.inboxMessages, seed);

function playGame(
  seed: number,
  playTurn: (state: InboxState) => InboxState,
): number {
  let state = createGame(seed);
  while (!isInboxGameOver(state)) {
    state = playTurn(state);
  }
  return state.score;
}

function handleUrgentFirst(state: InboxState): InboxState {
  const message =
    state.inbox.find(({ action }) => action === 'do') ??
    getItemAt(state.inbox, 0);
  return handleMessage(state, message, message.action);
}

function handleOldestFirst(state: InboxState): InboxState {
  const message = getItemAt(state.inbox, 0);
  return handleMessage(state, message, message.action);
}

const playSensibly = (seed: number) => playGame(seed, handleUrgentFirst);

describe('Inbox Rush', () => {
  it('can always be cleared for full points', () => {
    assertForAnySeed(seed => {
      expect(playSensibly(seed)).toBe(480);
    });
  });

  it('rewards handling urgent messages first', () => {
    expect(calculateMeanScore(playSensibly)).toBeGreaterThan(
      calculateMeanScore(seed => playGame(seed, handleOldestFirst)),
    );
  });

  it('overflows when a message arrives at a full inbox', () => {
    const full = {
      ...createGame(1),
      inbox: content.inboxMessages.slice(0, INBOX_CAPACITY),
    };
    expect(hasInboxOverflowed(deliverNextMessage(full))).toBe(true);
  });

  it('delivers later messages sooner', () => {
    const state = createGame(1);
    expect(getArrivalIntervalMs(deliverNextMessage(state))).toBeLessThan(
      getArrivalIntervalMs(state),
    );
  });
});

describeSimulation('inbox-rush', {
  createGame,
  playSensibly,
  playRandomly: (seed, random) =>
    playGame(seed, state =>
      handleMessage(
        state,
        pickItem(random, state.inbox),
        pickItem(random, INBOX_ACTIONS),
      ),
    ),
});
