import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { trophiesApi, type Trophy } from '../../api/generated/trophiesApi';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { VirtualList } from '../../components/layout/VirtualList';
import { BadgeSheet } from '../../components/trophies/BadgeSheet';
import { BadgeShelves } from '../../components/trophies/BadgeShelves';
import { CabinetSummary } from '../../components/trophies/CabinetSummary';
import { CertificateShelves } from '../../components/trophies/CertificateShelves';
import { DISTRICT_IDS } from '../../config/districts';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { spacing } from '../../theme/tokens';

/** `general` holds the badges that belong to no district. */
const COMPARTMENTS = ['general', ...DISTRICT_IDS] as const;

export function TrophyCabinetScreen(): ReactElement {
  const { t } = useTranslation(['dorm', 'world']);
  const query = useCachedQuery(
    trophiesApi.endpoints.getTrophyCabinet,
    undefined,
  );
  const [selectedBadge, setSelectedBadge] = useState<Trophy>();

  return (
    <Screen title={t('trophies.title')} backdrop="sky" isScrollable={false}>
      <QueryContent
        query={query}
        skeleton={<Skeleton blockHeights={[96, 180, 320]} />}
      >
        {({ badges, certificates }) => (
          <VirtualList
            data={COMPARTMENTS}
            keyExtractor={compartment => compartment}
            ListHeaderComponent={
              <View style={styles.header}>
                <CabinetSummary badges={badges} onSelect={setSelectedBadge} />
                <CertificateShelves certificates={certificates} />
              </View>
            }
            renderItem={({ item }) => (
              <BadgeShelves
                title={
                  item === 'general'
                    ? t('trophies.general')
                    : t(`world:districts.${item}.name`)
                }
                badges={badges.filter(
                  ({ district }) => (district ?? 'general') === item,
                )}
                onSelect={setSelectedBadge}
              />
            )}
          />
        )}
      </QueryContent>
      {selectedBadge && (
        <BadgeSheet
          badge={selectedBadge}
          onClose={() => setSelectedBadge(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
});
