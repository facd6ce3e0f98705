import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TrackedApplication } from '../../api/generated/apprenticeshipTrackerApi';
import { PROGRESS_STAGES } from '../../config/apprenticeships';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { ThemedText } from '../common/ThemedText';
import { StagePath } from './StagePath';
import { YardGuide } from './YardGuide';

/** Shows how many applications are at each stage, with a link to the practice that helps next. */
export function TrackerOverview({
  applications,
}: {
  applications: TrackedApplication[];
}): ReactElement {
  const { t } = useTranslation('apprenticeships');
  const navigation = useNavigation();
  const counts = PROGRESS_STAGES.map(
    stage => applications.filter(item => item.stage === stage).length,
  );
  const furthestStage = PROGRESS_STAGES.filter(
    (_, index) => counts[index] > 0,
  ).at(-1);
  const expectsInterview = applications.some(
    ({ stage }) => stage === 'applied' || stage === 'interview',
  );
  const label = PROGRESS_STAGES.map(
    (stage, index) => `${t(`stages.${stage}`)}: ${counts[index]}`,
  ).join(', ');

  return (
    <View style={styles.overview}>
      <View accessible role="img" aria-label={label}>
        <StagePath currentStage={furthestStage} counts={counts} />
      </View>
      {applications.length === 0 && (
        <>
          <ThemedText role="heading" variant="heading" align="center">
            {t('tracker.emptyTitle')}
          </ThemedText>
          <YardGuide text={t('tracker.emptyMessage')} />
        </>
      )}
      {furthestStage && <YardGuide text={t(`advice.${furthestStage}`)} />}
      <Button
        label={t(expectsInterview ? 'tracker.practise' : 'tracker.prepareCv')}
        variant="secondary"
        isCompact
        onPress={() =>
          navigation.navigate(
            expectsInterview ? 'InterviewRooms' : 'CvWorkshop',
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md, marginBottom: spacing.lg },
});
