import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCourseSearch } from '../../hooks/courses/useCourseSearch';
import { colors, sizes, spacing } from '../../theme/tokens';
import {
  buildSearchArgument,
  type CourseFilters,
  hasActiveFilter,
} from '../../utils/courses/courseFilters';
import { Button } from '../common/Button';
import { Footnote } from '../common/Footnote';
import { SpringPressable } from '../common/SpringPressable';
import { ThemedText } from '../common/ThemedText';
import { LiveText } from '../feedback/LiveText';
import { QueryContent } from '../feedback/QueryContent';
import { Skeleton } from '../feedback/Skeleton';
import { StateMessage } from '../feedback/StateMessage';
import { Row } from '../layout/Row';
import { VirtualList } from '../layout/VirtualList';
import { CourseCard } from './CourseCard';
import { DataCredit } from './DataCredit';

const CARD_HEIGHTS = [116, 116, 116, 116];
const NEXT_PAGE_HEIGHTS = [116];

interface CourseResultsProps {
  query: string;
  filters: CourseFilters;
  onClearFilters: () => void;
}

export function CourseResults({
  query,
  filters,
  onClearFilters,
}: CourseResultsProps): ReactElement {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  const argument = buildSearchArgument(query, filters);
  const search = useCourseSearch(argument);
  // Without grades there is no fit to sort by.
  const sort =
    filters.sort === 'best_fit' && search.data?.studentPoints === null
      ? 'relevance'
      : (filters.sort ?? 'relevance');

  function renderListEnd(): ReactElement {
    if (!search.hasNextPage) {
      return (
        <>
          <Footnote>
            {t('fitGuide')} {t('compare.sourceNote')}
          </Footnote>
          <DataCredit />
        </>
      );
    }
    return search.error ? (
      <Button
        label={t('search.moreFailed')}
        variant="secondary"
        onPress={search.fetchNextPage}
      />
    ) : (
      <Skeleton blockHeights={NEXT_PAGE_HEIGHTS} />
    );
  }

  return (
    <QueryContent
      query={search}
      skeleton={<Skeleton blockHeights={CARD_HEIGHTS} />}
      offlineMessage={t('search.offline')}
    >
      {({ items, totalCount, studentPoints }) =>
        totalCount === 0 ? (
          <StateMessage
            art="magnifying_glass_tilted_left"
            title={t('search.emptyTitle')}
            message={t('search.emptyMessage')}
            action={
              hasActiveFilter(filters)
                ? { label: t('search.clearFilters'), onPress: onClearFilters }
                : undefined
            }
          />
        ) : (
          <View style={styles.results}>
            <Row style={styles.summary}>
              <LiveText
                variant="caption"
                color={colors.textMuted}
                style={styles.count}
              >
                {t('search.summary', {
                  courses: t('course.count', { count: totalCount }),
                  order: t(`search.order.${sort}`),
                })}
              </LiveText>
              <SpringPressable
                onPress={() => navigation.navigate('Grades')}
                style={styles.gradesButton}
              >
                <ThemedText
                  variant="captionStrong"
                  color={studentPoints === null ? colors.primary : colors.text}
                >
                  {studentPoints === null
                    ? t('grades.add')
                    : t('grades.yours', { points: studentPoints })}
                </ThemedText>
              </SpringPressable>
            </Row>
            <VirtualList
              // A new search starts at the top.
              key={JSON.stringify(argument)}
              data={items}
              keyExtractor={course => course.id}
              renderItem={({ item }) => (
                <CourseCard course={item} showsEarnings={sort === 'earnings'} />
              )}
              onEndReached={search.fetchNextPage}
              onEndReachedThreshold={1.5}
              ListFooterComponent={
                <View style={styles.listEnd}>{renderListEnd()}</View>
              }
            />
          </View>
        )
      }
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  results: { flex: 1, marginTop: -spacing.md },
  summary: { justifyContent: 'space-between' },
  count: { flex: 1 },
  gradesButton: {
    minHeight: sizes.touchTarget,
    maxWidth: '55%',
    justifyContent: 'center',
  },
  listEnd: { paddingTop: spacing.md },
});
