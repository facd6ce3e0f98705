import Delete from 'lucide-react-native/icons/delete';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getItemById } from '../../../games/collections';
import {
  applyHint,
  calculateWordPoints,
  createWordPuzzles,
  isWordFull,
  isWordSolved,
  placeTile,
  removeLastTile,
  type WordPuzzle,
} from '../../../games/jargon-buster/rules';
import { useRounds } from '../../../hooks/arcade/useRounds';
import { useFeedback } from '../../../hooks/useFeedback';
import { sumNumbers } from '../../../utils/arithmetic';
import { Button } from '../../common/Button';
import { GameLayout } from '../GameLayout';
import type { GameProps } from '../gameTypes';
import { KeyRow } from '../KeyRow';
import { RoundVerdict } from '../RoundVerdict';
import { ScorePill } from '../ScorePill';
import { Chalkboard } from './Chalkboard';
import { TileRack } from './TileRack';

export function JargonBusterGame({
  content,
  seed,
  onFinish,
}: GameProps): ReactElement {
  const { t } = useTranslation('games');
  const playFeedback = useFeedback();
  const {
    round: puzzle,
    rounds,
    roundIndex,
    fraction,
    updateRound,
    advanceRound,
  } = useRounds(() => createWordPuzzles(content.jargonTerms, seed), finishGame);
  const score = sumNumbers(
    rounds.filter(isWordSolved).map(calculateWordPoints),
  );
  const career = getItemById(content.careers, puzzle.term.careerId);

  function applyMove(moved: WordPuzzle): void {
    const fullWordFeedback = isWordSolved(moved) ? 'correct' : 'mistake';
    playFeedback(isWordFull(moved) ? fullWordFeedback : 'tap');
    updateRound(moved);
  }

  function finishGame(): void {
    const hardestFirst = [...rounds].sort(
      (first, second) =>
        calculateWordPoints(first) - calculateWordPoints(second),
    );
    onFinish({
      score,
      summary: t('jargonBuster.summary', {
        unaided: rounds.filter(({ hintCount }) => hintCount === 0).length,
        total: rounds.length,
      }),
      lessons: hardestFirst.map(
        ({ answer, term }) => `${answer}: ${term.meaning}.`,
      ),
      careerIds: rounds.map(({ term }) => term.careerId),
    });
  }

  return (
    <GameLayout
      fraction={fraction}
      status={<ScorePill score={score} />}
      footer={
        isWordSolved(puzzle) ? (
          <RoundVerdict
            isSuccess
            title={t('jargonBuster.solved', {
              points: calculateWordPoints(puzzle),
            })}
            message={t('jargonBuster.usedBy', { title: career.title })}
            onContinue={advanceRound}
          />
        ) : (
          <>
            <TileRack
              puzzle={puzzle}
              onPlace={tileIndex => applyMove(placeTile(puzzle, tileIndex))}
            />
            <KeyRow>
              <Button
                label={t('jargonBuster.hint')}
                icon={Lightbulb}
                variant="secondary"
                onPress={() => applyMove(applyHint(puzzle))}
              />
              <Button
                label={t('undo')}
                icon={Delete}
                variant="secondary"
                isDisabled={puzzle.placedTileIndexes.length === 0}
                onPress={() => applyMove(removeLastTile(puzzle))}
              />
            </KeyRow>
          </>
        )
      }
    >
      <Chalkboard key={roundIndex} puzzle={puzzle} career={career} />
    </GameLayout>
  );
}
