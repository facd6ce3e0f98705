import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme/tokens';
import { Art, type ArtReference } from '../common/Art';
import { SpringPressable } from '../common/SpringPressable';
import { ThemedText } from '../common/ThemedText';

interface SettingsLinkProps {
  art: ArtReference;
  label: string;
  hint?: string;
  isLoading?: boolean;
  onPress: () => void;
}

export function SettingsLink({
  art,
  label,
  hint,
  isLoading = false,
  onPress,
}: SettingsLinkProps): ReactElement {
  return (
    <SpringPressable
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Art name={art} size={32} />
      <View style={styles.text}>
        <ThemedText variant="bodyStrong">{label}</ThemedText>
        {hint !== undefined && (
          <ThemedText variant="caption" color={colors.textMuted}>
            {hint}
          </ThemedText>
        )}
      </View>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.textMuted} />
      ) : (
        <ChevronRight color={colors.textMuted} size={sizes.icon} />
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
});
