import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  APPRENTICESHIP_LEVELS,
  type ApprenticeshipLevel,
} from '../../config/apprenticeships';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { SpringPressable } from '../common/SpringPressable';
import { ThemedText } from '../common/ThemedText';
import { LiveText } from '../feedback/LiveText';
import { Row } from '../layout/Row';

const STEP_RISE = 10;

interface LevelStepsProps {
  level: ApprenticeshipLevel;
  /** Makes the steps a radio group. */
  onSelect?: (level: ApprenticeshipLevel) => void;
}

/** The six levels as a staircase, with what `level` is equivalent to. */
export function LevelSteps({ level, onSelect }: LevelStepsProps): ReactElement {
  const { t } = useTranslation('apprenticeships');

  return (
    <>
      <View>
        <ThemedText variant="heading">
          {t('level', { level })}: {t(`levels.${level}.name`)}
        </ThemedText>
        <LiveText color={colors.textMuted}>
          {t(`levels.${level}.equivalent`)}
        </LiveText>
      </View>
      <Row aria-hidden={!onSelect} gap={spacing.xs} style={styles.staircase}>
        {APPRENTICESHIP_LEVELS.map((step, index) => {
          const isCurrent = step === level;
          const stepStyle = [
            styles.step,
            isCurrent && styles.currentStep,
            { height: sizes.touchTarget + index * STEP_RISE },
          ];
          const number = (
            <ThemedText
              variant="subheading"
              maxFontSizeMultiplier={1.4}
              color={isCurrent ? colors.textOnAccent : colors.textMuted}
            >
              {step}
            </ThemedText>
          );
          return onSelect ? (
            <SpringPressable
              key={step}
              role="radio"
              aria-label={t('level', { level: step })}
              aria-checked={isCurrent}
              onPress={() => onSelect(step)}
              style={stepStyle}
            >
              {number}
            </SpringPressable>
          ) : (
            <View key={step} style={stepStyle}>
              {number}
            </View>
          );
        })}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  staircase: { alignItems: 'flex-end' },
  step: {
    flex: 1,
    alignItems: 'center',
    paddingTop: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: colors.surfaceRaised,
  },
  currentStep: { backgroundColor: colors.blue },
});
