import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getItemById } from '../../../games/collections';
import {
  calculateMysteryPoints,
  CLUE_KINDS,
  createMysteries,
  guessSuspect,
  revealClue,
} from '../../../games/who-am-i/rules';
import { useRounds } from '../../../hooks/arcade/useRounds';
import { useFeedback } from '../../../hooks/useFeedback';
import { spacing } from '../../../theme/tokens';
import { sumNumbers } from '../../../utils/arithmetic';
import { Button } from '../../common/Button';
import { StatPill } from '../../common/StatPill';
import { Grid } from '../../layout/Grid';
import { Row } from '../../layout/Row';
import { GameLayout } from '../GameLayout';
import type { GameProps } from '../gameTypes';
import { RoundVerdict } from '../RoundVerdict';
import { ScorePill } from '../ScorePill';
import { CaseFile } from './CaseFile';
import { SuspectCard } from './SuspectCard';

export function WhoAmIGame({
  content,
  seed,
  onFinish,
}: GameProps): ReactElement {
  const { t } = useTranslation('games');
  const playFeedback = useFeedback();
  const {
    round: mystery,
    rounds,
    roundIndex,
    fraction,
    updateRound,
    advanceRound,
  } = useRounds(() => createMysteries(content.careers, seed), finishGame);
  const score = sumNumbers(
    rounds.filter(({ isSolved }) => isSolved).map(calculateMysteryPoints),
  );
  const points = calculateMysteryPoints(mystery);

  function submitGuess(careerId: string): void {
    const guessed = guessSuspect(mystery, careerId);
    playFeedback(guessed.isSolved ? 'correct' : 'mistake');
    updateRound(guessed);
  }

  function finishGame(): void {
    onFinish({
      score,
      summary: t('whoAmI.summary', {
        solved: rounds.filter(({ wrongGuessIds }) => wrongGuessIds.length === 0)
          .length,
        total: rounds.length,
      }),
      lessons: rounds.map(({ answer }) =>
        t('whoAmI.lesson', {
          title: answer.title,
          subjects: answer.schoolSubjects.join(', '),
        }),
      ),
      careerIds: rounds.map(({ answer }) => answer.id),
    });
  }

  return (
    <GameLayout
      fraction={fraction}
      status={<ScorePill score={score} />}
      footer={
        mystery.isSolved ? (
          <RoundVerdict
            isSuccess
            message={t('whoAmI.solved', {
              title: mystery.answer.title,
              points,
            })}
            onContinue={advanceRound}
          />
        ) : (
          <Row gap={spacing.md}>
            <StatPill art="gem_stone" text={t('whoAmI.worth', { points })} />
            <Button
              label={t('whoAmI.nextClue')}
              isDisabled={mystery.clueCount === CLUE_KINDS.length}
              onPress={() => updateRound(revealClue(mystery))}
              style={styles.clueButton}
            />
          </Row>
        )
      }
    >
      <CaseFile
        key={roundIndex}
        mystery={mystery}
        sectorName={getItemById(content.sectors, mystery.answer.sectorId).name}
      />
      <Grid columnCount={2} gap={spacing.sm}>
        {mystery.suspects.map(suspect => (
          <SuspectCard
            key={suspect.id}
            suspect={suspect}
            mystery={mystery}
            onPress={() => submitGuess(suspect.id)}
          />
        ))}
      </Grid>
    </GameLayout>
  );
}

const styles = StyleSheet.create({
  clueButton: { flex: 1 },
});
