import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../theme/tokens';
import { IconButton } from '../../common/IconButton';
import { ThemedText } from '../../common/ThemedText';
import { Row } from '../../layout/Row';

interface PlanStepperProps {
  kind: 'price' | 'stock';
  hint: string;
  value: number;
  valueText: string;
  step: number;
  max: number;
  onChange: (value: number) => void;
}

/** Steps `value` between one `step` and `max`. */
export function PlanStepper({
  kind,
  hint,
  value,
  valueText,
  step,
  max,
  onChange,
}: PlanStepperProps): ReactElement {
  const { t } = useTranslation('games');
  return (
    <Row gap={spacing.xs} style={styles.stepper}>
      <View style={styles.label}>
        <ThemedText variant="subheading">
          {t(`marketStall.${kind}.label`)}
        </ThemedText>
        <ThemedText variant="caption" color={colors.textMuted}>
          {hint}
        </ThemedText>
      </View>
      <IconButton
        icon={Minus}
        label={t(`marketStall.${kind}.decrease`)}
        isDisabled={value <= step}
        onPress={() => onChange(value - step)}
      />
      <ThemedText
        variant="heading"
        align="center"
        aria-live="polite"
        style={styles.value}
      >
        {valueText}
      </ThemedText>
      <IconButton
        icon={Plus}
        label={t(`marketStall.${kind}.increase`)}
        isDisabled={value + step > max}
        onPress={() => onChange(value + step)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: {
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.shade,
  },
  label: { flex: 1 },
  value: { minWidth: 64 },
});
