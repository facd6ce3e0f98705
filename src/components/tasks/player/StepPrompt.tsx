import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Activity, SceneStep } from '../../../api/generated/activitiesApi';
import { colors, spacing } from '../../../theme/tokens';
import type { Step } from '../../../utils/tasks/stepAnswers';
import { ThemedText } from '../../common/ThemedText';
import { ActivityStage } from '../ActivityStage';
import { ChartExhibit } from './ChartExhibit';
import { DocumentExhibit } from './DocumentExhibit';

/** On a shorter window, the picture would push the answers out of sight. */
const MIN_HEIGHT_FOR_PICTURE = 700;
const MAX_HEADING_LENGTH = 90;

interface StepPromptProps {
  activity: Activity;
  step: Exclude<Step, SceneStep>;
}

export function StepPrompt({ activity, step }: StepPromptProps): ReactElement {
  const { t } = useTranslation('tasks');
  const isTallWindow = useWindowDimensions().height >= MIN_HEIGHT_FOR_PICTURE;
  const exhibit =
    step.type === 'quiz' &&
    ((step.chart && <ChartExhibit chart={step.chart} />) ??
      (step.document && <DocumentExhibit exhibit={step.document} />));
  const hasPicture = isTallWindow && !exhibit;
  const isHeadingSize = hasPicture && step.prompt.length <= MAX_HEADING_LENGTH;

  return (
    <>
      {exhibit}
      {hasPicture && (
        <ActivityStage
          hostArt={activity.host.art}
          activityArt={activity.art}
          size={step.type === 'write' ? 96 : 132}
        />
      )}
      <View style={styles.prompt}>
        <ThemedText
          role="heading"
          variant={isHeadingSize ? 'heading' : 'subheading'}
          align="center"
        >
          {step.prompt}
        </ThemedText>
        {step.type !== 'quiz' && step.type !== 'write' && (
          <ThemedText
            variant="captionStrong"
            color={colors.primary}
            align="center"
          >
            {t(`player.instructions.${step.type}`)}
          </ThemedText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.xs, marginVertical: spacing.xs },
});
