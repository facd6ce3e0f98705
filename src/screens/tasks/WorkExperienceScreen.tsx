import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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
import { VirtualList } from '../../components/layout/VirtualList';
import { ProgrammeCard } from '../../components/tasks/ProgrammeCard';
import { SectorFilter } from '../../components/tasks/SectorFilter';
import { useActivityStates } from '../../hooks/tasks/useActivityStates';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import type { ScreenProps } from '../../navigation/types';
import { colors, spacing } from '../../theme/tokens';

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
        programme={programme}
        state={states[programme.activity.id]}
      />
    );
  }

  const listHeader = (
    <View style={styles.header}>
      <RowCard
        title={t('workExperience.placementsTitle')}
        subtitle={t('workExperience.placementsSubtitle')}
        art="spiral_notepad"
        accentColor={colors.green}
        onPress={() => navigation.navigate('Placements')}
      />
      {startedProgrammes.length > 0 && (
        <Section title={t('workExperience.started')}>
          {startedProgrammes.map(programme => (
            <Fragment key={programme.activity.id}>
              {renderProgramme(programme)}
            </Fragment>
          ))}
        </Section>
      )}
      <Section title={t('workExperience.programmes')}>
        <QueryContent query={query}>
          {() => (
            <SectorFilter
              employers={programmes.map(programme => programme.employer)}
              sectorId={sectorId}
              onChange={setSectorId}
            />
          )}
        </QueryContent>
      </Section>
    </View>
  );

  return (
    <Screen
      title={t('workExperience.title')}
      backdrop="careers"
      isScrollable={false}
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
      <VirtualList
        data={programmes.filter(
          ({ employer }) =>
            sectorId === undefined || employer.sectorId === sectorId,
        )}
        keyExtractor={({ activity }) => activity.id}
        renderItem={({ item }) => renderProgramme(item)}
        ListHeaderComponent={listHeader}
        ListFooterComponent={
          query.data && <Notice message={t('workExperience.disclaimer')} />
        }
        ListFooterComponentStyle={styles.footer}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The list spans the screen margins, so that it does not clip the sector chips.
  list: { marginHorizontal: -spacing.lg },
  listContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.md, marginBottom: spacing.md },
  footer: { marginTop: spacing.md },
});
