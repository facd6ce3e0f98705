import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PlacementDetail } from '../../api/generated/placementsApi';
import { colors, spacing } from '../../theme/tokens';
import { Floating } from '../common/Floating';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';
import { Island } from '../world/Island';

const ISLAND_WIDTH = 148;

export function PlacementTotals({
  placements,
}: {
  placements: PlacementDetail[];
}): ReactElement {
  const { t } = useTranslation('tasks');
  const dayCount = placements.reduce((total, item) => total + item.dayCount, 0);

  return (
    <Row gap={spacing.lg} style={styles.totals}>
      <Floating>
        <Island districtId="careers" width={ISLAND_WIDTH} />
      </Floating>
      <View accessible style={styles.text}>
        <ThemedText variant="display" color={colors.primary}>
          {dayCount}
        </ThemedText>
        <ThemedText variant="subheading">
          {t('placements.totalDays', { count: dayCount })}
        </ThemedText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  totals: { marginBottom: spacing.md },
  text: { flex: 1 },
});
