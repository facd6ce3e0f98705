import Check from 'lucide-react-native/icons/check';
import Columns3 from 'lucide-react-native/icons/columns-3';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CourseSummary } from '../../api/generated/coursesApi';
import { useComparison } from '../../hooks/courses/useComparison';
import { colors } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';

export function CompareButton({
  course,
}: {
  course: CourseSummary;
}): ReactElement {
  const { t } = useTranslation('courses');
  const { courseIds, toggleCourse } = useComparison();
  const isCompared = courseIds.includes(course.id);

  return (
    <IconButton
      icon={isCompared ? Check : Columns3}
      label={t(isCompared ? 'compare.remove' : 'compare.add', {
        title: `${course.title}, ${course.providerName}`,
      })}
      isActive={isCompared}
      activeColor={colors.violet}
      onPress={() => toggleCourse(course.id)}
    />
  );
}
