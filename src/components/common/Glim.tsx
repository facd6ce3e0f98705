import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import { useSvgId } from '../../hooks/useSvgId';
import { glimPalette } from '../../theme/illustrationPalette';
import { colors } from '../../theme/tokens';

export type GlimPose = 'hello' | 'cheer' | 'point' | 'think' | 'rest';

interface PoseGeometry {
  /** Each arm as x, y and rotation in degrees. */
  arms: [number, number, number][];
  /** The centre of the left eye when open, or the path of both eyes when closed. */
  eyes: { x: number; y: number } | string;
  /** The path of a closed mouth. */
  mouth?: string;
}

const SMILE_PATH = 'M88 128q12 14 24 0';
const EYE_DISTANCE = 42;
const POSES: Record<GlimPose, PoseGeometry> = {
  hello: {
    arms: [
      [44, 140, 25],
      [163, 104, -140],
    ],
    eyes: { x: 79, y: 109 },
    mouth: SMILE_PATH,
  },
  point: {
    arms: [
      [44, 140, 25],
      [170, 126, -90],
    ],
    eyes: { x: 79, y: 109 },
    mouth: SMILE_PATH,
  },
  think: {
    arms: [
      [44, 140, 25],
      [132, 150, 70],
    ],
    eyes: { x: 82, y: 105 },
    mouth: 'M93 133q8-4 16 0',
  },
  cheer: {
    arms: [
      [37, 104, 140],
      [163, 104, -140],
    ],
    eyes: 'M70 112q9-13 18 0M112 112q9-13 18 0',
  },
  rest: {
    arms: [
      [46, 144, 20],
      [154, 144, -20],
    ],
    eyes: 'M70 110q9 9 18 0M112 110q9 9 18 0',
    mouth: 'M96 131q4 4 8 0',
  },
};
const FACE_STROKE = {
  fill: 'none',
  stroke: glimPalette.face,
  strokeWidth: 5,
  strokeLinecap: 'round',
} as const;

interface GlimProps {
  pose?: GlimPose;
  size?: number;
}

export function Glim({ pose = 'hello', size = 96 }: GlimProps): ReactElement {
  const id = useSvgId();
  const { arms, eyes, mouth } = POSES[pose];

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Defs>
          <RadialGradient id={`${id}body`} cx="36%" cy="36%" r="75%">
            <Stop offset="0" stopColor={glimPalette.highlight} />
            <Stop offset="0.5" stopColor={glimPalette.body} />
            <Stop offset="1" stopColor={glimPalette.shadow} />
          </RadialGradient>
          <RadialGradient id={`${id}glow`}>
            <Stop
              offset="0.5"
              stopColor={glimPalette.body}
              stopOpacity={0.35}
            />
            <Stop offset="1" stopColor={glimPalette.body} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={100} cy={112} r={88} fill={`url(#${id}glow)`} />
        <Path
          d="M104 16c-2 16 10 24 24 38 16 15 30 34 30 62 0 36-26 60-58 60s-58-24-58-60c0-20 8-34 18-46 2 7 6 11 11 13 0-30 12-54 33-67Z"
          fill={`url(#${id}body)`}
        />
        {arms.map(([x, y, rotation]) => (
          <Ellipse
            key={x}
            cx={x}
            cy={y}
            rx={9}
            ry={17}
            transform={`rotate(${rotation} ${x} ${y})`}
            fill={glimPalette.arm}
          />
        ))}
        <Path
          d="M95 40c-7 9-11 19-13 31"
          {...FACE_STROKE}
          stroke={colors.white}
          strokeOpacity={0.6}
        />
        <Ellipse
          cx={64}
          cy={128}
          rx={10}
          ry={6.5}
          fill={glimPalette.cheek}
          opacity={0.45}
        />
        <Ellipse
          cx={136}
          cy={128}
          rx={10}
          ry={6.5}
          fill={glimPalette.cheek}
          opacity={0.45}
        />
        {typeof eyes === 'string' ? (
          <Path d={eyes} {...FACE_STROKE} />
        ) : (
          [eyes.x, eyes.x + EYE_DISTANCE].map(x => (
            <G key={x}>
              <Ellipse
                cx={x}
                cy={eyes.y}
                rx={8.5}
                ry={11}
                fill={glimPalette.face}
              />
              <Circle cx={x + 3} cy={eyes.y - 5} r={3.4} fill={colors.white} />
            </G>
          ))
        )}
        {mouth ? (
          <Path d={mouth} {...FACE_STROKE} />
        ) : (
          <G>
            <Path
              d="M86 124h28c0 14-6 21-14 21s-14-7-14-21Z"
              fill={glimPalette.face}
            />
            <Path
              d="M91 140c4-6 14-6 18 0-4 6-14 6-18 0Z"
              fill={glimPalette.tongue}
            />
          </G>
        )}
      </Svg>
    </View>
  );
}
