import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OrderStep } from '../../../api/generated/activitiesApi';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import {
  type StepInputProps,
  toggleIndex,
} from '../../../utils/tasks/stepAnswers';
import { SpringPressable } from '../../common/SpringPressable';
import { ThemedText } from '../../common/ThemedText';
import { getResultColor, ResultIcon } from './ResultIcon';

/** Items are numbered in the order of tapping. Once checked, they are listed in the correct order. */
export function OrderList({
  step,
  selection,
  isChecked,
  onSelect,
}: StepInputProps<OrderStep>): ReactElement {
  const { t } = useTranslation('tasks');
  const itemIndexes = isChecked
    ? step.solution
    : step.items.map((_, index) => index);

  return (
    <View style={styles.list}>
      {itemIndexes.map((itemIndex, rowIndex) => {
        const text = step.items[itemIndex];
        const isSelected = selection.includes(itemIndex);
        const position = selection.indexOf(itemIndex) + 1;
        const isCorrect = position === rowIndex + 1;
        const color = isChecked ? getResultColor(isCorrect) : colors.primary;
        return (
          <SpringPressable
            key={itemIndex}
            aria-label={
              isSelected && !isChecked
                ? t('player.order.numbered', { text, position })
                : undefined
            }
            disabled={isChecked}
            onPress={() => onSelect(toggleIndex(selection, itemIndex))}
            style={[styles.item, isSelected && { borderColor: color }]}
          >
            <View
              style={[
                styles.position,
                isSelected
                  ? { backgroundColor: isChecked ? colors.white : color }
                  : styles.emptyPosition,
              ]}
            >
              {isSelected && (
                <ThemedText
                  variant="subheading"
                  color={colors.textOnAccent}
                  maxFontSizeMultiplier={1.3}
                >
                  {isChecked ? rowIndex + 1 : position}
                </ThemedText>
              )}
            </View>
            <View style={styles.text}>
              <ThemedText>{text}</ThemedText>
              {isChecked && !isCorrect && (
                <ThemedText variant="caption" color={colors.textMuted}>
                  {t('player.order.yourPosition', { position })}
                </ThemedText>
              )}
            </View>
            {isChecked && <ResultIcon isCorrect={isCorrect} />}
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  item: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  position: {
    width: spacing.xxl,
    height: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  emptyPosition: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  text: { flex: 1 },
});
