import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContentLayout } from '../../hooks/useContentLayout';
import { spacing } from '../../theme/tokens';
import { VirtualList } from './VirtualList';

const CELL_PADDING = spacing.md / 2;

export interface ListEntry {
  key: string;
  /** A `block` takes the full width, a `card` shares it on a tablet, and a `row` touches the entry below. */
  layout: 'block' | 'card' | 'row';
  element: ReactElement;
}

/** A virtualised list of unlike entries, such as headings, cards and table rows. Its `Screen` must have `isScrollable={false}`. */
export function MixedList({ entries }: { entries: ListEntry[] }): ReactElement {
  const columnCount = useContentLayout().isTablet ? 2 : 1;
  return (
    <View style={styles.list}>
      <VirtualList
        data={entries}
        numColumns={columnCount}
        keyExtractor={({ key }) => key}
        getItemType={({ layout }) => layout}
        overrideItemLayout={(itemLayout, { layout }) => {
          itemLayout.span = layout === 'card' ? 1 : columnCount;
        }}
        ItemSeparatorComponent={null}
        renderItem={({ item: { key, layout, element } }) => (
          // The key stops a recycled cell from keeping another entry's state.
          <View
            key={key}
            style={[styles.cell, layout !== 'row' && styles.spacedCell]}
          >
            {element}
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -CELL_PADDING },
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING },
  spacedCell: { paddingBottom: spacing.md },
});
