import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { placementsApi } from '../../api/generated/placementsApi';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/feedback/Notice';
import { QueryContent } from '../../components/feedback/QueryContent';
import { StateMessage } from '../../components/feedback/StateMessage';
import { Screen } from '../../components/layout/Screen';
import { VirtualList } from '../../components/layout/VirtualList';
import { PlacementCard } from '../../components/tasks/PlacementCard';
import { PlacementTotals } from '../../components/tasks/PlacementTotals';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';

export function PlacementsScreen({
  navigation,
}: ScreenProps<'Placements'>): ReactElement {
  const { t } = useTranslation('tasks');
  const query = useCachedQuery(
    placementsApi.endpoints.listPlacements,
    undefined,
  );
  const isFull =
    query.data !== undefined &&
    query.data.items.length >= query.data.limits.maxPlacementCount;

  return (
    <Screen
      title={t('placements.title')}
      backdrop="careers"
      isScrollable={false}
      footer={
        query.data && (
          <Button
            label={t('placements.add')}
            isDisabled={isFull}
            onPress={() => navigation.navigate('PlacementForm')}
          />
        )
      }
    >
      <QueryContent query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <StateMessage
              art="spiral_notepad"
              title={t('placements.emptyTitle')}
              message={t('placements.emptyMessage')}
            />
          ) : (
            <VirtualList
              data={items}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => (
                <PlacementCard
                  placement={item}
                  onPress={() =>
                    navigation.navigate('PlacementForm', {
                      placementId: item.id,
                    })
                  }
                />
              )}
              ListHeaderComponent={<PlacementTotals placements={items} />}
              ListFooterComponent={
                <Notice
                  message={t(isFull ? 'placements.full' : 'placements.privacy')}
                />
              }
              ListFooterComponentStyle={styles.footer}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: spacing.md },
});
