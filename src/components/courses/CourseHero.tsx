import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CourseDetail } from '../../api/generated/coursesApi';
import { colors, spacing } from '../../theme/tokens';
import { listCourseFeatures } from '../../utils/courses/courseText';
import { ArtTile } from '../common/ArtTile';
import { Footnote } from '../common/Footnote';
import { Tag } from '../common/Tag';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

const ART_SIZE = 84;
// Longer titles would fill a small phone's first screen in the title size.
const MAX_LARGE_TITLE_LENGTH = 14;

export function CourseHero({ course }: { course: CourseDetail }): ReactElement {
  const { t } = useTranslation('courses');
  const regions = course.isDistanceOnly
    ? []
    : course.regionCodes.map(code => t(`regions.${code}`));
  const places = course.isDistanceOnly ? [t('course.distance')] : course.towns;
  const features = [
    course.award,
    ...listCourseFeatures(t, course),
    course.yearAbroad === 'none' ? '' : t(`course.abroad.${course.yearAbroad}`),
  ].filter(Boolean);

  return (
    <>
      <Row gap={spacing.lg}>
        <ArtTile name={course.art} size={ART_SIZE} />
        <View style={styles.names}>
          <ThemedText
            role="heading"
            variant={
              course.title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'
            }
          >
            {course.title}
          </ThemedText>
          <ThemedText variant="bodyStrong" color={colors.lilac}>
            {course.providerName}
          </ThemedText>
          <Footnote>
            {[
              ...new Set([...places, ...(places.length === 1 ? regions : [])]),
            ].join(', ')}
          </Footnote>
        </View>
      </Row>
      <Row isWrapping gap={spacing.xs + 2}>
        {features.map(feature => (
          <Tag key={feature} label={feature} />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  names: { flex: 1 },
});
