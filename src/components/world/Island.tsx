import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Defs,
  Ellipse,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import {
  type DistrictId,
  DISTRICTS,
  type Landmark,
} from '../../config/districts';
import { useSvgId } from '../../hooks/useSvgId';
import { islandPalette } from '../../theme/illustrationPalette';
import { colors } from '../../theme/tokens';
import { Art, type ArtReference } from '../common/Art';

const GROUND_WIDTH = 220;
const GROUND_HEIGHT = 130;
const SKYLINE_HEIGHT = 56;
const RIM_PATH =
  'M6 36v8c0 8 8 13 18 14 3 8 16 10 23 6 8 9 25 11 34 6 10 8 30 8 40 2 12 6 28 4 36-4 10 3 22 1 27-6 16-1 30-8 30-18v-8Z';

/** Height divided by width. */
export const ISLAND_HEIGHT_RATIO =
  (GROUND_HEIGHT + SKYLINE_HEIGHT) / GROUND_WIDTH;

export interface IslandProps {
  districtId: DistrictId;
  width: number;
  /** Replaces the district's own landmarks. */
  landmarks?: (Omit<Landmark, 'art'> & { art: ArtReference })[];
}

export const Island = memo(function DistrictIsland({
  districtId,
  width,
  landmarks = DISTRICTS[districtId].landmarks,
}: IslandProps): ReactElement {
  const id = useSvgId();
  const scale = width / GROUND_WIDTH;
  const [lightColor, darkColor] = islandPalette.ground[districtId];

  return (
    <View
      aria-hidden
      style={[styles.island, { width, height: width * ISLAND_HEIGHT_RATIO }]}
    >
      <Svg
        width={width}
        height={GROUND_HEIGHT * scale}
        viewBox={`0 0 ${GROUND_WIDTH} ${GROUND_HEIGHT}`}
      >
        <Defs>
          <RadialGradient id={`${id}ground`} cx="40%" cy="25%" r="85%">
            <Stop offset="0" stopColor={lightColor} />
            <Stop offset="1" stopColor={darkColor} />
          </RadialGradient>
          <LinearGradient id={`${id}rock`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={islandPalette.rockTop} />
            <Stop offset="1" stopColor={islandPalette.rockBottom} />
          </LinearGradient>
        </Defs>
        <Path
          d="M12 44C14 62 28 72 38 84c7 9 15 6 22 2 6 14 14 24 24 18 6 14 16 24 27 24s19-14 25-26c10 5 18-4 24-17 9 5 17 2 23-6 11-12 22-20 25-35Z"
          fill={`url(#${id}rock)`}
        />
        <Path
          d="M60 86 66 62l22 6-4 36c-10 6-18-4-24-18Zm76 16-2-34 28-5-2 22c-6 13-14 22-24 17Z"
          fill={islandPalette.shadow}
          opacity={0.22}
        />
        <Path d={RIM_PATH} fill={darkColor} />
        <Path d={RIM_PATH} fill={islandPalette.shadow} opacity={0.2} />
        <Ellipse cx={110} cy={35} rx={104} ry={29} fill={`url(#${id}ground)`} />
        <Ellipse
          cx={110}
          cy={35}
          rx={101}
          ry={26.5}
          fill="none"
          stroke={colors.white}
          strokeOpacity={0.28}
          strokeWidth={1.5}
        />
      </Svg>
      {landmarks.map(({ art, x, y, size }) => (
        <Art
          key={`${x},${y}`}
          name={art}
          size={size * scale}
          style={[
            styles.landmark,
            {
              left: (x - size / 2) * scale,
              top: (SKYLINE_HEIGHT + y - size) * scale,
            },
          ]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  island: { justifyContent: 'flex-end' },
  landmark: { position: 'absolute' },
});
