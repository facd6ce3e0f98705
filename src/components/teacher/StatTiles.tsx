import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme/tokens';
import { formatNumber } from '../../utils/format';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

interface StatTilesProps {
  stats: { label: string; value: number; color: string }[];
}

export function StatTiles({ stats }: StatTilesProps): ReactElement {
  return (
    <Row style={styles.row}>
      {stats.map(({ label, value, color }) => (
        <Card key={label} style={styles.tile}>
          <ThemedText
            variant="heading"
            color={color}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatNumber(value)}
          </ThemedText>
          <ThemedText
            variant="caption"
            color={colors.textMuted}
            align="center"
            maxFontSizeMultiplier={1.5}
          >
            {label}
          </ThemedText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
