import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme/tokens';

interface TableRowProps {
  isFirst?: boolean;
  isLast?: boolean;
  children: ReactNode;
}

/** One slice of a card, so that a virtualised list can draw a table row by row. */
export function TableRow({
  isFirst = false,
  isLast = false,
  children,
}: TableRowProps): ReactElement {
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
