import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ApprenticeshipRow } from '../../components/apprenticeships/ApprenticeshipRow';
import { FilterChips } from '../../components/apprenticeships/FilterChips';
import {
  type ApprenticeshipFilter,
  useApprenticeshipSearch,
} from '../../components/apprenticeships/useApprenticeshipSearch';
import { YardShortcuts } from '../../components/apprenticeships/YardShortcuts';
import { ThemedText } from '../../components/common/ThemedText';
import { QueryContent } from '../../components/feedback/QueryContent';
import { StateMessage } from '../../components/feedback/StateMessage';
import { SearchField } from '../../components/forms/SearchField';
import { Screen } from '../../components/layout/Screen';
import { VirtualList } from '../../components/layout/VirtualList';
import { spacing } from '../../theme/tokens';

export function ApprenticeshipBrowserScreen(): ReactElement {
  const { t } = useTranslation('apprenticeships');
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<ApprenticeshipFilter>({});
  const [resetCount, setResetCount] = useState(0);
  const results = useApprenticeshipSearch(query, filter);

  function resetSearch(): void {
    setFilter({});
    setQuery('');
    setResetCount(resetCount + 1);
  }

  return (
    <Screen title={t('browser.title')} backdrop="careers" isScrollable={false}>
      <SearchField
        key={resetCount}
        label={t('browser.search')}
        onSearch={setQuery}
      />
      <FilterChips filter={filter} onChange={setFilter} />
      {!results.data && query === '' && <YardShortcuts />}
      <QueryContent query={results}>
        {items =>
          items.length === 0 ? (
            <StateMessage
              art="toolbox"
              title={t('browser.emptyTitle')}
              message={t('browser.emptyMessage')}
              action={{ label: t('browser.clear'), onPress: resetSearch }}
            />
          ) : (
            <VirtualList
              key={[query, filter.level, filter.sectorId].join('/')}
              data={items}
              keyExtractor={({ reference }) => reference}
              renderItem={({ item }) => (
                <ApprenticeshipRow apprenticeship={item} />
              )}
              ListHeaderComponent={
                <View style={styles.listHeader}>
                  {query === '' && <YardShortcuts />}
                  <ThemedText variant="caption" aria-live="polite">
                    {t('browser.count', { count: items.length })}
                  </ThemedText>
                </View>
              }
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.md, marginBottom: spacing.md },
});
