import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, type ReactNode, useState } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { SpringPressable } from './SpringPressable';
import { ThemedText } from './ThemedText';

const VARIANT_COLORS = {
  primary: {
    face: colors.primary,
    edge: colors.primaryEdge,
    text: colors.textOnAccent,
  },
  secondary: {
    face: colors.secondary,
    edge: colors.secondaryEdge,
    text: colors.text,
  },
  success: {
    face: colors.success,
    edge: colors.successEdge,
    text: colors.textOnAccent,
  },
  danger: {
    face: colors.error,
    edge: colors.errorEdge,
    text: colors.textOnAccent,
  },
  link: {
    face: colors.transparent,
    edge: colors.transparent,
    text: colors.lilac,
  },
} as const;
const DISABLED_COLORS = {
  face: colors.surface,
  edge: colors.tabBar,
  text: colors.textMuted,
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  /** Drawn after the label, for example a price. */
  trailing?: ReactNode;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  trailing,
  isCompact = variant === 'link',
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const { face, edge, text } =
    isDisabled && variant !== 'link'
      ? DISABLED_COLORS
      : VARIANT_COLORS[variant];

  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[styles.edge, { backgroundColor: edge }, style]}
    >
      <View
        style={[
          styles.face,
          isPressed && styles.pressed,
          { backgroundColor: face },
        ]}
      />
      <View
        style={[
          styles.content,
          isCompact && styles.compactContent,
          isPressed && styles.pressed,
        ]}
      >
        {isLoading && <ActivityIndicator aria-hidden color={text} />}
        {Icon && !isLoading && (
          <Icon color={text} size={sizes.icon} strokeWidth={2.5} />
        )}
        <ThemedText
          variant="subheading"
          color={text}
          align="center"
          style={styles.label}
        >
          {label}
        </ThemedText>
        {trailing}
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  edge: {
    justifyContent: 'center',
    borderRadius: radii.control + 2,
    paddingBottom: sizes.buttonEdge,
  },
  // Positioned, because Yoga stretches a centred button to the screen's height if its child has flexGrow.
  face: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    bottom: sizes.buttonEdge,
    borderRadius: radii.control + 2,
  },
  content: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  compactContent: { minHeight: sizes.touchTarget - sizes.buttonEdge },
  pressed: { transform: [{ translateY: sizes.buttonEdge - 1 }] },
  label: { flexShrink: 1 },
});
