import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  applyOpacity,
  colors,
  radii,
  sizes,
  spacing,
} from '../../theme/tokens';
import { SpringPressable } from '../common/SpringPressable';
import { ThemedText } from '../common/ThemedText';

interface GameKeyProps {
  label: string;
  color: string;
  onPress: () => void;
  icon?: LucideIcon;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  /** Drawn above the label. */
  children?: ReactNode;
}

/** A coloured control with its picture above its label, narrow enough for four in a row. */
export function GameKey({
  label,
  color,
  onPress,
  icon: Icon,
  isDisabled = false,
  accessibilityLabel = label,
  children,
}: GameKeyProps): ReactElement {
  return (
    <SpringPressable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.key,
        { backgroundColor: color },
        isDisabled && styles.disabled,
      ]}
    >
      {Icon && (
        <Icon color={colors.textOnAccent} size={sizes.icon} strokeWidth={2.6} />
      )}
      {children}
      <ThemedText
        variant="captionStrong"
        color={colors.textOnAccent}
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </ThemedText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  key: {
    flexGrow: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs + 2,
    paddingHorizontal: 2,
    borderRadius: radii.control,
    borderBottomWidth: sizes.buttonEdge,
    borderColor: applyOpacity(colors.tabBar, 0.3),
  },
  disabled: { opacity: 0.4 },
});
