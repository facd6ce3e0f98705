import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/tokens';

interface SelectionMarkProps {
  /** The mark's offsets from a corner of its parent. */
  style: StyleProp<ViewStyle>;
}

/** The tick on the corner of a selected tile. */
export function SelectionMark({ style }: SelectionMarkProps): ReactElement {
  return (
    <View style={[styles.mark, style]}>
      <Check
        color={colors.textOnAccent}
        size={sizes.iconSmall}
        strokeWidth={3.5}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
