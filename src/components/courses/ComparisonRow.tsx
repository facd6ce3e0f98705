import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  applyOpacity,
  colors,
  radii,
  sizes,
  spacing,
} from '../../theme/tokens';
import { ThemedText } from '../common/ThemedText';

export interface ComparisonCell {
  text: string;
  note?: string;
  color?: string;
  /** A figure is drawn larger. Among a row's figures, `score` marks the highest. */
  isFigure?: boolean;
  score?: number;
}

interface ComparisonRowProps {
  label: string;
  /** One per course; undefined where the course has no data. */
  cells: readonly (ComparisonCell | undefined)[];
}

/** The label sits above its cells, which leaves three readable columns at 320 points. */
export function ComparisonRow({
  label,
  cells,
}: ComparisonRowProps): ReactElement {
  const { t } = useTranslation('courses');
  const scores = cells.flatMap(cell => cell?.score ?? []);
  const highestScore =
    new Set(scores).size > 1 ? Math.max(...scores) : undefined;

  return (
    <View style={styles.row}>
      <ThemedText
        role="heading"
        variant="captionStrong"
        color={colors.textMuted}
      >
        {label}
      </ThemedText>
      <View style={styles.cells}>
        {cells.map((cell, index) => {
          const isHighest =
            highestScore !== undefined && cell?.score === highestScore;
          const note = isHighest ? t('compare.highest') : cell?.note;
          return (
            <View
              key={index}
              accessible
              style={[styles.cell, isHighest && styles.highestCell]}
            >
              <ThemedText
                variant={cell?.isFigure ? 'subheading' : 'captionStrong'}
                color={cell ? cell.color : colors.textMuted}
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                {cell?.text ?? t('compare.none')}
              </ThemedText>
              {note !== undefined && (
                <ThemedText
                  variant="caption"
                  color={isHighest ? colors.success : colors.textMuted}
                  align="center"
                  maxFontSizeMultiplier={1.3}
                >
                  {note}
                </ThemedText>
              )}
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  cells: { flexDirection: 'row', gap: spacing.xs },
  cell: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: 2,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  highestCell: { backgroundColor: applyOpacity(colors.success, 0.16) },
});
