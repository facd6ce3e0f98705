import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Quest } from '../../api/generated/questsApi';
import { colors, spacing } from '../../theme/tokens';
import { isQuestFinished } from '../../utils/quests/questSelectors';
import { RingGauge } from '../charts/RingGauge';
import { Glim } from '../common/Glim';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';
import { QuestCard } from './QuestCard';

interface DailyQuestsProps {
  quests: Quest[];
  endAt: string;
}

export function DailyQuests({ quests, endAt }: DailyQuestsProps): ReactElement {
  const { t } = useTranslation('quests');
  const finishedCount = quests.filter(isQuestFinished).length;
  const isAllFinished = finishedCount === quests.length;
  const hasEnded = Date.parse(endAt) <= Date.now();

  return (
    <>
      <Row gap={spacing.lg} style={styles.summary}>
        <RingGauge
          fraction={finishedCount / quests.length}
          color={isAllFinished ? colors.success : colors.primary}
          size={96}
        >
          <Glim pose={isAllFinished ? 'cheer' : 'point'} size={64} />
        </RingGauge>
        <View style={styles.text}>
          <ThemedText role="heading" variant="heading">
            {isAllFinished
              ? t('daily.allDone')
              : t('daily.progress', { finishedCount, total: quests.length })}
          </ThemedText>
          <ThemedText color={colors.textMuted}>
            {t(hasEnded ? 'daily.ended' : 'daily.reset')}
          </ThemedText>
        </View>
      </Row>
      {quests.map(quest => (
        <QuestCard key={quest.id} quest={quest} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.xs },
  text: { flex: 1 },
});
