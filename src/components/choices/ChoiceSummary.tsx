import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  ChoiceStatus,
  CourseChoice,
} from '../../api/generated/choicesApi';
import { colors, radii, spacing } from '../../theme/tokens';
import { formatCourseName } from '../../utils/courses/courseText';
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

export function ChoiceSummary({
  choice,
}: {
  choice: CourseChoice;
}): ReactElement {
  const { t } = useTranslation('courses');
  const { course, status, reply } = choice;
  const isUndecided = status === 'considering' || status === 'applied';

  return (
    <View style={styles.label}>
      <ThemedText variant="subheading" maxFontSizeMultiplier={1.4}>
        {formatCourseName(course)}
      </ThemedText>
      <ThemedText variant="caption" color={colors.lilac}>
        {course.providerName}
      </ThemedText>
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
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    padding: spacing.sm + 2,
    borderRadius: radii.control,
    backgroundColor: colors.shade,
  },
  tags: { marginTop: spacing.xs },
});
