import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { LifeDesignOption } from '../../api/generated/lifeDesignApi';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { SelectionMark } from '../common/SelectionMark';
import { SpringPressable } from '../common/SpringPressable';
import { ThemedText } from '../common/ThemedText';

interface OptionTileProps {
  option: LifeDesignOption;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function OptionTile({
  option,
  role,
  isSelected,
  onPress,
}: OptionTileProps): ReactElement {
  return (
    <SpringPressable
      role={role}
      aria-label={option.label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <Art name={option.art} size={sizes.control} />
      <ThemedText variant="captionStrong" align="center">
        {option.label}
      </ThemedText>
      {isSelected && <SelectionMark style={styles.mark} />}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.transparent,
    backgroundColor: colors.glass,
  },
  selectedTile: { borderColor: colors.primary },
  mark: { top: spacing.xs, right: spacing.xs },
});
