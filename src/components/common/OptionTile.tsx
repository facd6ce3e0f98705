import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme/tokens';
import { SelectionMark } from './SelectionMark';
import { SpringPressable } from './SpringPressable';

interface OptionTileProps {
  /** The accessibility label. */
  label: string;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** A selectable picture in a `Grid`. `OptionCard` is the full-width form. */
export function OptionTile({
  label,
  role = 'radio',
  isSelected,
  onPress,
  children,
}: OptionTileProps): ReactElement {
  return (
    <SpringPressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      {children}
      {isSelected && <SelectionMark style={styles.mark} />}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.glass,
  },
  selectedTile: { borderColor: colors.primary },
  mark: { top: -2, right: -2, padding: 3 },
});
