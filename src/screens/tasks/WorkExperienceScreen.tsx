import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  activitiesApi,
  type Programme,
} from '../../api/generated/activitiesApi';
import { RowCard } from '../../components/common/RowCard';
import { StatPill } from '../../components/common/StatPill';
import { Notice } from '../../components/feedback/Notice';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { ProgrammeCard } from '../../components/tasks/ProgrammeCard';
import { SectorFilter } from '../../components/tasks/SectorFilter';
import { useActivityStates } from '../../hooks/tasks/useActivityStates';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import type { ScreenProps } from '../../navigation/types';
import { colors } from '../../theme/tokens';

export function WorkExperienceScreen({
  navigation,
}: ScreenProps<'WorkExperience'>): ReactElement {
  const { t } = useTranslation('tasks');
  const query = useActivityStates(
    useCachedQuery(activitiesApi.endpoints.listProgrammes, undefined),
  );
  const [sectorId, setSectorId] = useState<string>();
  const programmes = query.data?.content.items ?? [];
  const states = query.data?.states ?? {};
  const startedProgrammes = programmes.filter(
    ({ activity }) => states[activity.id]?.answers.length,
  );
  const completedCount = programmes.filter(
    ({ activity }) => states[activity.id]?.completedAt,
  ).length;

  function renderProgramme(programme: Programme): ReactElement {
    return (
      <ProgrammeCard
        key={programme.activity.id}
        programme={programme}
        state={states[programme.activity.id]}
      />
    );
  }

  return (
    <Screen
      title={t('workExperience.title')}
      backdrop="careers"
      headerRight={
        query.data && (
          <StatPill
            art="sports_medal"
            text={String(completedCount)}
            accessibilityLabel={t('workExperience.certificates', {
              count: completedCount,
            })}
          />
        )
      }
    >
      <RowCard
        title={t('workExperience.placementsTitle')}
        subtitle={t('workExperience.placementsSubtitle')}
        art="spiral_notepad"
        accentColor={colors.green}
        onPress={() => navigation.navigate('Placements')}
      />
      <QueryContent query={query}>
        {() => (
          <>
            {startedProgrammes.length > 0 && (
              <Section title={t('workExperience.started')}>
                {startedProgrammes.map(renderProgramme)}
              </Section>
            )}
            <Section title={t('workExperience.programmes')}>
              <SectorFilter
                employers={programmes.map(programme => programme.employer)}
                sectorId={sectorId}
                onChange={setSectorId}
              />
              {programmes
                .filter(
                  ({ employer }) =>
                    sectorId === undefined || employer.sectorId === sectorId,
                )
                .map(renderProgramme)}
            </Section>
            <Notice message={t('workExperience.disclaimer')} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
