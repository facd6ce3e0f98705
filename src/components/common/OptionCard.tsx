import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { Art, type ArtReference } from './Art';
import { SpringPressable } from './SpringPressable';
import { ThemedText } from './ThemedText';

const RESULT_COLORS = { correct: colors.success, incorrect: colors.error };

interface OptionCardProps {
  label: string;
  description?: string;
  art?: ArtReference;
  isSelected: boolean;
  /** Marks the option after an answer has been checked. */
  result?: keyof typeof RESULT_COLORS;
  role?: 'radio' | 'checkbox';
  isDisabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function OptionCard({
  label,
  description,
  art,
  isSelected,
  result,
  role = 'radio',
  isDisabled = false,
  onPress,
  style,
}: OptionCardProps): ReactElement {
  const isMarked = isSelected || result !== undefined;
  const markColor = result ? RESULT_COLORS[result] : colors.primary;
  const MarkIcon = result === 'incorrect' ? X : Check;

  return (
    <SpringPressable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.card, isMarked && { borderColor: markColor }, style]}
    >
      {art !== undefined && <Art name={art} size={40} />}
      <View style={styles.text}>
        <ThemedText variant={description ? 'bodyStrong' : 'body'}>
          {label}
        </ThemedText>
        {description !== undefined && (
          <ThemedText variant="caption" color={colors.textMuted}>
            {description}
          </ThemedText>
        )}
      </View>
      <View
        style={[
          styles.mark,
          role === 'checkbox' && styles.squareMark,
          isMarked && { borderColor: markColor, backgroundColor: markColor },
        ]}
      >
        {isMarked && (
          <MarkIcon
            color={colors.textOnAccent}
            size={sizes.iconSmall}
            strokeWidth={3.5}
          />
        )}
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
  mark: {
    width: spacing.xl,
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.borderStrong,
  },
  squareMark: { borderRadius: radii.small },
});
