import { pickItem } from '../../src/games/random';
import {
  applyDecision,
  type CeoState,
  createCeoState,
  hasCompanyFailed,
  isCeoGameOver,
  MAX_METER,
  METER_NAMES,
  type Side,
} from '../../src/games/sixty-second-ceo/rules';
import { content } from './support/arcadeContent';
import {
  assertForAnySeed,
  calculateMeanScore,
  describeSimulation,
  SEEDS,
} from './support/simulation';

const SIDES: Side[] = ['left', 'right'];

const createGame = (seed: number) => createCeoState(content.ceoDecisions, seed);

function playGame(
  seed: number,
  chooseSide: (state: CeoState) => Side,
): CeoState {
  let state = createGame(seed);
  while (!isCeoGameOver(state)) {
    state = applyDecision(state, chooseSide(state));
  }
  return state;
}

function chooseHighest(getValue: (state: CeoState) => number) {
  return (state: CeoState): Side =>
    getValue(applyDecision(state, 'left')) >=
    getValue(applyDecision(state, 'right'))
      ? 'left'
      : 'right';
}

function canSurvive(state: CeoState): boolean {
  return isCeoGameOver(state)
    ? !hasCompanyFailed(state)
    : SIDES.some(side => canSurvive(applyDecision(state, side)));
}

const playSensibly = (seed: number) =>
  playGame(
    seed,
    chooseHighest(({ score }) => score),
  ).score;

describe('Sixty Second CEO', () => {
  it('deals decks that can be survived', () => {
    expect(SEEDS.filter(seed => !canSurvive(createGame(seed)))).toEqual([]);
  });

  it('keeps every meter within its range', () => {
    assertForAnySeed(seed => {
      const values = Object.values(
        playGame(
          seed,
          chooseHighest(({ meters }) => meters.cash),
        ).meters,
      );
      expect(values.filter(value => value < 0 || value > MAX_METER)).toEqual(
        [],
      );
    });
  });

  it('ends when one meter is empty', () => {
    const meters = { cash: 90, staff: 0, customers: 90, reputation: 90 };
    expect(isCeoGameOver({ ...createGame(1), meters })).toBe(true);
  });

  it.each(METER_NAMES)('scores balance above always favouring %s', name => {
    const favourOneMeter = (seed: number) =>
      playGame(
        seed,
        chooseHighest(({ meters }) => meters[name]),
      ).score;
    expect(calculateMeanScore(playSensibly)).toBeGreaterThan(
      calculateMeanScore(favourOneMeter),
    );
  });
});

describeSimulation('sixty-second-ceo', {
  createGame,
  playSensibly,
  playRandomly: (seed, random) =>
    playGame(seed, () => pickItem(random, SIDES)).score,
});
