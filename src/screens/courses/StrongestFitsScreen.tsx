import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { coursesApi, type StrongestFits } from '../../api/generated/coursesApi';
import { Button } from '../../components/common/Button';
import { GlimPrompt } from '../../components/common/GlimPrompt';
import { CompareFooter } from '../../components/courses/CompareFooter';
import { CourseCard } from '../../components/courses/CourseCard';
import { Notice } from '../../components/feedback/Notice';
import { QueryContent } from '../../components/feedback/QueryContent';
import { StateMessage } from '../../components/feedback/StateMessage';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { useComparison } from '../../hooks/courses/useComparison';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import type { ScreenProps } from '../../navigation/types';

export function StrongestFitsScreen({
  navigation,
}: ScreenProps<'StrongestFits'>): ReactElement {
  const { t } = useTranslation('courses');
  const query = useCachedQuery(
    coursesApi.endpoints.getStrongestFits,
    undefined,
  );
  const { courseIds } = useComparison();
  const openGrades = (): void => navigation.navigate('Grades');

  function renderFits({ studentPoints, groups }: StrongestFits): ReactElement {
    if (studentPoints === null) {
      return (
        <StateMessage
          art="bullseye"
          title={t('fits.noGradesTitle')}
          message={t('fits.noGradesMessage')}
          action={{ label: t('grades.add'), onPress: openGrades }}
        />
      );
    }
    if (groups.length === 0) {
      return (
        <StateMessage
          title={t('fits.emptyTitle')}
          message={t('fits.emptyMessage')}
          action={{ label: t('grades.change'), onPress: openGrades }}
        />
      );
    }
    return (
      <>
        <GlimPrompt text={t('fits.intro', { points: studentPoints })} />
        {groups.map(({ subject, schoolSubject, courses }) => (
          <Section
            key={subject?.code ?? ''}
            title={subject?.name ?? t('fits.anySubject')}
            note={
              schoolSubject
                ? t('fits.because', { subject: schoolSubject })
                : undefined
            }
          >
            {courses.map(course => (
              <CourseCard key={course.id} course={course} />
            ))}
            {subject && (
              <Button
                label={t('fits.seeAll', { count: subject.courseCount })}
                variant="link"
                onPress={() =>
                  navigation.push('CourseSearch', {
                    subjectCode: subject.code,
                    sort: 'best_fit',
                  })
                }
              />
            )}
          </Section>
        ))}
        <Notice message={`${t('fitGuide')} ${t('selective')}`} />
        <Button
          label={t('grades.change')}
          variant="secondary"
          onPress={openGrades}
        />
      </>
    );
  }

  return (
    <Screen
      title={t('fits.title')}
      backdrop="university"
      footer={courseIds.length > 0 && <CompareFooter />}
    >
      <QueryContent query={query}>{renderFits}</QueryContent>
    </Screen>
  );
}
