import {
  type ReactElement,
  useCallback,
  useEffect,
  useEffectEvent,
} from 'react';
import { useTranslation } from 'react-i18next';
import { coursesApi } from '../../api/generated/coursesApi';
import { AddChoiceButton } from '../../components/choices/AddChoiceButton';
import { Button } from '../../components/common/Button';
import { CompareButton } from '../../components/courses/CompareButton';
import { CourseSections } from '../../components/courses/CourseSections';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { PinButton } from '../../components/pins/PinButton';
import {
  MIN_COMPARED_COURSES,
  useComparison,
} from '../../hooks/courses/useComparison';
import { useRecentCourses } from '../../hooks/courses/useRecentCourses';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useReadingTimer } from '../../hooks/useReadingTimer';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/types';
import { exploreCourseWrite } from '../../store/writes/coursesWrites';

const SKELETON_HEIGHTS = [96, 180, 200, 96];

export function CourseDetailScreen({
  navigation,
  route,
}: ScreenProps<'CourseDetail'>): ReactElement {
  const { t } = useTranslation('courses');
  const { courseId } = route.params;
  const { courseIds } = useComparison();
  const query = useCachedQuery(coursesApi.endpoints.getCourse, { courseId });
  const exploreCourse = useWrite(exploreCourseWrite);
  const [, addRecentCourse] = useRecentCourses();
  const course = query.data;

  const rememberCourse = useEffectEvent(
    () => course && addRecentCourse(course),
  );
  useEffect(() => {
    rememberCourse();
  }, [course?.id]);

  const recordReading = useCallback(
    () => exploreCourse({ courseId }),
    [courseId, exploreCourse],
  );
  useReadingTimer(course?.isExplored === false, recordReading);

  return (
    <Screen
      backdrop="university"
      headerRight={
        course && (
          <Row>
            <CompareButton course={course} />
            <PinButton
              kind="course"
              refId={course.id}
              title={course.title}
              subtitle={course.providerName}
              art={course.art}
            />
          </Row>
        )
      }
      footer={
        course && (
          <>
            {courseIds.length >= MIN_COMPARED_COURSES &&
              courseIds.includes(courseId) && (
                <Button
                  label={t('compare.open', { count: courseIds.length })}
                  variant="link"
                  onPress={() =>
                    navigation.navigate('CourseCompare', undefined, {
                      pop: true,
                    })
                  }
                />
              )}
            <AddChoiceButton course={course} />
          </>
        )
      }
    >
      <QueryContent
        query={query}
        skeleton={<Skeleton blockHeights={SKELETON_HEIGHTS} />}
      >
        {data => <CourseSections course={data} />}
      </QueryContent>
    </Screen>
  );
}
