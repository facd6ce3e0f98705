import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { skillsApi } from '../../api/generated/skillsApi';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { SkillDetails } from '../../components/skills/SkillDetails';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import type { ScreenProps } from '../../navigation/types';

export function SkillScreen({ route }: ScreenProps<'Skill'>): ReactElement {
  const { t } = useTranslation();
  const { skillId } = route.params;
  const query = useCachedQuery(skillsApi.endpoints.getSkillsGarden, undefined);
  const skill = query.data?.skills.find(item => item.id === skillId);

  return (
    <Screen title={t(`skills.${skillId}`)} backdrop="skills">
      <QueryContent query={{ ...query, data: skill }}>
        {data => <SkillDetails skill={data} />}
      </QueryContent>
    </Screen>
  );
}
