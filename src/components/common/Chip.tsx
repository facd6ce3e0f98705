import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { type Role, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { Art, type ArtReference } from './Art';
import { SpringPressable } from './SpringPressable';
import { ThemedText } from './ThemedText';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  selectedColor?: string;
  art?: ArtReference;
  trailingIcon?: LucideIcon;
  role?: Extract<Role, 'button' | 'checkbox' | 'radio'>;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  selectedColor = colors.lilac,
  art,
  trailingIcon: TrailingIcon,
  role = 'button',
}: ChipProps): ReactElement {
  const textColor = isSelected ? colors.textOnAccent : colors.text;
  return (
    <SpringPressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && { backgroundColor: selectedColor }]}
    >
      {art !== undefined && <Art name={art} size={sizes.icon} />}
      <ThemedText
        variant="captionStrong"
        color={textColor}
        style={styles.label}
      >
        {label}
      </ThemedText>
      {TrailingIcon && (
        <TrailingIcon
          color={textColor}
          size={sizes.iconSmall}
          strokeWidth={2.5}
        />
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.lg - 2,
    borderRadius: radii.pill,
    backgroundColor: colors.glass,
  },
  label: { flexShrink: 1 },
});
