import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { formatShortDate } from '../../utils/format';
import { ThemedText } from '../common/ThemedText';

/** A tear-off calendar page. The text beside it gives the full date. */
export function DateTile({ day }: { day: string }): ReactElement {
  const [dayOfMonth, month] = formatShortDate(day).split(' ');

  return (
    <View aria-hidden style={styles.tile}>
      <ThemedText
        variant="captionStrong"
        color={colors.textOnAccent}
        align="center"
        maxFontSizeMultiplier={1}
        style={styles.month}
      >
        {month}
      </ThemedText>
      <ThemedText
        variant="heading"
        color={colors.textOnAccent}
        align="center"
        maxFontSizeMultiplier={1}
        style={styles.day}
      >
        {dayOfMonth}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.control,
    overflow: 'hidden',
    borderRadius: radii.small + spacing.xs,
    backgroundColor: colors.paper,
  },
  month: { backgroundColor: colors.violet },
  day: { paddingVertical: spacing.xs },
});
