import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { FactList } from '../../components/safety/FactList';

const DATA_CREDITS = [
  { key: 'careers', art: 'briefcase' },
  { key: 'apprenticeships', art: 'hammer_and_wrench' },
  { key: 'interests', art: 'compass' },
  { key: 'courses', art: 'graduation_cap' },
  { key: 'regions', art: 'world_map' },
  { key: 'tariff', art: 'abacus' },
  { key: 'employers', art: 'office_building' },
] as const;

const APP_CREDITS = [
  { key: 'pictures', art: 'artist_palette' },
  { key: 'avatars', art: 'person_curly_hair' },
  { key: 'fonts', art: 'black_nib' },
  { key: 'software', art: 'laptop' },
] as const;

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation('settings');

  function renderCredits(
    credits: typeof DATA_CREDITS | typeof APP_CREDITS,
  ): ReactElement {
    const facts = credits.map(({ key, art }) => ({
      art,
      title: t(`credits.${key}.title`),
      text: t(`credits.${key}.text`),
    }));
    return <FactList facts={facts} />;
  }

  return (
    <Screen title={t('credits.title')} backdrop="sky">
      <Section title={t('credits.dataTitle')}>
        {renderCredits(DATA_CREDITS)}
      </Section>
      <Section title={t('credits.appTitle')}>
        {renderCredits(APP_CREDITS)}
      </Section>
    </Screen>
  );
}
