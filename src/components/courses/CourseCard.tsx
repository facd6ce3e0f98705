import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CourseSummary } from '../../api/generated/coursesApi';
import { useComparison } from '../../hooks/courses/useComparison';
import { colors, sizes, spacing } from '../../theme/tokens';
import {
  formatCourseName,
  formatPlace,
  listCourseFeatures,
} from '../../utils/courses/courseText';
import { formatPounds } from '../../utils/format';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';
import { CompareButton } from './CompareButton';
import { FitTag } from './FitTag';
import { InlineFigure } from './InlineFigure';

interface CourseCardProps {
  course: CourseSummary;
  /** Shows graduate pay in place of the rank. */
  showsEarnings?: boolean;
  isComparable?: boolean;
}

export function CourseCard({
  course,
  showsEarnings = false,
  isComparable = true,
}: CourseCardProps): ReactElement {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  const isCompared = useComparison().courseIds.includes(course.id);

  return (
    <View>
      <Card
        onPress={() =>
          navigation.navigate('CourseDetail', { courseId: course.id })
        }
        style={[styles.card, isComparable && isCompared && styles.comparedCard]}
      >
        <Row isWrapping style={styles.header}>
          <View style={styles.names}>
            <ThemedText variant="subheading">
              {formatCourseName(course)}
            </ThemedText>
            <ThemedText variant="captionStrong" color={colors.lilac}>
              {course.providerName}
            </ThemedText>
          </View>
          <FitTag fit={course.fit} />
        </Row>
        <View style={[styles.facts, isComparable && styles.factsBesideButton]}>
          <ThemedText variant="caption" color={colors.textMuted}>
            {[formatPlace(t, course), ...listCourseFeatures(t, course)].join(
              ' · ',
            )}
          </ThemedText>
          <View style={styles.figures}>
            {course.tariff !== null && (
              <InlineFigure
                value={String(course.tariff)}
                unit={t(
                  course.isTariffEstimated
                    ? 'course.estimatedPoints'
                    : 'course.points',
                )}
              />
            )}
            {showsEarnings && course.medianEarnings !== null && (
              <InlineFigure
                value={formatPounds(course.medianEarnings)}
                unit={t('course.pay')}
              />
            )}
            {!showsEarnings && course.rank !== null && (
              <InlineFigure
                value={t('course.rank', { rank: course.rank })}
                unit={t('course.inSubject')}
              />
            )}
          </View>
        </View>
      </Card>
      {isComparable && (
        <View style={styles.compareButton}>
          <CompareButton course={course} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, borderWidth: 2, padding: spacing.lg - 2 },
  comparedCard: { borderColor: colors.violet },
  header: { alignItems: 'flex-start' },
  // The tag wraps below the names when large text would squeeze them.
  names: { flexGrow: 1, flexShrink: 1, flexBasis: '58%' },
  facts: { gap: spacing.xs },
  factsBesideButton: {
    minHeight: sizes.touchTarget,
    paddingRight: sizes.touchTarget + spacing.xs,
  },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  compareButton: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
  },
});
