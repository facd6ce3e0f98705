import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InterviewAttemptDetail } from '../../api/generated/interviewsApi';
import { colors, spacing } from '../../theme/tokens';
import { LineChart } from '../charts/LineChart';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';

/** Returns the criterion that `attempts` fell short on most often, if any did twice. */
function findMostMissedCriterion(
  attempts: InterviewAttemptDetail[],
): string | undefined {
  const labels = attempts.flatMap(({ feedback }) =>
    feedback.findings
      .filter(({ rating }) => rating !== 'met')
      .map(({ label }) => label),
  );
  const countMisses = (label: string) =>
    labels.filter(other => other === label).length;
  return labels
    .filter(label => countMisses(label) > 1)
    .sort((first, second) => countMisses(second) - countMisses(first))[0];
}

/** Charts `attempts`, given newest first. It needs two rated ones. */
export function ScoreTrend({
  attempts,
}: {
  attempts: InterviewAttemptDetail[];
}): ReactElement | null {
  const { t } = useTranslation('interviews');
  const ratedAttempts = attempts.filter(
    ({ feedback }) => feedback.verdict !== 'unrated',
  );
  if (ratedAttempts.length < 2) {
    return null;
  }
  const scores = ratedAttempts.map(({ feedback }) => feedback.score).reverse();
  const summary = t('history.trend', {
    count: scores.length,
    first: scores[0],
    latest: scores[scores.length - 1],
  });
  const criterion = findMostMissedCriterion(ratedAttempts);

  return (
    <Card style={styles.card}>
      <ThemedText variant="subheading">{summary}</ThemedText>
      <LineChart
        values={scores}
        slotCount={scores.length}
        maxValue={100}
        color={colors.blue}
        formatValue={String}
        label={summary}
      />
      {criterion !== undefined && (
        <ThemedText color={colors.textMuted}>
          {t('history.focus', { criterion })}
        </ThemedText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
});
