import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { employersApi } from '../../api/generated/employersApi';
import { StatPill } from '../../components/common/StatPill';
import { Notice } from '../../components/feedback/Notice';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { VirtualList } from '../../components/layout/VirtualList';
import { BoothCard } from '../../components/tasks/fair/BoothCard';
import { SectorFilter } from '../../components/tasks/SectorFilter';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useContentLayout } from '../../hooks/useContentLayout';
import { spacing } from '../../theme/tokens';

export function EmployerFairScreen(): ReactElement {
  const { t } = useTranslation('tasks');
  const query = useCachedQuery(employersApi.endpoints.listBooths, undefined);
  const [sectorId, setSectorId] = useState<string>();
  const { isTablet } = useContentLayout();
  const booths = query.data?.items ?? [];
  const visitedCount = booths.filter(booth => booth.isVisited).length;

  return (
    <Screen
      title={t('fair.title')}
      backdrop="careers"
      isScrollable={false}
      headerRight={
        query.data && (
          <StatPill
            art="circus_tent"
            text={`${visitedCount}/${booths.length}`}
            accessibilityLabel={t('fair.visitedCount', {
              visitedCount,
              count: booths.length,
            })}
          />
        )
      }
    >
      <QueryContent
        query={query}
        skeleton={<Skeleton blockHeights={[170, 170, 170]} />}
      >
        {() => (
          <>
            <SectorFilter
              employers={booths}
              sectorId={sectorId}
              onChange={setSectorId}
            />
            <VirtualList
              key={sectorId}
              data={booths.filter(
                booth => sectorId === undefined || booth.sectorId === sectorId,
              )}
              numColumns={isTablet ? 3 : 2}
              keyExtractor={booth => booth.id}
              renderItem={({ item }) => (
                <View style={styles.cell}>
                  <BoothCard booth={item} />
                </View>
              )}
              ItemSeparatorComponent={null}
              ListFooterComponent={
                <View style={styles.cell}>
                  <Notice message={t('fair.disclaimer')} />
                </View>
              }
              style={styles.grid}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -spacing.md / 2 },
  cell: {
    flexGrow: 1,
    paddingHorizontal: spacing.md / 2,
    paddingBottom: spacing.md,
  },
});
