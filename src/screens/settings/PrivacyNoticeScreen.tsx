import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GlimPrompt } from '../../components/common/GlimPrompt';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { FactList } from '../../components/safety/FactList';

const SECTIONS = [
  {
    key: 'kept',
    facts: [
      { key: 'account', art: 'identification_card' },
      { key: 'play', art: 'video_game' },
      { key: 'writing', art: 'memo' },
      { key: 'never', art: 'prohibited' },
    ],
  },
  {
    key: 'seen',
    facts: [
      { key: 'players', art: 'trophy' },
      { key: 'teachers', art: 'school' },
      { key: 'moderators', art: 'shield' },
      { key: 'guide', art: 'fire' },
    ],
  },
  {
    key: 'duration',
    facts: [
      { key: 'chat', art: 'speech_balloon' },
      { key: 'rest', art: 'hourglass_not_done' },
    ],
  },
  {
    key: 'choices',
    facts: [
      { key: 'control', art: 'package' },
      { key: 'parents', art: 'house' },
      { key: 'questions', art: 'ring_buoy' },
    ],
  },
] as const;

export function PrivacyNoticeScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('privacy.title')} backdrop="sky">
      <GlimPrompt pose="point" text={t('privacy.message')} />
      {SECTIONS.map(section => (
        <Section key={section.key} title={t(`privacy.sections.${section.key}`)}>
          <FactList
            facts={section.facts.map(({ key, art }) => ({
              art,
              title: t(`privacy.facts.${key}.title`),
              text: t(`privacy.facts.${key}.text`),
            }))}
          />
        </Section>
      ))}
    </Screen>
  );
}
