import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CourseDetail } from '../../api/generated/coursesApi';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { formatCourseName } from '../../utils/courses/courseText';
import { Art } from '../common/Art';
import { SpringPressable } from '../common/SpringPressable';
import { ThemedText } from '../common/ThemedText';

interface ComparisonHeaderProps {
  courses: readonly CourseDetail[];
  onRemove: (courseId: string) => void;
}

export function ComparisonHeader({
  courses,
  onRemove,
}: ComparisonHeaderProps): ReactElement {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      {courses.map(course => (
        <View key={course.id} style={styles.column}>
          <SpringPressable
            onPress={() =>
              navigation.navigate('CourseDetail', { courseId: course.id })
            }
            style={styles.course}
          >
            <Art name={course.art} size={sizes.artSmall} />
            <ThemedText
              variant="captionStrong"
              numberOfLines={3}
              maxFontSizeMultiplier={1.2}
            >
              {formatCourseName(course)}
            </ThemedText>
            <ThemedText
              variant="caption"
              color={colors.lilac}
              numberOfLines={3}
              maxFontSizeMultiplier={1.2}
            >
              {course.providerName}
            </ThemedText>
          </SpringPressable>
          <SpringPressable
            aria-label={t('compare.remove', {
              title: `${course.title}, ${course.providerName}`,
            })}
            onPress={() => onRemove(course.id)}
            style={styles.removeButton}
          >
            <X
              color={colors.textMuted}
              size={sizes.iconSmall}
              strokeWidth={3}
            />
          </SpringPressable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.xs },
  column: { flex: 1 },
  course: {
    flexGrow: 1,
    gap: 2,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs + 2,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.violet,
    backgroundColor: colors.surfaceRaised,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
