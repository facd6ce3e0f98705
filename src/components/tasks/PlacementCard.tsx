import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlacementDetail } from '../../api/generated/placementsApi';
import { colors, spacing } from '../../theme/tokens';
import { formatDate } from '../../utils/format';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';
import { DateTile } from '../openDays/DateTile';
import { SkillTags } from './SkillTags';

interface PlacementCardProps {
  placement: PlacementDetail;
  onPress: () => void;
}

export function PlacementCard({
  placement: { organisation, role, startedOn, dayCount, skill, reflection },
  onPress,
}: PlacementCardProps): ReactElement {
  const { t } = useTranslation('tasks');

  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap={spacing.md}>
        <DateTile day={startedOn} />
        <View style={styles.text}>
          <ThemedText variant="bodyStrong">{organisation}</ThemedText>
          <ThemedText variant="caption" color={colors.textMuted}>
            {t('placements.summary', {
              role,
              date: formatDate(startedOn),
              count: dayCount,
            })}
          </ThemedText>
        </View>
      </Row>
      {reflection !== '' && (
        <ThemedText variant="caption" numberOfLines={3}>
          {reflection}
        </ThemedText>
      )}
      <SkillTags skills={[skill]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  text: { flex: 1 },
});
