import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { HouseTotal } from '../../api/generated/leaderboardsApi';
import { spacing } from '../../theme/tokens';
import { Row } from '../layout/Row';
import { HouseColumn } from './HouseColumn';

const BAR_SHARE_OF_WINDOW = 0.17;

/** `totals` is in rank order. */
export function HouseCupChart({
  totals,
}: {
  totals: HouseTotal[];
}): ReactElement {
  const maxBarHeight = useWindowDimensions().height * BAR_SHARE_OF_WINDOW;
  return (
    <Row gap={spacing.sm + 2} style={styles.chart}>
      {totals.map(total => (
        <HouseColumn
          key={total.houseId}
          total={total}
          leadingXp={totals[0].xp}
          maxBarHeight={maxBarHeight}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'flex-end' },
});
