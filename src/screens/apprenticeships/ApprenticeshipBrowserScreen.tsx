import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ApprenticeshipRow } from '../../components/apprenticeships/ApprenticeshipRow';
import { FilterChips } from '../../components/apprenticeships/FilterChips';
import { YardShortcuts } from '../../components/apprenticeships/YardShortcuts';
import { LiveText } from '../../components/feedback/LiveText';
import { QueryContent } from '../../components/feedback/QueryContent';
import { StateMessage } from '../../components/feedback/StateMessage';
import { SearchField } from '../../components/forms/SearchField';
import { Screen } from '../../components/layout/Screen';
import { VirtualList } from '../../components/layout/VirtualList';
import {
  type ApprenticeshipFilter,
  useApprenticeshipSearch,
} from '../../hooks/apprenticeships/useApprenticeshipSearch';
import { spacing } from '../../theme/tokens';

export function ApprenticeshipBrowserScreen(): ReactElement {
  const { t } = useTranslation('apprenticeships');
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<ApprenticeshipFilter>({});
  const [resetCount, setResetCount] = useState(0);
  const results = useApprenticeshipSearch(query, filter);
  const shortcuts = query === '' && <YardShortcuts />;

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
      {results.data?.length ? (
        <VirtualList
          key={[query, filter.level, filter.sectorId].join('/')}
          data={results.data}
          keyExtractor={({ reference }) => reference}
          renderItem={({ item }) => <ApprenticeshipRow apprenticeship={item} />}
          ListHeaderComponent={
            <View style={styles.listHeader}>
              {shortcuts}
              <LiveText variant="caption">
                {t('browser.count', { count: results.data.length })}
              </LiveText>
            </View>
          }
        />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.state}
        >
          {!results.data && shortcuts}
          <QueryContent query={results}>
            {() => (
              <StateMessage
                art="toolbox"
                title={t('browser.emptyTitle')}
                message={t('browser.emptyMessage')}
                action={{ label: t('browser.clear'), onPress: resetSearch }}
              />
            )}
          </QueryContent>
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.lg },
  listHeader: { gap: spacing.md, marginBottom: spacing.md },
});
