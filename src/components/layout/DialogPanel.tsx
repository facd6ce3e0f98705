import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { PopIn } from '../common/PopIn';
import { ThemedText } from '../common/ThemedText';

interface DialogPanelProps {
  picture?: ReactNode;
  title: string;
  message?: string;
  children: ReactNode;
}

export function DialogPanel({
  picture,
  title,
  message,
  children,
}: DialogPanelProps): ReactElement {
  return (
    <PopIn style={styles.panel}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {picture && (
          <PopIn delayMs={120} initialScale={0.4} style={styles.picture}>
            {picture}
          </PopIn>
        )}
        <ThemedText role="heading" variant="heading" align="center">
          {title}
        </ThemedText>
        {message !== undefined && (
          <ThemedText
            color={colors.textMuted}
            align="center"
            style={styles.message}
          >
            {message}
          </ThemedText>
        )}
        {children}
      </ScrollView>
    </PopIn>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '88%',
    maxWidth: sizes.maxDialogWidth,
    maxHeight: '86%',
    borderRadius: radii.dialog,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  picture: { alignItems: 'center' },
  message: { marginBottom: spacing.sm },
});
