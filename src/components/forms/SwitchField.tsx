import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { colors, sizes, spacing } from '../../theme/tokens';
import { ThemedText } from '../common/ThemedText';

interface SwitchFieldProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchField({
  label,
  hint,
  value,
  onChange,
  isDisabled,
}: SwitchFieldProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <ThemedText variant="bodyStrong">{label}</ThemedText>
        {hint !== undefined && (
          <ThemedText variant="caption" color={colors.textMuted}>
            {hint}
          </ThemedText>
        )}
      </View>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        hitSlop={spacing.md}
        thumbColor={colors.white}
        trackColor={{ false: colors.borderStrong, true: colors.success }}
        ios_backgroundColor={colors.borderStrong}
      />
    </View>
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
