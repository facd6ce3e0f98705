import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { coursesApi } from '../../api/generated/coursesApi';
import {
  type LeagueTableRow,
  leagueTablesApi,
} from '../../api/generated/leagueTablesApi';
import { Footnote } from '../../components/common/Footnote';
import { LeagueRow } from '../../components/courses/LeagueRow';
import {
  OptionChip,
  type SheetOption,
} from '../../components/courses/OptionChip';
import { RankingMethodChip } from '../../components/courses/RankingMethodChip';
import { Notice } from '../../components/feedback/Notice';
import { QueryContent } from '../../components/feedback/QueryContent';
import { StateMessage } from '../../components/feedback/StateMessage';
import { Screen } from '../../components/layout/Screen';
import { ScrollRow } from '../../components/layout/ScrollRow';
import { VirtualList } from '../../components/layout/VirtualList';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';

const OVERALL = 'overall';

export function LeagueTablesScreen({
  navigation,
  route,
}: ScreenProps<'LeagueTables'>): ReactElement {
  const { t } = useTranslation('courses');
  const [subjectCode, setSubjectCode] = useState(
    route.params?.subjectCode ?? OVERALL,
  );
  const subjects =
    useCachedQuery(coursesApi.endpoints.listCourseSubjects, undefined).data
      ?.items ?? [];
  const query = useCachedQuery(leagueTablesApi.endpoints.getLeagueTable, {
    subjectCode,
  });
  const options: SheetOption<string>[] = [
    { value: OVERALL, label: t('league.overall'), art: 'trophy' },
    ...subjects
      .filter(subject => subject.hasLeagueTable)
      .map(subject => ({
        value: subject.code,
        label: subject.name,
        art: subject.art,
      })),
  ];

  function openCourses({ providerUkprn, providerName }: LeagueTableRow): void {
    navigation.push('CourseSearch', {
      provider: { ukprn: providerUkprn, name: providerName },
      subjectCode: subjectCode === OVERALL ? undefined : subjectCode,
    });
  }

  return (
    <Screen
      title={t('league.title')}
      backdrop="university"
      isScrollable={false}
    >
      <ScrollRow>
        <OptionChip
          label={
            options.find(option => option.value === subjectCode)?.label ??
            t('league.subject')
          }
          title={t('league.subject')}
          options={options}
          value={subjectCode}
          isSelected
          onChange={setSubjectCode}
        />
        {query.data?.publisher === null && (
          <RankingMethodChip method={query.data.method} />
        )}
      </ScrollRow>
      <QueryContent query={query}>
        {({ items, publisher, year, period, unrankedCount }) =>
          items.length === 0 ? (
            <StateMessage
              art="bar_chart"
              title={t('league.emptyTitle')}
              message={t('league.emptyMessage')}
              action={{
                label: t('search.title'),
                onPress: () => navigation.push('CourseSearch'),
              }}
            />
          ) : (
            <VirtualList
              key={subjectCode}
              data={items}
              keyExtractor={row => row.providerUkprn}
              renderItem={({ item }) => (
                <LeagueRow row={item} onPress={() => openCourses(item)} />
              )}
              ListHeaderComponentStyle={styles.listStart}
              ListHeaderComponent={
                <Footnote>
                  {publisher
                    ? t('league.imported', { publisher, year })
                    : t('league.own', { count: items.length, period })}
                </Footnote>
              }
              ListFooterComponentStyle={styles.listEnd}
              ListFooterComponent={
                unrankedCount > 0 ? (
                  <Notice
                    message={`${t('league.unranked', { count: unrankedCount })} ${publisher ? '' : t('league.unrankedReason')}`}
                  />
                ) : null
              }
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  listStart: { paddingBottom: spacing.md },
  listEnd: { paddingTop: spacing.md },
});
