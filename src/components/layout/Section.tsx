import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme/tokens';
import { ThemedText } from '../common/ThemedText';

interface SectionProps {
  title: string;
  /** A short note to the right of the title. */
  note?: string;
  children?: ReactNode;
}

export function Section({ title, note, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <ThemedText role="heading" variant="subheading" style={styles.title}>
          {title}
        </ThemedText>
        {note !== undefined && (
          <ThemedText variant="caption" color={colors.textMuted}>
            {note}
          </ThemedText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm + 2, marginTop: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
