import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChoiceStatus } from '../../api/generated/choicesApi';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import type { ChoiceSlot } from '../../utils/courses/choiceSlots';
import { formatCourseName, formatLength } from '../../utils/courses/courseText';
import { Card } from '../common/Card';
import { RowCard } from '../common/RowCard';
import { Tag } from '../common/Tag';
import { ThemedText } from '../common/ThemedText';
import { FitTag } from '../courses/FitTag';
import { Row } from '../layout/Row';

const STATUS_COLORS: Record<ChoiceStatus, string> = {
  considering: colors.lilac,
  applied: colors.blue,
  offer: colors.success,
  unconditional: colors.success,
  declined: colors.textMuted,
  rejected: colors.textMuted,
};

interface ChoiceSlotCardProps extends ChoiceSlot {
  onPress: () => void;
}

export function ChoiceSlotCard({
  slot,
  choice,
  onPress,
}: ChoiceSlotCardProps): ReactElement {
  const { t } = useTranslation('courses');
  const slotNumber = (
    <View style={[styles.number, choice && styles.filledNumber]}>
      <ThemedText
        variant="subheading"
        color={choice ? colors.textOnAccent : colors.textMuted}
        maxFontSizeMultiplier={1.2}
      >
        {slot}
      </ThemedText>
    </View>
  );

  if (!choice) {
    return (
      <Card
        accessibilityLabel={t('choices.emptySlotLabel', { slot })}
        onPress={onPress}
        style={styles.emptySlot}
      >
        {slotNumber}
        <ThemedText
          variant="subheading"
          color={colors.textMuted}
          style={styles.emptyLabel}
        >
          {t('choices.emptySlot')}
        </ThemedText>
        <Plus color={colors.textMuted} size={sizes.icon} />
      </Card>
    );
  }
  const { course, status, reply } = choice;
  const isUndecided = status === 'considering' || status === 'applied';
  return (
    <RowCard
      leading={slotNumber}
      title={formatCourseName(course)}
      subtitle={`${course.providerName} · ${formatLength(t, course)}`}
      onPress={onPress}
    >
      <Row isWrapping gap={spacing.xs} style={styles.tags}>
        {reply && (
          <Tag
            label={t(`choices.reply.${reply}`)}
            color={colors.primary}
            isSolid
          />
        )}
        <Tag
          label={t(`choices.status.${status}`)}
          color={STATUS_COLORS[status]}
        />
        {isUndecided && <FitTag fit={course.fit} />}
        {status === 'considering' && choice.hasEarlyDeadline && (
          <Tag
            label={t('choices.earlyDeadline')}
            icon={Clock}
            color={colors.warning}
          />
        )}
        {course.isWithdrawn && (
          <Tag label={t('course.withdrawn')} color={colors.error} />
        )}
      </Row>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  number: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  filledNumber: { backgroundColor: colors.violet },
  emptySlot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: colors.transparent,
  },
  emptyLabel: { flex: 1 },
  tags: { marginTop: spacing.xs },
});
