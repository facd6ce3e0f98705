import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Activity } from '../../../api/generated/activitiesApi';
import { colors, spacing } from '../../../theme/tokens';
import { Card } from '../../common/Card';
import { PopIn } from '../../common/PopIn';
import { ThemedText } from '../../common/ThemedText';
import { ActivityStage } from '../ActivityStage';

/** Roughly what the header, title, speech and footer need. */
const TEXT_HEIGHT = 460;
const MIN_PICTURE_SIZE = 88;
const MAX_PICTURE_SIZE = 260;

export function SceneView({
  activity,
  text,
}: {
  activity: Activity;
  text: string;
}): ReactElement {
  const { t } = useTranslation('tasks');
  const { height } = useWindowDimensions();
  const pictureSize = Math.min(
    Math.max((height - TEXT_HEIGHT) * 0.6, MIN_PICTURE_SIZE),
    MAX_PICTURE_SIZE,
  );
  return (
    <View style={styles.scene}>
      <View>
        <ThemedText variant="captionStrong" align="center">
          {activity.kind === 'programme'
            ? t('player.simulation', { employer: activity.context })
            : activity.context}
        </ThemedText>
        <ThemedText role="heading" variant="title" align="center">
          {activity.title}
        </ThemedText>
      </View>
      <ActivityStage
        hostArt={activity.host.art}
        activityArt={activity.art}
        size={pictureSize}
      />
      <PopIn delayMs={150}>
        <Card style={styles.speech}>
          <ThemedText variant="bodyStrong" color={colors.textOnAccent}>
            {activity.host.name}
            <ThemedText variant="caption" color={colors.textMutedOnPaper}>
              {`  ${activity.host.role}`}
            </ThemedText>
          </ThemedText>
          <ThemedText color={colors.textOnAccent}>{text}</ThemedText>
        </Card>
      </PopIn>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  speech: { gap: spacing.xs, borderWidth: 0, backgroundColor: colors.white },
});
