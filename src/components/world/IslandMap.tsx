import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { DISTRICT_IDS, type DistrictId } from '../../config/districts';
import { useContentLayout } from '../../hooks/useContentLayout';
import { colors, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { ISLAND_HEIGHT_RATIO } from './Island';
import { IslandButton } from './IslandButton';

/** The vertical distance between neighbouring islands, relative to an island's height. */
const MIN_STEP_RATIO = 0.54;
const LAST_INDEX = DISTRICT_IDS.length - 1;

interface IslandMapProps {
  questCounts: Partial<Record<DistrictId, number>>;
}

/** Five islands in a zigzag that fills the available height, and scrolls where it cannot fit. */
export function IslandMap({ questCounts }: IslandMapProps): ReactElement {
  const [viewportHeight, setViewportHeight] = useState(0);
  const mapWidth = useContentLayout().contentWidth + 2 * spacing.lg;
  const islandWidth = mapWidth * 0.47;
  const islandHeight = islandWidth * ISLAND_HEIGHT_RATIO;
  const step = Math.max(
    islandHeight * MIN_STEP_RATIO,
    (viewportHeight - islandHeight - spacing.sm) / LAST_INDEX,
  );
  const mapHeight = islandHeight + step * LAST_INDEX + spacing.sm;

  const positions = DISTRICT_IDS.map((_, index) => ({
    left: index % 2 === 0 ? spacing.sm : mapWidth - islandWidth - spacing.sm,
    top: spacing.sm + index * step,
  }));
  const trailPath = positions
    .map(({ left, top }, index) => {
      const point = `${left + islandWidth / 2} ${top + islandHeight * 0.62}`;
      return index === 0
        ? `M${point}`
        : `Q${mapWidth / 2} ${top + islandHeight * 0.62 - step * 0.85} ${point}`;
    })
    .join('');

  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
      style={styles.viewport}
    >
      <View style={{ height: mapHeight }}>
        <Svg aria-hidden width={mapWidth} height={mapHeight}>
          <Path
            d={trailPath}
            fill="none"
            stroke={colors.white}
            strokeOpacity={0.3}
            strokeWidth={4}
            strokeLinecap="round"
            strokeDasharray="0.1 11"
          />
        </Svg>
        <Art
          name="crescent_moon"
          size={islandWidth * 0.2}
          style={styles.moon}
        />
        <Art
          name="cloud"
          size={islandWidth * 0.44}
          style={[styles.cloud, styles.upperCloud]}
        />
        <Art
          name="cloud"
          size={islandWidth * 0.48}
          style={[styles.cloud, styles.lowerCloud]}
        />
        {DISTRICT_IDS.map((districtId, index) => (
          <IslandButton
            key={districtId}
            districtId={districtId}
            questCount={questCounts[districtId] ?? 0}
            width={islandWidth}
            {...positions[index]}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, marginHorizontal: -spacing.lg },
  moon: { position: 'absolute', top: spacing.lg, left: '61%' },
  cloud: { position: 'absolute', opacity: 0.22 },
  upperCloud: { top: spacing.sm, right: spacing.lg },
  lowerCloud: { bottom: -spacing.sm, right: spacing.xxl },
});
