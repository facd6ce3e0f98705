import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Quest } from '../../api/generated/questsApi';
import { DISTRICTS } from '../../config/districts';
import { colors, radii, spacing } from '../../theme/tokens';
import { formatShortDate } from '../../utils/format';
import { isGoalReached } from '../../utils/quests/questSelectors';
import { LabelledBar } from '../charts/LabelledBar';
import { ArtTile } from '../common/ArtTile';
import { Card } from '../common/Card';
import { Tag } from '../common/Tag';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';
import { QuestAction } from './QuestAction';
import { RewardAmounts } from './RewardAmounts';

export function QuestCard({ quest }: { quest: Quest }): ReactElement {
  const { t } = useTranslation('quests');
  const { assignment, goals, state } = quest;
  const { district } = goals[0];
  const accentColor = district ? DISTRICTS[district].color : colors.lilac;

  return (
    <Card
      outlineColor={state === 'claimable' ? colors.primary : undefined}
      style={[styles.card, state === 'upcoming' && styles.upcomingCard]}
    >
      <Row gap={spacing.md}>
        <ArtTile name={quest.art} color={accentColor} size={52} />
        <View style={styles.heading}>
          <ThemedText variant="subheading">{quest.title}</ThemedText>
          <RewardAmounts xp={quest.xp} coins={quest.coins} />
        </View>
        <QuestAction quest={quest} />
      </Row>
      {goals.map(goal => (
        <LabelledBar
          key={goal.description}
          label={goal.description}
          valueText={t('progress', {
            progress: goal.progress,
            total: goal.count,
          })}
          fraction={goal.progress / goal.count}
          color={isGoalReached(goal) ? colors.success : accentColor}
        />
      ))}
      {assignment && (
        <View style={styles.assignment}>
          <Row isWrapping style={styles.assignmentHeading}>
            <ThemedText variant="captionStrong">
              {t('school.setBy', { name: assignment.teacherName })}
            </ThemedText>
            <Tag
              icon={CalendarClock}
              label={t('school.due', {
                date: formatShortDate(assignment.dueOn),
              })}
            />
          </Row>
          {assignment.note !== '' && (
            <ThemedText variant="caption" color={colors.textMuted}>
              {assignment.note}
            </ThemedText>
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md, paddingBottom: spacing.lg },
  upcomingCard: { borderStyle: 'dashed', backgroundColor: colors.shade },
  heading: { flex: 1, gap: 2 },
  assignment: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.shade,
  },
  assignmentHeading: { justifyContent: 'space-between' },
});
