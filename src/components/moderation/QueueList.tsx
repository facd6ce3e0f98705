import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { QueryState } from '../../hooks/queryState';
import { useContentLayout } from '../../hooks/useContentLayout';
import { usePolling } from '../../hooks/usePolling';
import { colors, spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { ThemedText } from '../common/ThemedText';
import { QueryContent } from '../feedback/QueryContent';
import { Row } from '../layout/Row';
import { VirtualList } from '../layout/VirtualList';

export const QUEUE_PAGE_SIZE = 50;
const REFRESH_INTERVAL_MS = 20_000;

interface QueueListProps<Item> {
  query: QueryState<{ items: Item[]; totalCount: number }>;
  offset?: number;
  onOffsetChange?: (offset: number) => void;
  emptyState: ReactElement;
  renderItem: (item: Item) => ReactElement;
}

/** A paged list that refreshes itself while it is on screen. A tablet shows two columns. */
export function QueueList<Item extends { id: string | number }>({
  query,
  offset = 0,
  onOffsetChange,
  emptyState,
  renderItem,
}: QueueListProps<Item>): ReactElement {
  const { t } = useTranslation('moderation');
  const { isTablet } = useContentLayout();
  usePolling(query.refetch, { intervalMs: REFRESH_INTERVAL_MS });

  function renderPager(totalCount: number): ReactElement | null {
    if (!onOffsetChange || (offset === 0 && totalCount <= QUEUE_PAGE_SIZE)) {
      return null;
    }
    return (
      <Row style={styles.pager}>
        <Button
          label={t('pager.previous')}
          variant="secondary"
          isCompact
          isDisabled={offset === 0}
          onPress={() => onOffsetChange(offset - QUEUE_PAGE_SIZE)}
        />
        <ThemedText variant="caption" color={colors.textMuted}>
          {t('pager.page', { page: offset / QUEUE_PAGE_SIZE + 1 })}
        </ThemedText>
        <Button
          label={t('pager.next')}
          variant="secondary"
          isCompact
          isDisabled={offset + QUEUE_PAGE_SIZE >= totalCount}
          onPress={() => onOffsetChange(offset + QUEUE_PAGE_SIZE)}
        />
      </Row>
    );
  }

  return (
    <QueryContent query={query} offlineMessage={t('offline')}>
      {({ items, totalCount }) =>
        items.length === 0 && offset === 0 ? (
          emptyState
        ) : (
          <View style={styles.list}>
            <VirtualList
              data={items}
              numColumns={isTablet ? 2 : 1}
              keyExtractor={item => String(item.id)}
              ItemSeparatorComponent={null}
              renderItem={({ item }) => (
                <View style={styles.cell}>{renderItem(item)}</View>
              )}
              ListFooterComponent={renderPager(totalCount)}
            />
          </View>
        )
      }
    </QueryContent>
  );
}

const CELL_PADDING = spacing.md / 2;

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -CELL_PADDING },
  cell: {
    flexGrow: 1,
    paddingHorizontal: CELL_PADDING,
    paddingBottom: spacing.md,
  },
  pager: { justifyContent: 'space-between', paddingHorizontal: CELL_PADDING },
});
