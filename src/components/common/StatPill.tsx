import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { Art, type ArtReference } from './Art';
import { ThemedText } from './ThemedText';

interface StatPillProps {
  art: ArtReference;
  text: string;
  accessibilityLabel?: string;
}

export function StatPill({
  art,
  text,
  accessibilityLabel = text,
}: StatPillProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={styles.pill}
    >
      <Art name={art} size={sizes.icon} />
      <ThemedText variant="subheading" maxFontSizeMultiplier={1.3}>
        {text}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.md - 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.shade,
  },
});
