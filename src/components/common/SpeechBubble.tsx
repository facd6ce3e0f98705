import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme/tokens';
import { ThemedText } from './ThemedText';

interface SpeechBubbleProps {
  /** The speaker's picture: an `Art` or `Glim`. */
  portrait: ReactNode;
  speakerName?: string;
  text: string;
}

export function SpeechBubble({
  portrait,
  speakerName,
  text,
}: SpeechBubbleProps): ReactElement {
  return (
    <View style={styles.row}>
      {portrait}
      <View accessible style={styles.bubble}>
        {speakerName !== undefined && (
          <ThemedText variant="bodyStrong" color={colors.textOnAccent}>
            {speakerName}
          </ThemedText>
        )}
        <ThemedText color={colors.textOnAccent}>{text}</ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  bubble: {
    flex: 1,
    paddingHorizontal: spacing.lg - 2,
    paddingVertical: spacing.md - 2,
    borderRadius: radii.card,
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.white,
  },
});
