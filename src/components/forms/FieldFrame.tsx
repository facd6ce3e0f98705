import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { ThemedText } from '../common/ThemedText';

export interface FieldProps {
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

/** Draws a field's label above `children`, and its error or hint below. */
export function FieldFrame({
  label,
  isLabelHidden = false,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error);
  return (
    <View style={styles.frame}>
      {!isLabelHidden && <ThemedText variant="bodyStrong">{label}</ThemedText>}
      {children}
      {error ? (
        <View role="alert" style={styles.error}>
          <CircleAlert color={colors.error} size={sizes.iconSmall} />
          <ThemedText
            variant="captionStrong"
            color={colors.error}
            style={styles.errorText}
          >
            {error}
          </ThemedText>
        </View>
      ) : (
        hint !== undefined && (
          <ThemedText variant="caption" color={colors.textMuted}>
            {hint}
          </ThemedText>
        )
      )}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceSunken,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
});

const styles = StyleSheet.create({
  frame: { gap: spacing.xs + 2 },
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  errorText: { flex: 1 },
});
