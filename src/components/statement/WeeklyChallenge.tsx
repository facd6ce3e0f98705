import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  StatementAnswers,
  StatementStudio,
} from '../../api/generated/statementApi';
import { useWrite } from '../../hooks/useWrite';
import { createTargetAction } from '../../navigation/navigationTarget';
import { completeChallengeItemWrite } from '../../store/writes/statementWrites';
import { colors, spacing } from '../../theme/tokens';
import { formatShortDate } from '../../utils/format';
import { ArtTile } from '../common/ArtTile';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Footnote } from '../common/Footnote';
import { ProgressBar } from '../common/ProgressBar';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';
import { RubricItemCard } from './RubricItemCard';

interface WeeklyChallengeProps {
  studio: StatementStudio;
  answers: StatementAnswers;
}

export function WeeklyChallenge({
  studio,
  answers,
}: WeeklyChallengeProps): ReactElement {
  const { t } = useTranslation('statement');
  const navigation = useNavigation();
  const completeItem = useWrite(completeChallengeItemWrite);
  const { itemIds, doneItemIds, endsAt } = studio.challenge;
  const items = studio.rubric.filter(item => itemIds.includes(item.id));
  const progressLabel = t('challenge.progress', {
    count: doneItemIds.length,
    total: items.length,
  });

  return (
    <>
      <Card>
        <Row gap={spacing.md}>
          <ArtTile name="trophy" color={colors.primary} />
          <View style={styles.heading}>
            <ThemedText role="heading" variant="heading">
              {t('challenge.title')}
            </ThemedText>
            <Footnote>
              {progressLabel} ·{' '}
              {t('challenge.ends', { date: formatShortDate(endsAt) })}
            </Footnote>
          </View>
        </Row>
        <ProgressBar
          fraction={doneItemIds.length / items.length}
          label={progressLabel}
        />
        <ThemedText>
          {t(
            doneItemIds.length === items.length
              ? 'challenge.complete'
              : 'challenge.explanation',
          )}
        </ThemedText>
      </Card>
      {items.map(item => {
        const isDone = doneItemIds.includes(item.id);
        return (
          <RubricItemCard
            key={item.id}
            item={item}
            answers={answers}
            minCharacters={studio.limits.minRubricCharacters}
            isTicked={isDone}
            onPress={
              isDone ? undefined : () => completeItem({ itemId: item.id })
            }
          />
        );
      })}
      <Button
        label={t('challenge.leaderboard')}
        variant="secondary"
        onPress={() =>
          navigation.dispatch(
            createTargetAction({ screen: 'House', id: 'statement' }),
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
});
