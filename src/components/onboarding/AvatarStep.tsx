import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { OnboardingChoices } from '../../api/generated/onboardingApi';
import type { Avatar } from '../../api/generated/profileApi';
import { sizes, spacing } from '../../theme/tokens';
import { PlayerIdentity } from '../account/PlayerIdentity';
import { SignOutButton } from '../account/SignOutButton';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { ThemedText } from '../common/ThemedText';
import { ScrollRow } from '../layout/ScrollRow';
import { AvatarOptionRow } from './AvatarOptionRow';
import { OnboardingFrame } from './OnboardingFrame';

const CATEGORIES = [
  'skinColor',
  'top',
  'hairColor',
  'clothesColor',
  'accessories',
] as const;

interface AvatarStepProps {
  avatar: Avatar;
  options: OnboardingChoices['avatarOptions'];
  onChange: (avatar: Avatar) => void;
  onNext: () => void;
}

export function AvatarStep({
  avatar,
  options,
  onChange,
  onNext,
}: AvatarStepProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const [category, setCategory] =
    useState<(typeof CATEGORIES)[number]>('skinColor');
  const emptyOptions =
    category === 'accessories' ? [{ value: null, name: t('avatar.none') }] : [];

  return (
    <OnboardingFrame
      progress={0.08}
      isScrollable={false}
      footer={<Button label={t('common:actions.next')} onPress={onNext} />}
    >
      <ThemedText role="heading" variant="title" align="center">
        {t('avatar.title')}
      </ThemedText>
      <View style={styles.identity}>
        <PlayerIdentity avatar={avatar} />
      </View>
      <ScrollRow>
        {CATEGORIES.map(name => (
          <Chip
            key={name}
            role="radio"
            label={t(`avatar.${name}`)}
            isSelected={name === category}
            onPress={() => setCategory(name)}
          />
        ))}
      </ScrollRow>
      <ScrollView key={category} contentContainerStyle={styles.options}>
        <AvatarOptionRow
          avatar={avatar}
          category={category}
          options={[
            ...emptyOptions,
            ...options.filter(option => option.category === category),
          ]}
          onChange={onChange}
        />
        <SignOutButton variant="link" />
      </ScrollView>
    </OnboardingFrame>
  );
}

const styles = StyleSheet.create({
  identity: {
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    alignSelf: 'center',
  },
  options: { gap: spacing.md },
});
