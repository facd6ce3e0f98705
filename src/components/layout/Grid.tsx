import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContentLayout } from '../../hooks/useContentLayout';
import { spacing } from '../../theme/tokens';

interface GridProps {
  /** The column count on a phone. A tablet gets one more. */
  columnCount: number;
  gap?: number;
  children: ReactNode;
}

/** Lays out a short, fixed set of `children`. A child with `flexGrow: 1` fills its row's height. */
export function Grid({
  columnCount,
  gap = spacing.md,
  children,
}: GridProps): ReactElement {
  const { isTablet } = useContentLayout();
  const cellStyle = {
    width: `${99.99 / (columnCount + (isTablet ? 1 : 0))}%`,
    padding: gap / 2,
  } as const;
  return (
    <View style={[styles.grid, { margin: -gap / 2 }]}>
      {Children.map(
        children,
        child => child && <View style={cellStyle}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
