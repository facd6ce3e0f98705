import type { ReactElement } from 'react';
import { View } from 'react-native';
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
import { useSvgId } from '../../hooks/useSvgId';
import { roomPalette } from '../../theme/dormPalette';
import { colors } from '../../theme/tokens';
import { Art } from '../common/Art';
import { Floating } from '../common/Floating';
import {
  FLOOR_Y,
  getPositionStyle,
  ROOM_HEIGHT,
  ROOM_WIDTH,
  SHELF_Y,
} from './roomGeometry';

const GRADIENTS = {
  wall: [roomPalette.wallTop, roomPalette.wallBottom],
  floor: [roomPalette.floorTop, roomPalette.floorBottom],
  sky: [roomPalette.skyTop, roomPalette.skyBottom],
};
const STRIPE_X_POSITIONS = [10, 50, 90, 130, 170, 210, 250, 290, 330];
const WINDOW_STARS = [
  [156, 70],
  [170, 52],
  [203, 96],
  [160, 104],
  [208, 122],
  [182, 92],
];
const FAIRY_LIGHTS = [
  [18, 16],
  [46, 23],
  [74, 23],
  [102, 16],
  [138, 15],
  [166, 21],
  [194, 21],
  [222, 15],
  [258, 16],
  [286, 23],
  [314, 23],
  [342, 16],
];
const FLOORBOARDS_PATH =
  'M0 232h360M0 262h360M0 297h360M70 206v26M210 206v26M320 206v26M130 232v30M270 232v30M50 262v35M310 262v35M110 297v39M240 297v39';

interface RoomBackdropProps {
  scale: number;
  rugColor: string;
}

/** The empty room: wallpaper, window, fairy lights, shelves, floor and rug. */
export function RoomBackdrop({
  scale,
  rugColor,
}: RoomBackdropProps): ReactElement {
  const id = useSvgId();
  const { trim, trimShadow, shadow, lights } = roomPalette;

  return (
    <View aria-hidden>
      <Svg
        width={ROOM_WIDTH * scale}
        height={ROOM_HEIGHT * scale}
        viewBox={`0 0 ${ROOM_WIDTH} ${ROOM_HEIGHT}`}
      >
        <Defs>
          {Object.entries(GRADIENTS).map(([name, [top, bottom]]) => (
            <LinearGradient
              key={name}
              id={id + name}
              x1="0"
              y1="0"
              x2="0"
              y2="1"
            >
              <Stop offset={0} stopColor={top} />
              <Stop offset={1} stopColor={bottom} />
            </LinearGradient>
          ))}
        </Defs>
        <Rect width={ROOM_WIDTH} height={FLOOR_Y} fill={`url(#${id}wall)`} />
        {STRIPE_X_POSITIONS.map(x => (
          <Rect
            key={x}
            x={x}
            width={20}
            height={FLOOR_Y}
            fill={colors.white}
            opacity={0.045}
          />
        ))}
        <Rect
          y={FLOOR_Y}
          width={ROOM_WIDTH}
          height={ROOM_HEIGHT - FLOOR_Y}
          fill={`url(#${id}floor)`}
        />
        <Path
          d={FLOORBOARDS_PATH}
          stroke={roomPalette.floorLine}
          strokeWidth={1.5}
          opacity={0.28}
        />
        <Rect
          y={FLOOR_Y}
          width={ROOM_WIDTH}
          height={5}
          fill={shadow}
          opacity={0.15}
        />
        <Rect y={FLOOR_Y - 8} width={ROOM_WIDTH} height={9} fill={trim} />

        <Path
          d="M139 142V80a41 41 0 0 1 82 0v62Z"
          fill={`url(#${id}sky)`}
          stroke={trim}
          strokeWidth={6}
        />
        {WINDOW_STARS.map(([x, y]) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={1.2}
            fill={colors.white}
            opacity={0.85}
          />
        ))}
        <Rect
          x={130}
          y={143}
          width={100}
          height={8}
          rx={4}
          fill={shadow}
          opacity={0.2}
        />
        <Rect x={130} y={139} width={100} height={8} rx={4} fill={trim} />

        <Path
          d="M0 4q60 30 120 0q60 26 120 0q60 30 120 0"
          fill="none"
          stroke={shadow}
          strokeWidth={1.5}
          opacity={0.6}
        />
        {FAIRY_LIGHTS.map(([x, y], index) => (
          <G key={x} fill={lights[index % lights.length]}>
            <Circle cx={x} cy={y} r={8} opacity={0.22} />
            <Circle cx={x} cy={y} r={3.6} />
          </G>
        ))}

        {[10, 234].map(x => (
          <G key={x}>
            <Rect
              x={x}
              y={SHELF_Y + 4}
              width={116}
              height={8}
              rx={4}
              fill={shadow}
              opacity={0.2}
            />
            <Path
              d={`M${x + 16} ${SHELF_Y}v17l12-12ZM${x + 100} ${SHELF_Y}v17l-12-12Z`}
              fill={trimShadow}
            />
            <Rect x={x} y={SHELF_Y} width={116} height={8} rx={4} fill={trim} />
          </G>
        ))}

        <Ellipse
          cx={180}
          cy={298}
          rx={98}
          ry={29}
          fill={shadow}
          opacity={0.18}
        />
        <Ellipse cx={180} cy={295} rx={98} ry={29} fill={rugColor} />
        <Ellipse
          cx={180}
          cy={295}
          rx={86}
          ry={23}
          fill="none"
          stroke={colors.white}
          strokeWidth={3}
          strokeDasharray="1 8"
          strokeLinecap="round"
          opacity={0.8}
        />
        <Ellipse
          cx={180}
          cy={295}
          rx={72}
          ry={17}
          fill={colors.white}
          opacity={0.3}
        />
      </Svg>
      <Art
        name="crescent_moon"
        style={getPositionStyle({ x: 192, y: 88, size: 32 }, scale)}
      />
      <Floating
        durationMs={4200}
        style={getPositionStyle({ x: 172, y: 138, size: 40 }, scale)}
      >
        <Art name="cloud" size={40 * scale} />
      </Floating>
    </View>
  );
}
