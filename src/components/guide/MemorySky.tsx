import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import type { MemoryItem } from '../../api/generated/memoriesApi';
import type { Landmark } from '../../config/districts';
import { useSceneScale } from '../../hooks/useSceneScale';
import type { ArtName } from '../../theme/art.generated';
import { colors } from '../../theme/tokens';
import { Art } from '../common/Art';
import { Floating } from '../common/Floating';
import { Glim } from '../common/Glim';
import { PopIn } from '../common/PopIn';
import { Island } from '../world/Island';

const SCENE_WIDTH = 360;
const SCENE_HEIGHT = 210;

/** The centre of each star, in scene units. Neighbours are joined by a line. */
const STAR_POSITIONS = [
  [196, 70],
  [252, 30],
  [322, 52],
  [282, 104],
  [330, 152],
  [262, 180],
  [216, 134],
];
const STAR_SIZE = 46;

const OBSERVATORY_LANDMARKS: Landmark[] = [
  { art: 'evergreen_tree', x: 34, y: 40, size: 50 },
  { art: 'telescope', x: 152, y: 50, size: 88 },
];

export const MEMORY_ART: Record<MemoryItem['kind'], ArtName> = {
  goal: 'glowing_star',
  activity: 'sports_medal',
};

/** Glim's observatory, under a constellation with one star for each of the first memories. */
export function MemorySky({
  items,
  isEnabled,
}: {
  items: MemoryItem[];
  isEnabled: boolean;
}): ReactElement {
  const scale = useSceneScale(SCENE_WIDTH, SCENE_HEIGHT);
  const getPosition = (left: number, top: number) => [
    styles.item,
    { left: left * scale, top: top * scale },
  ];

  return (
    <View aria-hidden style={styles.scene}>
      <Svg
        width={SCENE_WIDTH * scale}
        height={SCENE_HEIGHT * scale}
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
      >
        <Polyline
          points={STAR_POSITIONS.join(' ')}
          fill="none"
          stroke={colors.lilac}
          strokeOpacity={0.6}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="0.1 9"
        />
        {STAR_POSITIONS.map(([x, y]) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={7}
            fill={colors.surfaceRaised}
            stroke={colors.borderStrong}
            strokeWidth={2}
          />
        ))}
      </Svg>
      <Floating style={getPosition(0, 58)}>
        <Island
          districtId="university"
          width={180 * scale}
          landmarks={OBSERVATORY_LANDMARKS}
        />
        <View style={getPosition(36, 20)}>
          <Glim pose={isEnabled ? 'point' : 'rest'} size={76 * scale} />
        </View>
      </Floating>
      {items.slice(0, STAR_POSITIONS.length).map(({ id, kind }, index) => {
        const [x, y] = STAR_POSITIONS[index];
        return (
          <PopIn
            key={id}
            initialScale={0.2}
            style={getPosition(x - STAR_SIZE / 2, y - STAR_SIZE / 2)}
          >
            <Art
              name={MEMORY_ART[kind]}
              size={STAR_SIZE * scale}
              style={!isEnabled && styles.ignoredStar}
            />
          </PopIn>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignSelf: 'center' },
  item: { position: 'absolute' },
  ignoredStar: { opacity: 0.35 },
});
