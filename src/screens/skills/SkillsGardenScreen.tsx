import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { skillsApi } from '../../api/generated/skillsApi';
import { SegmentedTabs } from '../../components/common/SegmentedTabs';
import { ThemedText } from '../../components/common/ThemedText';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { GardenScene } from '../../components/skills/GardenScene';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/types';
import { saveGardenThemeWrite } from '../../store/writes/skillsWrites';
import { colors } from '../../theme/tokens';

const THEMES = ['garden', 'island', 'sanctuary'] as const;

export function SkillsGardenScreen({
  navigation,
}: ScreenProps<'SkillsGarden'>): ReactElement {
  const { t } = useTranslation('skills');
  const query = useCachedQuery(skillsApi.endpoints.getSkillsGarden, undefined);
  const saveTheme = useWrite(saveGardenThemeWrite);

  return (
    <Screen title={t('garden.title')} backdrop="skills">
      <QueryContent
        query={query}
        skeleton={<Skeleton blockHeights={[48, 480]} />}
      >
        {garden => (
          <>
            <SegmentedTabs
              tabs={THEMES.map(value => ({
                value,
                label: t(`garden.themes.${value}`),
              }))}
              value={garden.theme}
              onChange={theme => saveTheme({ body: { theme } })}
            />
            <GardenScene
              garden={garden}
              onSelect={skillId => navigation.navigate('Skill', { skillId })}
            />
            <ThemedText color={colors.textMuted} align="center">
              {t('garden.hint', { level: garden.maxLevel })}
            </ThemedText>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
