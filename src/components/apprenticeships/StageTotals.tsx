import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type {
  ApprenticeshipStage,
  TrackedApplication,
} from '../../api/generated/apprenticeshipTrackerApi';
import { STAGE_COLORS } from '../../config/apprenticeships';
import { spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

const GROUPS: {
  name: 'planned' | 'inProgress' | 'offers';
  stages: ApprenticeshipStage[];
}[] = [
  { name: 'planned', stages: ['interested'] },
  { name: 'inProgress', stages: ['applied', 'interview'] },
  { name: 'offers', stages: ['offer', 'accepted'] },
];

export function StageTotals({
  applications,
}: {
  applications: TrackedApplication[];
}): ReactElement {
  const { t } = useTranslation('apprenticeships');
  return (
    <Row style={styles.row}>
      {GROUPS.map(({ name, stages }) => (
        <Card key={name} style={styles.total}>
          <ThemedText variant="title" color={STAGE_COLORS[stages[0]]}>
            {applications.filter(({ stage }) => stages.includes(stage)).length}
          </ThemedText>
          <ThemedText variant="captionStrong" align="center">
            {t(`tracker.counts.${name}`)}
          </ThemedText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch', marginBottom: spacing.md },
  total: { flex: 1, alignItems: 'center', gap: 0, padding: spacing.sm },
});
