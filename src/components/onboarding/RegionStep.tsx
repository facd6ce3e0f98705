import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Region, RegionOption } from '../../api/generated/onboardingApi';
import { Button } from '../common/Button';
import { ThemedText } from '../common/ThemedText';
import { PickerField } from '../forms/PickerField';
import { OnboardingFrame } from './OnboardingFrame';
import { RegionMap } from './RegionMap';

interface RegionStepProps {
  regions: RegionOption[];
  regionCode: Region | '';
  onChange: (regionCode: Region | '') => void;
  onNext: () => void;
}

export function RegionStep({
  regions,
  regionCode,
  onChange,
  onNext,
}: RegionStepProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  return (
    <OnboardingFrame
      progress={0.84}
      footer={
        <Button
          label={t('common:actions.next')}
          onPress={regionCode ? onNext : () => setHasSubmitted(true)}
        />
      }
    >
      <ThemedText role="heading" variant="title" align="center">
        {t('region.title')}
      </ThemedText>
      <ThemedText align="center">{t('region.message')}</ThemedText>
      <PickerField
        label={t('region.label')}
        placeholder={t('region.placeholder')}
        options={regions.map(({ code, name }) => ({
          value: code,
          label: name,
        }))}
        value={regionCode}
        error={hasSubmitted && !regionCode ? t('region.required') : undefined}
        onChange={onChange}
      />
      <RegionMap regions={regions} value={regionCode} onChange={onChange} />
    </OnboardingFrame>
  );
}
