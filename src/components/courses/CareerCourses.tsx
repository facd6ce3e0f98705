import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { coursesApi } from '../../api/generated/coursesApi';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { Button } from '../common/Button';
import { SectionFallback } from '../feedback/SectionFallback';
import { Section } from '../layout/Section';
import { CourseCard } from './CourseCard';

const COURSE_COUNT = 3;

interface CareerCoursesProps {
  careerId: string;
  careerTitle: string;
}

/** A Career Profile's courses. Draws nothing for a career that no degree subject leads to. */
export function CareerCourses({
  careerId,
  careerTitle,
}: CareerCoursesProps): ReactElement | null {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  const query = useCachedQuery(coursesApi.endpoints.searchCourses, {
    careerId,
    sort: 'best_fit',
    limit: COURSE_COUNT,
  });
  const page = query.data;

  if (page?.totalCount === 0) {
    return null;
  }
  return (
    <Section title={t('career.title')}>
      {page?.items.map(course => (
        <CourseCard key={course.id} course={course} isComparable={false} />
      ))}
      {page && page.totalCount > COURSE_COUNT && (
        <Button
          label={t('career.seeAll', { count: page.totalCount })}
          variant="secondary"
          isCompact
          onPress={() =>
            navigation.navigate('CourseSearch', {
              career: { id: careerId, title: careerTitle },
              sort: 'best_fit',
            })
          }
        />
      )}
      {!page && <SectionFallback query={query} />}
    </Section>
  );
}
