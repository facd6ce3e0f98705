import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../theme/tokens';
import { SpringPressable } from '../common/SpringPressable';
import { ThemedText } from '../common/ThemedText';
import { LiveText } from '../feedback/LiveText';
import { Row } from '../layout/Row';

const HOLD_DELAY_MS = 300;
const REPEAT_INTERVAL_MS = 90;

interface StepButtonProps {
  icon: typeof Plus;
  label: string;
  isDisabled: boolean;
  onStep: () => void;
}

function StepButton({
  icon: Icon,
  label,
  isDisabled,
  onStep,
}: StepButtonProps): ReactElement {
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);

  useEffect(() => {
    if (isDisabled) {
      // A disabled control reports no release.
      setIsHeld(false);
    } else if (isHeld) {
      const interval = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
      return () => clearInterval(interval);
    }
  }, [isDisabled, isHeld]);

  return (
    <SpringPressable
      aria-label={label}
      disabled={isDisabled}
      delayLongPress={HOLD_DELAY_MS}
      onPress={onStep}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={[styles.button, isDisabled && styles.disabledButton]}
    >
      <Icon
        color={isDisabled ? colors.textMuted : colors.textOnAccent}
        size={sizes.icon}
        strokeWidth={3}
      />
    </SpringPressable>
  );
}

interface StepperProps {
  label: string;
  hint: string;
  value: number;
  min: number;
  max: number;
  step: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

/** Changes a number by `step`. Holding a button repeats it. */
export function Stepper({
  label,
  hint,
  value,
  min,
  max,
  step,
  formatValue = String,
  onChange,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <Row gap={0}>
        <ThemedText variant="subheading" style={styles.label}>
          {label}
        </ThemedText>
        <StepButton
          icon={Minus}
          label={t('stepper.decrease', { label })}
          isDisabled={value <= min}
          onStep={() => onChange(Math.max(min, value - step))}
        />
        <LiveText variant="subheading" align="center" style={styles.value}>
          {formatValue(value)}
        </LiveText>
        <StepButton
          icon={Plus}
          label={t('stepper.increase', { label })}
          isDisabled={value >= max}
          onStep={() => onChange(Math.min(max, value + step))}
        />
      </Row>
      <ThemedText variant="caption" color={colors.textMuted}>
        {hint}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  value: { minWidth: 64 },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.orange,
  },
  disabledButton: { backgroundColor: colors.surfaceRaised },
});
