import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getItemAt, getItemById } from '../../../games/collections';
import {
  calculateReviewPoints,
  countFoundMistakes,
  countWrongTaps,
  createReviews,
  isReviewOver,
  MAX_WRONG_TAPS,
  MISTAKES_PER_CV,
  tapLine,
  TIME_PER_CV_MS,
} from '../../../games/cv-doctor/rules';
import { useRounds } from '../../../hooks/arcade/useRounds';
import { useFeedback } from '../../../hooks/useFeedback';
import { gamePalettes } from '../../../theme/arcadePalette';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import { sumNumbers } from '../../../utils/arithmetic';
import { Art } from '../../common/Art';
import { Button } from '../../common/Button';
import { PopIn } from '../../common/PopIn';
import { ThemedText } from '../../common/ThemedText';
import { LiveText } from '../../feedback/LiveText';
import { Row } from '../../layout/Row';
import { CountdownBar } from '../CountdownBar';
import { GameLayout } from '../GameLayout';
import type { GameProps } from '../gameTypes';
import { HeartRow } from '../HeartRow';
import { ScorePill } from '../ScorePill';
import { CvLine } from './CvLine';

export function CvDoctorGame({
  content,
  seed,
  isRelaxed,
  onFinish,
}: GameProps): ReactElement {
  const { t } = useTranslation('games');
  const playFeedback = useFeedback();
  const {
    round: review,
    rounds,
    roundIndex,
    fraction,
    updateRound,
    advanceRound,
  } = useRounds(() => createReviews(content.sampleCvs, seed), finishGame);
  const [expiredRoundIndex, setExpiredRoundIndex] = useState<number | null>(
    null,
  );
  const { cv, mistakeIndexes, tappedIndexes } = review;
  const isReviewed = isReviewOver(review) || expiredRoundIndex === roundIndex;
  const remainingCount = MISTAKES_PER_CV - countFoundMistakes(review);
  const score = sumNumbers(rounds.map(calculateReviewPoints));

  function inspectLine(lineIndex: number): void {
    playFeedback(mistakeIndexes.includes(lineIndex) ? 'correct' : 'mistake');
    updateRound(tapLine(review, lineIndex));
  }

  function finishGame(): void {
    onFinish({
      score,
      summary: t('cvDoctor.summary', {
        found: sumNumbers(rounds.map(countFoundMistakes)),
        total: rounds.length * MISTAKES_PER_CV,
      }),
      lessons: rounds.map(round => {
        const missedIndex = round.mistakeIndexes.find(
          index => !round.tappedIndexes.includes(index),
        );
        const { faultyText, explanation } = getItemAt(
          round.cv.lines,
          missedIndex ?? getItemAt(round.mistakeIndexes, 0),
        );
        return `“${faultyText}” ${explanation}`;
      }),
      careerIds: [
        'recruitment-consultant',
        ...rounds.map(round => round.cv.careerId),
      ],
    });
  }

  function getRecruiterLine(): string {
    if (remainingCount === 0) {
      return t('cvDoctor.cured');
    }
    return isReviewed
      ? t('cvDoctor.movedOn')
      : t('cvDoctor.remaining', { count: remainingCount });
  }

  return (
    <GameLayout
      key={roundIndex}
      fraction={fraction}
      timer={
        !isRelaxed &&
        !isReviewed && (
          <CountdownBar
            durationMs={TIME_PER_CV_MS}
            onElapsed={() => setExpiredRoundIndex(roundIndex)}
          />
        )
      }
      status={<ScorePill score={score} />}
      footer={
        <>
          <Row>
            <Art
              name="man_office_worker_dark_skin_tone"
              size={sizes.touchTarget}
            />
            <LiveText variant="subheading" style={styles.fill}>
              {getRecruiterLine()}
            </LiveText>
            <HeartRow
              remainingCount={MAX_WRONG_TAPS - countWrongTaps(review)}
              totalCount={MAX_WRONG_TAPS}
            />
          </Row>
          {isReviewed && (
            <Button label={t('continue')} onPress={advanceRound} />
          )}
        </>
      }
    >
      <PopIn initialScale={0.95} style={styles.paper}>
        <Row style={styles.letterhead}>
          <Art name={cv.art} size={sizes.touchTarget} />
          <View style={styles.fill}>
            <ThemedText role="heading" variant="subheading">
              {cv.name}
            </ThemedText>
            <ThemedText variant="caption">
              {t('cvDoctor.applyingFor', {
                title: getItemById(content.careers, cv.careerId).title,
              })}
            </ThemedText>
          </View>
        </Row>
        {cv.lines.map((line, index) => (
          <CvLine
            key={line.text}
            line={line}
            isMistake={mistakeIndexes.includes(index)}
            isTapped={tappedIndexes.includes(index)}
            isReviewed={isReviewed}
            onPress={() => inspectLine(index)}
          />
        ))}
      </PopIn>
    </GameLayout>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  paper: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: colors.paper,
  },
  letterhead: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: gamePalettes['cv-doctor'].panel[0],
  },
});
