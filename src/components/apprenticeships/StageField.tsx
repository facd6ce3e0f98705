import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ApprenticeshipStage } from '../../api/generated/apprenticeshipTrackerApi';
import { colors, spacing } from '../../theme/tokens';
import { Chip } from '../common/Chip';
import { LiveText } from '../feedback/LiveText';
import { FieldFrame } from '../forms/FieldFrame';
import { StagePath } from './StagePath';

interface StageFieldProps {
  stage: ApprenticeshipStage;
  onChange: (stage: ApprenticeshipStage) => void;
}

/** Selects a stage on the path, and gives advice for it. */
export function StageField({ stage, onChange }: StageFieldProps): ReactElement {
  const { t } = useTranslation('apprenticeships');

  return (
    <FieldFrame label={t('form.stage')}>
      <View
        role="radiogroup"
        aria-label={t('form.stage')}
        style={styles.stages}
      >
        <StagePath currentStage={stage} onSelect={onChange} />
        <Chip
          role="radio"
          label={t('stages.closed')}
          isSelected={stage === 'closed'}
          onPress={() => onChange('closed')}
        />
      </View>
      <LiveText align="center" color={colors.textMuted}>
        {t(`advice.${stage}`)}
      </LiveText>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  stages: { alignItems: 'center', gap: spacing.sm },
});
