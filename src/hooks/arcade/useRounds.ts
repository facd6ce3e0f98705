import { useState } from 'react';
import { getItemAt } from '../../games/collections';

interface Rounds<Round> {
  rounds: Round[];
  round: Round;
  roundIndex: number;
  /** The rounds before the current one. */
  pastRounds: Round[];
  fraction: number;
  updateRound: (round: Round) => void;
  /** Moves to the next round, or calls `onComplete` after the last one. */
  advanceRound: () => void;
}

/** Holds the state of a game that is a fixed sequence of independent rounds. */
export function useRounds<Round>(
  createRounds: () => Round[],
  onComplete: (rounds: Round[]) => void,
): Rounds<Round> {
  const [rounds, setRounds] = useState(createRounds);
  const [roundIndex, setRoundIndex] = useState(0);

  return {
    rounds,
    roundIndex,
    round: getItemAt(rounds, roundIndex),
    pastRounds: rounds.slice(0, roundIndex),
    fraction: roundIndex / rounds.length,
    updateRound: updated =>
      setRounds(
        rounds.map((round, index) => (index === roundIndex ? updated : round)),
      ),
    advanceRound: () =>
      roundIndex === rounds.length - 1
        ? onComplete(rounds)
        : setRoundIndex(roundIndex + 1),
  };
}
