import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Quest } from '../../api/generated/questsApi';
import { type DistrictId, DISTRICTS } from '../../config/districts';
import { colors, spacing } from '../../theme/tokens';
import { isQuestFinished } from '../../utils/quests/questSelectors';
import { Button } from '../common/Button';
import { ProgressBar } from '../common/ProgressBar';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';
import { Island } from '../world/Island';
import { QuestCard } from './QuestCard';

interface DistrictChallengesProps {
  districtId: DistrictId;
  quests: Quest[];
}

export function DistrictChallenges({
  districtId,
  quests,
}: DistrictChallengesProps): ReactElement {
  const { t } = useTranslation(['quests', 'world']);
  const [isExpanded, setIsExpanded] = useState(false);
  const districtName = t(`world:districts.${districtId}.name`);
  const finishedCount = quests.filter(isQuestFinished).length;
  const progressText = t('challenges.progress', {
    finishedCount,
    total: quests.length,
  });
  const visibleQuests = quests.filter(
    ({ state }) => isExpanded || state === 'active' || state === 'claimable',
  );
  const toggleLabel = isExpanded
    ? t('challenges.showFewer')
    : t('challenges.showAll');

  return (
    <View style={styles.district}>
      <Row>
        <Island districtId={districtId} width={72} />
        <View style={styles.heading}>
          <ThemedText role="heading" variant="subheading">
            {districtName}
          </ThemedText>
          <ProgressBar
            fraction={finishedCount / quests.length}
            label={`${districtName}, ${progressText}`}
            color={DISTRICTS[districtId].color}
            height={spacing.xs + 2}
          />
          <ThemedText variant="caption" color={colors.textMuted}>
            {progressText}
          </ThemedText>
        </View>
        <Button
          label={toggleLabel}
          accessibilityLabel={`${toggleLabel}, ${districtName}`}
          variant="link"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Row>
      {visibleQuests.map(quest => (
        <QuestCard key={quest.id} quest={quest} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  district: { gap: spacing.sm, marginBottom: spacing.sm },
  heading: { flex: 1, gap: 2 },
});
