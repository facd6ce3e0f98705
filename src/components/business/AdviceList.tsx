import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { InsightKind } from '../../games/business/insights';
import type { ArtName } from '../../theme/art.generated';
import { colors, spacing } from '../../theme/tokens';
import { ArtTile } from '../common/ArtTile';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

const INSIGHT_ART: Record<InsightKind, ArtName> = {
  belowCost: 'abacus',
  soldOut: 'package',
  overCapacity: 'hot_face',
  waste: 'wastebasket',
  idleStaff: 'sleeping_face',
  overpriced: 'astonished_face',
  underpriced: 'label',
  overworked: 'stopwatch',
  cashInStock: 'receipt',
  lowAwareness: 'megaphone',
  fadingAwareness: 'chart_decreasing',
  growingAwareness: 'chart_increasing',
  busierSeason: 'shopping_bags',
  quieterSeason: 'fallen_leaf',
  balanced: 'bullseye',
};

export function AdviceList({
  items,
}: {
  items: { kind: InsightKind; text: string }[];
}): ReactElement {
  return (
    <Card style={styles.card}>
      {items.map(({ kind, text }) => (
        <Row key={kind} gap={spacing.md}>
          <ArtTile name={INSIGHT_ART[kind]} color={colors.orange} size={48} />
          <ThemedText style={styles.text}>{text}</ThemedText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  text: { flex: 1 },
});
