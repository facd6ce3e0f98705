import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { ThemedText } from './ThemedText';

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** Hidden from screen readers: the parent control's label states the count. */
export function CountBadge({
  count,
  style,
}: CountBadgeProps): ReactElement | null {
  if (count === 0) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <ThemedText
        variant="captionStrong"
        color={colors.textOnAccent}
        maxFontSizeMultiplier={1.2}
      >
        {count}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: sizes.icon,
    minHeight: sizes.icon,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
