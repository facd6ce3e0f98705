import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Activity } from '../../../api/generated/activitiesApi';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { colors, sizes, spacing } from '../../../theme/tokens';
import { Art } from '../../common/Art';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Glim } from '../../common/Glim';
import { PopIn } from '../../common/PopIn';
import { ThemedText } from '../../common/ThemedText';
import { Confetti } from '../../feedback/Confetti';
import { Notice } from '../../feedback/Notice';
import { Row } from '../../layout/Row';
import { Screen } from '../../layout/Screen';
import { SkillTags } from '../SkillTags';

const STAR_INTERVAL_MS = 140;

interface ActivityResultProps {
  activity: Activity;
  /** Whether each scored step was answered correctly. */
  results: boolean[];
  isRewardDelayed: boolean;
}

export function ActivityResult({
  activity,
  results,
  isRewardDelayed,
}: ActivityResultProps): ReactElement {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const correctCount = results.filter(Boolean).length;
  const title = t(`result.titles.${activity.kind}`);
  const score = t('result.score', { correctCount, count: results.length });
  useAnnouncement(`${title} ${score}`);

  const footer =
    activity.kind === 'programme' ? (
      <Button
        label={t('programme.viewCertificate')}
        onPress={() =>
          navigation.dispatch(
            StackActions.replace('Certificate', {
              programmeId: activity.sourceId,
            }),
          )
        }
      />
    ) : (
      <Button label={t('result.done')} onPress={navigation.goBack} />
    );

  return (
    <Screen
      leading="close"
      backdrop="sky"
      footer={footer}
      contentStyle={styles.content}
    >
      <View style={styles.summary}>
        <PopIn initialScale={0.4}>
          <Glim pose="cheer" size={height * 0.16} />
        </PopIn>
        <ThemedText role="heading" variant="title" align="center">
          {title}
        </ThemedText>
        <Row isWrapping gap={spacing.xs}>
          {results.map((_, index) => (
            <PopIn
              key={index}
              initialScale={0}
              delayMs={(index + 2) * STAR_INTERVAL_MS}
            >
              <Art
                name="star"
                size={44}
                style={index >= correctCount && styles.missedStar}
              />
            </PopIn>
          ))}
        </Row>
        <ThemedText variant="bodyStrong" color={colors.primary}>
          {score}
        </ThemedText>
      </View>
      <Card>
        <Row>
          <Art name={activity.art} size={sizes.artSmall} />
          <ThemedText variant="subheading" style={styles.activityTitle}>
            {activity.title}
          </ThemedText>
        </Row>
        <ThemedText>{activity.ending}</ThemedText>
      </Card>
      <SkillTags skills={activity.skills} isCentered />
      {isRewardDelayed && <Notice message={t('result.rewardDelayed')} />}
      <Confetti />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.lg },
  summary: { alignItems: 'center', gap: spacing.sm },
  activityTitle: { flex: 1 },
  missedStar: { opacity: 0.2 },
});
