import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Footnote } from '../../components/common/Footnote';
import { ComparisonHeader } from '../../components/courses/ComparisonHeader';
import { ComparisonTable } from '../../components/courses/ComparisonTable';
import { DataCredit } from '../../components/courses/DataCredit';
import { QueryContent } from '../../components/feedback/QueryContent';
import { StateMessage } from '../../components/feedback/StateMessage';
import { Screen } from '../../components/layout/Screen';
import { useComparedCourses } from '../../hooks/courses/useComparedCourses';
import {
  MAX_COMPARED_COURSES,
  MIN_COMPARED_COURSES,
  useComparison,
} from '../../hooks/courses/useComparison';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/types';
import { recordComparisonWrite } from '../../store/writes/coursesWrites';
import { spacing } from '../../theme/tokens';

export function CourseCompareScreen({
  navigation,
}: ScreenProps<'CourseCompare'>): ReactElement {
  const { t } = useTranslation('courses');
  const { courseIds, toggleCourse } = useComparison();
  const query = useComparedCourses(courseIds);
  const recordComparison = useWrite(recordComparisonWrite);
  const isComparing =
    courseIds.length >= MIN_COMPARED_COURSES && query.data !== undefined;

  const recordCourses = useEffectEvent(() =>
    recordComparison({ body: { courseIds } }),
  );
  useEffect(() => {
    if (isComparing) {
      recordCourses();
    }
  }, [isComparing]);

  function openSearch(): void {
    navigation.navigate('CourseSearch', undefined, { pop: true, merge: true });
  }

  if (courseIds.length === 0) {
    return (
      <Screen title={t('compare.title')} backdrop="university">
        <StateMessage
          art="balance_scale"
          title={t('compare.emptyTitle')}
          message={t('compare.emptyMessage')}
          action={{ label: t('search.title'), onPress: openSearch }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('compare.title')}
      backdrop="university"
      isScrollable={false}
    >
      <QueryContent query={query}>
        {courses => (
          <>
            <ComparisonHeader courses={courses} onRemove={toggleCourse} />
            <ScrollView
              showsVerticalScrollIndicator={false}
              contentContainerStyle={styles.rows}
            >
              <ComparisonTable courses={courses} />
              {courses.length < MAX_COMPARED_COURSES && (
                <Button
                  label={t('compare.addThird')}
                  icon={Plus}
                  variant="secondary"
                  onPress={openSearch}
                />
              )}
              <Footnote>
                {t('fitGuide')} {t('detail.outcomesNote')}{' '}
                {t('compare.sourceNote')}
              </Footnote>
              <DataCredit />
            </ScrollView>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.md, paddingBottom: spacing.lg },
});
