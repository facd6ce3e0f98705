import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getItemAt, getItemById } from '../../../games/collections';
import {
  BOARD_COUNT,
  calculateBoardPoints,
  createBoards,
  flipCard,
  isBoardComplete,
  PAIRS_PER_BOARD,
} from '../../../games/tool-match/rules';
import { useRounds } from '../../../hooks/arcade/useRounds';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFeedback } from '../../../hooks/useFeedback';
import { gamePalettes } from '../../../theme/arcadePalette';
import { radii, sizes, spacing } from '../../../theme/tokens';
import { sumNumbers } from '../../../utils/arithmetic';
import { Button } from '../../common/Button';
import { ThemedText } from '../../common/ThemedText';
import { GameLayout } from '../GameLayout';
import type { GameProps } from '../gameTypes';
import { GradientPanel } from '../GradientPanel';
import { ScorePill } from '../ScorePill';
import { FlipCard } from './FlipCard';

const COLUMN_COUNT = 3;

export function ToolMatchGame({
  content,
  seed,
  onFinish,
}: GameProps): ReactElement {
  const { t } = useTranslation('games');
  const playFeedback = useFeedback();
  const {
    round: board,
    rounds,
    roundIndex,
    updateRound,
    advanceRound,
  } = useRounds(() => createBoards(content.toolPairs, seed), finishGame);
  const matchedPairs = rounds.flatMap(round => round.matchedPairs);
  const score = sumNumbers(
    rounds.filter(isBoardComplete).map(calculateBoardPoints),
  );
  const latestFact = board.matchedPairs[board.matchedPairs.length - 1]?.fact;
  useAnnouncement(latestFact);

  function turnCard(cardIndex: number): void {
    const flipped = flipCard(board, cardIndex);
    playFeedback(
      flipped.matchedPairs.length > board.matchedPairs.length
        ? 'correct'
        : 'tap',
    );
    updateRound(flipped);
  }

  function finishGame(): void {
    onFinish({
      score,
      summary: t('toolMatch.summary', {
        count: sumNumbers(rounds.map(round => round.mismatchCount)),
      }),
      lessons: matchedPairs.map(({ fact }) => fact),
      careerIds: matchedPairs.map(({ careerId }) => careerId),
    });
  }

  function renderCard(cardIndex: number): ReactElement {
    const { face, pair } = getItemAt(board.cards, cardIndex);
    const career = getItemById(content.careers, pair.careerId);
    return (
      <FlipCard
        key={cardIndex}
        cardNumber={cardIndex + 1}
        face={face}
        label={face === 'job' ? career.title : pair.tool}
        art={face === 'job' ? pair.workerArt : pair.art}
        isFaceUp={board.faceUpIndexes.includes(cardIndex)}
        isMatched={board.matchedPairs.includes(pair)}
        onPress={() => turnCard(cardIndex)}
      />
    );
  }

  return (
    <GameLayout
      fraction={matchedPairs.length / (BOARD_COUNT * PAIRS_PER_BOARD)}
      status={<ScorePill score={score} />}
      footer={
        <View style={styles.footer}>
          {isBoardComplete(board) ? (
            <Button label={t('continue')} onPress={advanceRound} />
          ) : (
            <ThemedText align="center">
              {latestFact ?? t('toolMatch.prompt')}
            </ThemedText>
          )}
        </View>
      }
    >
      <GradientPanel
        key={roundIndex}
        stops={gamePalettes['tool-match'].panel}
        style={styles.board}
      >
        {Array.from(
          { length: board.cards.length / COLUMN_COUNT },
          (_, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              {[...board.cards.keys()]
                .slice(rowIndex * COLUMN_COUNT, (rowIndex + 1) * COLUMN_COUNT)
                .map(renderCard)}
            </View>
          ),
        )}
      </GradientPanel>
    </GameLayout>
  );
}

const styles = StyleSheet.create({
  board: {
    alignItems: 'stretch',
    gap: spacing.xs + 2,
    padding: spacing.xs + 2,
    borderRadius: radii.card,
  },
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.xs + 2 },
  footer: {
    minHeight: sizes.control + sizes.buttonEdge,
    justifyContent: 'center',
  },
});
