import type { TFunction } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  createClaims,
  getAffordableStakes,
  type SalaryClaim,
  settleStake,
  STAKES,
  STARTING_POINTS,
} from '../../../games/salary-or-bluff/rules';
import { useRounds } from '../../../hooks/arcade/useRounds';
import { useFeedback } from '../../../hooks/useFeedback';
import { formatPounds } from '../../../utils/format';
import { Button } from '../../common/Button';
import { Chip } from '../../common/Chip';
import { ThemedText } from '../../common/ThemedText';
import { Row } from '../../layout/Row';
import { GameLayout } from '../GameLayout';
import type { GameProps } from '../gameTypes';
import { KeyRow } from '../KeyRow';
import { RoundVerdict } from '../RoundVerdict';
import { ScorePill } from '../ScorePill';
import { ClaimStage } from './ClaimStage';

function describeActualPay(
  t: TFunction<'games'>,
  { career, stage }: SalaryClaim,
): string {
  return t(`salaryOrBluff.actual.${stage}`, {
    salary: formatPounds(career.pay[stage]),
    source: career.pay.source,
    year: career.pay.year,
  });
}

export function SalaryOrBluffGame({
  content,
  seed,
  onFinish,
}: GameProps): ReactElement {
  const { t } = useTranslation('games');
  const playFeedback = useFeedback();
  const [points, setPoints] = useState(STARTING_POINTS);
  const [preferredStake, setPreferredStake] = useState<number>(STAKES[0]);
  const { round, rounds, roundIndex, fraction, updateRound, advanceRound } =
    useRounds<{ claim: SalaryClaim; pointsChange?: number }>(
      () => createClaims(content.careers, seed).map(claim => ({ claim })),
      finishGame,
    );
  const { claim, pointsChange } = round;
  const stakes = getAffordableStakes(points);
  const stake = stakes.includes(preferredStake) ? preferredStake : STAKES[0];

  function submitCall(isCalledTrue: boolean): void {
    const isCorrect = isCalledTrue === claim.isTrue;
    const settledPoints = settleStake(points, stake, isCorrect);
    playFeedback(isCorrect ? 'correct' : 'mistake');
    updateRound({ claim, pointsChange: settledPoints - points });
    setPoints(settledPoints);
  }

  function finishGame(): void {
    const playedRounds = rounds.slice(0, roundIndex + 1);
    const missedClaims = playedRounds
      .filter(played => (played.pointsChange ?? 0) < 0)
      .map(played => played.claim);
    onFinish({
      score: points,
      summary: t('salaryOrBluff.summary', {
        correct: playedRounds.length - missedClaims.length,
        total: playedRounds.length,
      }),
      lessons: [
        t('salaryOrBluff.lesson'),
        ...missedClaims.map(
          missed => `${missed.career.title}: ${describeActualPay(t, missed)}`,
        ),
      ],
      careerIds: playedRounds.map(played => played.claim.career.id),
    });
  }

  return (
    <GameLayout
      fraction={fraction}
      status={<ScorePill score={points} />}
      footer={
        pointsChange === undefined ? (
          <>
            <Row
              role="radiogroup"
              aria-label={t('salaryOrBluff.stake')}
              isWrapping
              style={styles.stakes}
            >
              <ThemedText variant="subheading">
                {t('salaryOrBluff.stake')}
              </ThemedText>
              {stakes.map(amount => (
                <Chip
                  key={amount}
                  role="radio"
                  art="star"
                  label={String(amount)}
                  isSelected={amount === stake}
                  onPress={() => setPreferredStake(amount)}
                />
              ))}
            </Row>
            <KeyRow>
              <Button
                label={t('salaryOrBluff.salary')}
                variant="success"
                onPress={() => submitCall(true)}
              />
              <Button
                label={t('salaryOrBluff.bluff')}
                variant="danger"
                onPress={() => submitCall(false)}
              />
            </KeyRow>
          </>
        ) : (
          <RoundVerdict
            isSuccess={pointsChange > 0}
            title={t(
              pointsChange > 0 ? 'salaryOrBluff.won' : 'salaryOrBluff.lost',
              { points: Math.abs(pointsChange) },
            )}
            message={describeActualPay(t, claim)}
            onContinue={points === 0 ? finishGame : advanceRound}
          />
        )
      }
    >
      <ClaimStage
        claim={claim}
        claimIndex={roundIndex}
        isRevealed={pointsChange !== undefined}
      />
    </GameLayout>
  );
}

const styles = StyleSheet.create({
  stakes: { justifyContent: 'center' },
});
