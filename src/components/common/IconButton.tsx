import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../theme/tokens';
import { SpringPressable } from './SpringPressable';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  isActive?: boolean;
  activeColor?: string;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  isActive = false,
  activeColor = colors.primary,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const isHighlighted = isActive && !isDisabled;
  return (
    <SpringPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        isHighlighted && { backgroundColor: activeColor },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon
        color={isHighlighted ? colors.textOnAccent : colors.text}
        size={sizes.icon}
        strokeWidth={2.4}
      />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.glass,
  },
  disabled: { opacity: 0.4 },
});
