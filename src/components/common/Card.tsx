import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '../../theme/tokens';
import { SpringPressable } from './SpringPressable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card a button, which must then contain no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  outlineColor?: string;
  isPaper?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  accessibilityLabel,
  outlineColor,
  isPaper = false,
  style,
}: CardProps): ReactElement {
  const cardStyle = [
    styles.card,
    isPaper && styles.paper,
    outlineColor !== undefined && [
      styles.outlined,
      { borderColor: outlineColor },
    ],
    style,
  ];
  if (!onPress) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={cardStyle}
    >
      {children}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  paper: { borderColor: colors.paperLine, backgroundColor: colors.paper },
  outlined: { borderWidth: 2 },
});
