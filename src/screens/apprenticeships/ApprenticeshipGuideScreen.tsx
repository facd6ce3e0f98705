import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LevelSteps } from '../../components/apprenticeships/LevelSteps';
import { LinkCard } from '../../components/apprenticeships/LinkCard';
import { YardGuide } from '../../components/apprenticeships/YardGuide';
import { Card } from '../../components/common/Card';
import { RowCard } from '../../components/common/RowCard';
import { ThemedText } from '../../components/common/ThemedText';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import {
  type ApprenticeshipLevel,
  VACANCY_URLS,
} from '../../config/apprenticeships';
import type { ArtName } from '../../theme/art.generated';
import { colors } from '../../theme/tokens';

const BASICS: { topic: 'pay' | 'study' | 'apply'; art: ArtName }[] = [
  { topic: 'pay', art: 'pound_banknote' },
  { topic: 'study', art: 'books' },
  { topic: 'apply', art: 'incoming_envelope' },
];
const NATIONS: { nation: keyof typeof VACANCY_URLS; art: ArtName }[] = [
  { nation: 'england', art: 'rose' },
  { nation: 'scotland', art: 'unicorn' },
  { nation: 'wales', art: 'dragon' },
  { nation: 'northernIreland', art: 'water_wave' },
];

export function ApprenticeshipGuideScreen(): ReactElement {
  const { t } = useTranslation('apprenticeships');
  const [level, setLevel] = useState<ApprenticeshipLevel>(3);

  return (
    <Screen title={t('guide.title')} backdrop="careers">
      <YardGuide text={t('guide.welcome')} />
      {BASICS.map(({ topic, art }) => (
        <RowCard
          key={topic}
          art={art}
          accentColor={colors.blue}
          title={t(`guide.basics.${topic}.title`)}
          subtitle={t(`guide.basics.${topic}.text`)}
        />
      ))}
      <Section title={t('guide.levelsTitle')} note={t('guide.levelsNote')}>
        <Card>
          <LevelSteps level={level} onSelect={setLevel} />
          <ThemedText variant="caption" color={colors.textMuted}>
            {t('guide.foundation')}
          </ThemedText>
        </Card>
      </Section>
      <Section title={t('guide.tLevelsTitle')}>
        <Card>
          <ThemedText variant="subheading" color={colors.blue}>
            {t('guide.tLevels.title')}
          </ThemedText>
          <ThemedText>{t('guide.tLevels.text')}</ThemedText>
        </Card>
      </Section>
      <Section title={t('guide.nationsTitle')}>
        {NATIONS.map(({ nation, art }) => (
          <LinkCard
            key={nation}
            art={art}
            title={t(`guide.nations.${nation}.title`)}
            subtitle={t(`guide.nations.${nation}.text`)}
            url={VACANCY_URLS[nation]}
          />
        ))}
      </Section>
    </Screen>
  );
}
