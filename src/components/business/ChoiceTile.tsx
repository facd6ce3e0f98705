import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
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
      {isSelected && (
        <View style={styles.check}>
          <Check
            color={colors.textOnAccent}
            size={sizes.iconSmall}
            strokeWidth={3.5}
          />
        </View>
      )}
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
  check: {
    position: 'absolute',
    top: -2,
    right: -2,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
