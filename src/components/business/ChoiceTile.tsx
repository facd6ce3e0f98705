import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme/tokens';
import { SelectionMark } from '../common/SelectionMark';
import { SpringPressable } from '../common/SpringPressable';

interface ChoiceTileProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** A picture that acts as a radio button in a `Grid`. */
export function ChoiceTile({
  label,
  isSelected,
  onPress,
  children,
}: ChoiceTileProps): ReactElement {
  return (
    <SpringPressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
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
    backgroundColor: colors.surface,
  },
  selectedTile: {
    borderColor: colors.primary,
    backgroundColor: colors.surfaceRaised,
  },
  mark: { top: -2, right: -2, padding: 3 },
});
