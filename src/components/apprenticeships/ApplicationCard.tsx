import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TrackedApplication } from '../../api/generated/apprenticeshipTrackerApi';
import { PROGRESS_STAGES, STAGE_COLORS } from '../../config/apprenticeships';
import { colors, radii, spacing } from '../../theme/tokens';
import { formatDate } from '../../utils/format';
import { Card } from '../common/Card';
import { Tag } from '../common/Tag';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

interface ApplicationCardProps {
  application: TrackedApplication;
  onPress: () => void;
}

export function ApplicationCard({
  application,
  onPress,
}: ApplicationCardProps): ReactElement {
  const { t } = useTranslation('apprenticeships');
  const { title, employer, stage, closingDate, notes } = application;
  const stageIndex = PROGRESS_STAGES.indexOf(stage);

  return (
    <Card onPress={onPress}>
      <Row style={styles.header}>
        <View style={styles.names}>
          <ThemedText variant="bodyStrong">{title}</ThemedText>
          <ThemedText variant="caption" color={colors.textMuted}>
            {employer}
          </ThemedText>
        </View>
        <Tag label={t(`stages.${stage}`)} color={STAGE_COLORS[stage]} />
      </Row>
      <Row gap={spacing.xs}>
        {PROGRESS_STAGES.map((step, index) => (
          <View
            key={step}
            style={[
              styles.segment,
              index <= stageIndex && { backgroundColor: STAGE_COLORS[stage] },
            ]}
          />
        ))}
      </Row>
      {stage === 'interested' && closingDate !== null && (
        <ThemedText variant="captionStrong" color={colors.warning}>
          {t('tracker.closes', { date: formatDate(closingDate) })}
        </ThemedText>
      )}
      {notes !== '' && (
        <ThemedText variant="caption" numberOfLines={2}>
          {notes}
        </ThemedText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start' },
  names: { flex: 1 },
  segment: {
    flex: 1,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceSunken,
  },
});
