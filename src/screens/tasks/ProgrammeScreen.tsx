import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { RowCard } from '../../components/common/RowCard';
import { ThemedText } from '../../components/common/ThemedText';
import { Notice } from '../../components/feedback/Notice';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { ActivityStage } from '../../components/tasks/ActivityStage';
import { EmployerMonogram } from '../../components/tasks/EmployerMonogram';
import { MissingContent } from '../../components/tasks/MissingContent';
import { RelatedCareers } from '../../components/tasks/RelatedCareers';
import { SkillTags } from '../../components/tasks/SkillTags';
import { useActivityPrefetch } from '../../hooks/tasks/useActivityStates';
import { useProgramme } from '../../hooks/tasks/useProgramme';
import type { ScreenProps } from '../../navigation/types';
import { colors } from '../../theme/tokens';

export function ProgrammeScreen({
  navigation,
  route,
}: ScreenProps<'Programme'>): ReactElement {
  const { t } = useTranslation('tasks');
  const { programmeId } = route.params;
  const { query, programme, state } = useProgramme(programmeId);
  useActivityPrefetch(programme?.activity.id);

  if (!programme) {
    return (
      <Screen backdrop="careers">
        <QueryContent
          query={query}
          skeleton={<Skeleton blockHeights={[200, 140, 80]} />}
        >
          {() => <MissingContent />}
        </QueryContent>
      </Screen>
    );
  }

  const { activity, employer, host } = programme;
  const answerCount = state?.answers.length ?? 0;
  const startLabel = t(
    state?.completedAt ? 'programme.replay' : 'programme.start',
  );

  return (
    <Screen
      backdrop="careers"
      footer={
        <Button
          label={
            answerCount > 0
              ? t('programme.resume', { number: answerCount + 1 })
              : startLabel
          }
          onPress={() =>
            navigation.navigate('TaskPlayer', { activityId: activity.id })
          }
        />
      }
    >
      <ActivityStage hostArt={host.art} activityArt={activity.art} size={140} />
      <View>
        <ThemedText role="heading" variant="title" align="center">
          {activity.title}
        </ThemedText>
        <ThemedText align="center" color={colors.textMuted}>
          {t('programme.summary', {
            role: programme.role,
            count: activity.stepCount,
          })}
        </ThemedText>
      </View>
      {Boolean(state?.completedAt) && (
        <RowCard
          title={t('programme.viewCertificate')}
          subtitle={
            typeof state?.bestScore === 'number'
              ? t('programme.bestScore', { score: state.bestScore })
              : undefined
          }
          art="sports_medal"
          accentColor={colors.primary}
          style={styles.certificate}
          onPress={() => navigation.navigate('Certificate', { programmeId })}
        />
      )}
      <Card>
        <ThemedText role="heading" variant="subheading">
          {t('programme.brief')}
        </ThemedText>
        <ThemedText>{programme.brief}</ThemedText>
        <SkillTags skills={programme.skills} />
      </Card>
      <RowCard
        title={employer.name}
        subtitle={t('programme.visitBooth')}
        leading={<EmployerMonogram employer={employer} />}
        onPress={() =>
          navigation.navigate('EmployerBooth', { employerId: employer.id })
        }
      />
      <Notice message={t('programme.disclaimer')} />
      <RelatedCareers careers={programme.careers} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  certificate: { borderColor: colors.primary },
});
