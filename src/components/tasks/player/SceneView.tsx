import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Activity } from '../../../api/generated/activitiesApi';
import { colors, spacing } from '../../../theme/tokens';
import { Card } from '../../common/Card';
import { PopIn } from '../../common/PopIn';
import { ThemedText } from '../../common/ThemedText';
import { ActivityStage } from '../ActivityStage';

export function SceneView({
  activity,
  text,
}: {
  activity: Activity;
  text: string;
}): ReactElement {
  const { t } = useTranslation('tasks');
  const { height } = useWindowDimensions();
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
        size={Math.min(height * 0.27, 260)}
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
