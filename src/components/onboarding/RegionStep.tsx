import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Region, RegionOption } from '../../api/generated/onboardingApi';
import type { Landmark } from '../../config/districts';
import { Button } from '../common/Button';
import { GlimPrompt } from '../common/GlimPrompt';
import { ThemedText } from '../common/ThemedText';
import { PickerField } from '../forms/PickerField';
import { IslandOrnament } from '../world/IslandOrnament';
import { OnboardingFrame } from './OnboardingFrame';

const HOME_LANDMARKS: Landmark[] = [
  { art: 'castle', x: 64, y: 36, size: 72 },
  { art: 'houses', x: 148, y: 42, size: 80 },
  { art: 'round_pushpin', x: 102, y: 56, size: 48 },
  { art: 'ewe', x: 44, y: 54, size: 28 },
];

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
      <GlimPrompt pose="point" text={t('region.message')} />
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
      <IslandOrnament districtId="skills" landmarks={HOME_LANDMARKS} />
    </OnboardingFrame>
  );
}
