import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { careersApi } from '../../api/generated/careersApi';
import { CareerRow } from '../../components/careers/CareerRow';
import { SectorChips } from '../../components/careers/SectorChips';
import { ThemedText } from '../../components/common/ThemedText';
import { LiveText } from '../../components/feedback/LiveText';
import { QueryContent } from '../../components/feedback/QueryContent';
import { StateMessage } from '../../components/feedback/StateMessage';
import { SearchField } from '../../components/forms/SearchField';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { ScrollRow } from '../../components/layout/ScrollRow';
import { VirtualList } from '../../components/layout/VirtualList';
import { useCareerSearch } from '../../hooks/careers/useCareerSearch';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { colors } from '../../theme/tokens';

export function CareerBrowserScreen(): ReactElement {
  const { t } = useTranslation('careers');
  const [query, setQuery] = useState('');
  const [sectorId, setSectorId] = useState<string>();
  const [searchFieldKey, setSearchFieldKey] = useState(0);
  const sectors = useCachedQuery(careersApi.endpoints.listSectors, undefined)
    .data?.items;
  const results = useCareerSearch(query, sectorId);

  function clearFilters(): void {
    setSectorId(undefined);
    setSearchFieldKey(searchFieldKey + 1);
  }

  return (
    <Screen title={t('browser.title')} backdrop="careers" isScrollable={false}>
      <SearchField
        key={searchFieldKey}
        label={t('browser.search')}
        onSearch={setQuery}
      />
      {sectors && (
        <ScrollRow>
          <SectorChips
            sectors={sectors}
            sectorId={sectorId}
            allLabel={t('browser.allSectors')}
            selectedColor={colors.white}
            onChange={setSectorId}
          />
        </ScrollRow>
      )}
      <QueryContent query={results}>
        {careers =>
          careers.length === 0 ? (
            <StateMessage
              art="magnifying_glass_tilted_left"
              title={t('browser.emptyTitle')}
              message={t('browser.emptyMessage')}
              action={{
                label: t('browser.emptyAction'),
                onPress: clearFilters,
              }}
            />
          ) : (
            <>
              <Row style={styles.counts}>
                <LiveText variant="caption">
                  {t('browser.count', { count: careers.length })}
                </LiveText>
                <ThemedText variant="captionStrong">
                  {t('browser.exploredCount', {
                    count: careers.filter(career => career.isExplored).length,
                  })}
                </ThemedText>
              </Row>
              <VirtualList
                key={`${sectorId}/${query}`}
                data={careers}
                keyExtractor={career => career.id}
                renderItem={({ item }) => <CareerRow career={item} />}
              />
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  counts: { justifyContent: 'space-between' },
});
