import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';

function ItemSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

/** The list for any long or unbounded set of rows. Its `Screen` must have `isScrollable={false}`. */
export function VirtualList<Item>(
  listProps: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  return (
    <FlashList
      ItemSeparatorComponent={ItemSeparator}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: spacing.md },
  content: { paddingBottom: spacing.lg },
});
