import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import type { GardenTheme } from '../../api/generated/skillsApi';
import { useSvgId } from '../../hooks/useSvgId';
import type { ArtName } from '../../theme/art.generated';
import { scenePalettes } from '../../theme/gardenPalette';
import { Art } from '../common/Art';

export const SCENE_WIDTH = 360;
export const SCENE_HEIGHT = 500;

const { garden, island, sanctuary } = scenePalettes;
const FENCE_POSITIONS = Array.from({ length: 17 }, (_, index) => index * 22);

/** Each ornament is its image, left edge, top edge and size, in scene units. */
const ORNAMENTS: Record<GardenTheme, [ArtName, number, number, number][]> = {
  garden: [
    ['crescent_moon', 206, 14, 34],
    ['deciduous_tree', -14, 30, 104],
    ['house_with_garden', 262, 38, 92],
    ['butterfly', 164, 156, 28],
    ['hedgehog', 6, 440, 42],
    ['snail', 316, 452, 32],
  ],
  island: [
    ['sailboat', 58, 62, 44],
    ['palm_tree', 266, 50, 112],
    ['dolphin', 2, 124, 40],
    ['crab', 18, 428, 36],
    ['spiral_shell', 310, 430, 30],
  ],
  sanctuary: [
    ['crescent_moon', 318, 8, 30],
    ['red_paper_lantern', 72, 50, 42],
    ['red_paper_lantern', 246, 50, 42],
    ['fountain', 146, 68, 68],
    ['candle', 10, 438, 38],
    ['lotus', 310, 444, 40],
  ],
};

function GardenScenery({ groundFill }: { groundFill: string }): ReactElement {
  return (
    <G>
      <Path d="M0 96Q90 54 190 96T360 84V150H0Z" fill={garden.hill} />
      <Path d="M0 112H360" stroke={garden.fence} strokeWidth={4} />
      {FENCE_POSITIONS.map(x => (
        <Path key={x} d={`M${x} 136v-34l6-7 6 7v34Z`} fill={garden.fence} />
      ))}
      <Rect
        y={130}
        width={SCENE_WIDTH}
        height={SCENE_HEIGHT}
        fill={groundFill}
      />
      <Path
        d="M180 134c-14 70-70 90-62 170s70 110 62 200"
        fill="none"
        stroke={garden.path}
        strokeOpacity={0.3}
        strokeWidth={18}
        strokeLinecap="round"
        strokeDasharray="2 30"
      />
    </G>
  );
}

function IslandScenery({
  groundFill,
  seaFill,
}: {
  groundFill: string;
  seaFill: string;
}): ReactElement {
  const shorePath =
    'M180 132c90-4 150 14 166 90s20 170-14 226-110 42-160 40-130 0-152-50S2 280 22 210s68-74 158-78Z';
  return (
    <G>
      <Circle cx={180} cy={96} r={44} fill={island.sun} />
      <Rect y={96} width={SCENE_WIDTH} height={SCENE_HEIGHT} fill={seaFill} />
      <Path
        d="M146 104h68M158 114h44"
        stroke={island.sun}
        strokeOpacity={0.7}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path
        d={shorePath}
        fill={groundFill}
        stroke={island.surf}
        strokeOpacity={0.6}
        strokeWidth={12}
      />
      <Path d={shorePath} fill={groundFill} />
    </G>
  );
}

function SanctuaryScenery({
  groundFill,
}: {
  groundFill: string;
}): ReactElement {
  return (
    <G>
      <Path
        d="M4 140a176 126 0 0 1 352 0Z"
        fill={sanctuary.glass}
        fillOpacity={0.2}
        stroke={sanctuary.frame}
        strokeWidth={4}
      />
      <Path
        d="M180 14v126M180 14C110 30 84 90 84 140M180 14c70 16 96 76 96 126M30 76h300"
        fill="none"
        stroke={sanctuary.frame}
        strokeOpacity={0.55}
        strokeWidth={2}
      />
      <Rect
        y={136}
        width={SCENE_WIDTH}
        height={SCENE_HEIGHT}
        fill={groundFill}
      />
      {[222, 346, 470].map(y => (
        <Ellipse
          key={y}
          cx={180}
          cy={y - 12}
          rx={200}
          ry={34}
          fill={sanctuary.step}
          opacity={0.3}
        />
      ))}
    </G>
  );
}

interface GardenBackdropProps {
  theme: GardenTheme;
  scale: number;
}

export const GardenBackdrop = memo(function SceneBackdrop({
  theme,
  scale,
}: GardenBackdropProps): ReactElement {
  const id = useSvgId();
  const { sky, ground } = scenePalettes[theme];
  const groundFill = `url(#${id}ground)`;

  return (
    <View aria-hidden>
      <Svg
        width={SCENE_WIDTH * scale}
        height={SCENE_HEIGHT * scale}
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
      >
        <Defs>
          {Object.entries({ sky, ground, sea: island.sea }).map(
            ([name, [topColor, bottomColor]]) => (
              <LinearGradient
                key={name}
                id={id + name}
                x1="0"
                y1="0"
                x2="0"
                y2="1"
              >
                <Stop offset="0" stopColor={topColor} />
                <Stop offset="1" stopColor={bottomColor} />
              </LinearGradient>
            ),
          )}
        </Defs>
        <Rect width={SCENE_WIDTH} height={140} fill={`url(#${id}sky)`} />
        {theme === 'garden' && <GardenScenery groundFill={groundFill} />}
        {theme === 'island' && (
          <IslandScenery groundFill={groundFill} seaFill={`url(#${id}sea)`} />
        )}
        {theme === 'sanctuary' && <SanctuaryScenery groundFill={groundFill} />}
      </Svg>
      {ORNAMENTS[theme].map(([art, left, top, size]) => (
        <Art
          key={`${left},${top}`}
          name={art}
          size={size * scale}
          style={[styles.ornament, { left: left * scale, top: top * scale }]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  ornament: { position: 'absolute' },
});
