import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';
import { SKILL_APPEARANCE, type SkillId } from '../../config/skills';
import { useSvgId } from '../../hooks/useSvgId';
import { plantPalette } from '../../theme/gardenPalette';
import { colors } from '../../theme/tokens';
import { PLANT_STAGES } from './plantStages';

const BASE_X = 50;
const BASE_Y = 108;
const LEAF_PATH = 'M0 0C4-12 16-15 25-12 22-2 11 4 0 0Z';
const SPARKLE_PATH = 'M0-6 1.6-1.6 6 0 1.6 1.6 0 6-1.6 1.6-6 0-1.6-1.6Z';
/** Each head's offset from the stem, and its height as a fraction of the stem's. */
const HEAD_POSITIONS = [
  { x: 0, height: 1, scale: 1 },
  { x: -25, height: 0.76, scale: 0.72 },
  { x: 25, height: 0.8, scale: 0.72 },
  { x: -35, height: 0.44, scale: 0.6 },
  { x: 35, height: 0.48, scale: 0.6 },
];
/** Each skill has its own flower, so that colour is not the only difference. */
const PETALS: Record<SkillId, { count: number; width: number }> = {
  leadership: { count: 6, width: 0.26 },
  resilience: { count: 12, width: 0.17 },
  empathy: { count: 5, width: 0.42 },
  communication: { count: 4, width: 0.46 },
  creativity: { count: 9, width: 0.24 },
  teamwork: { count: 7, width: 0.34 },
  problem_solving: { count: 3, width: 0.5 },
};

function Flower({
  skill,
  radius,
  fill,
}: {
  skill: SkillId;
  radius: number;
  fill: string;
}): ReactElement {
  const { count, width } = PETALS[skill];
  return (
    <G>
      {Array.from({ length: count }, (_, index) => (
        <Ellipse
          key={index}
          cy={-radius * 0.52}
          rx={radius * width}
          ry={radius * 0.52}
          fill={fill}
          transform={`rotate(${(360 * index) / count})`}
        />
      ))}
      <Circle r={radius * 0.28} fill={plantPalette.centre} />
    </G>
  );
}

interface PlantProps {
  skill: SkillId;
  level: number;
  width: number;
  soilColor: string;
}

export const Plant = memo(function SkillPlant({
  skill,
  level,
  width,
  soilColor,
}: PlantProps): ReactElement {
  const id = useSvgId();
  const { color } = SKILL_APPEARANCE[skill];
  const { stemHeight, leafPairCount, heads, flowerRadius, hasHalo } =
    PLANT_STAGES[level - 1];
  const petalFill = `url(#${id}petal)`;
  const tips = HEAD_POSITIONS.slice(0, Math.max(1, heads.length)).map(
    ({ x, height, scale }) => ({ x, y: -stemHeight * height, scale }),
  );
  const leafStep =
    heads.length > 0
      ? stemHeight / (leafPairCount + 2)
      : stemHeight / leafPairCount;

  return (
    <View aria-hidden>
      <Svg width={width} height={width * 1.2} viewBox="0 0 100 120">
        <Defs>
          <LinearGradient id={`${id}leaf`} x1="1" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={plantPalette.leafLight} />
            <Stop offset="1" stopColor={plantPalette.leafDark} />
          </LinearGradient>
          <LinearGradient id={`${id}petal`} x1="0" y1="1" x2="0" y2="0">
            <Stop offset="0" stopColor={colors.white} />
            <Stop offset="0.6" stopColor={color} />
          </LinearGradient>
          <RadialGradient id={`${id}halo`}>
            <Stop offset="0.4" stopColor={colors.primary} stopOpacity={0.6} />
            <Stop offset="1" stopColor={colors.primary} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        {hasHalo && (
          <Circle cx={BASE_X} cy={50} r={50} fill={`url(#${id}halo)`} />
        )}
        <G transform={`translate(${BASE_X} ${BASE_Y})`}>
          <Ellipse
            cy={5}
            rx={32}
            ry={7}
            fill={plantPalette.shadow}
            opacity={0.25}
          />
          {tips.map(({ x, y }) => (
            <Path
              key={x}
              d={`M0 0Q0 ${y * 0.55} ${x} ${y}`}
              fill="none"
              stroke={plantPalette.stem}
              strokeWidth={x === 0 ? 4.5 : 3}
              strokeLinecap="round"
            />
          ))}
          {Array.from({ length: leafPairCount }, (_, index) => (
            <G
              key={index}
              transform={`translate(0 ${-leafStep * (index + 1)}) scale(${1 - 0.14 * index})`}
            >
              <Path d={LEAF_PATH} fill={`url(#${id}leaf)`} />
              <Path
                d={LEAF_PATH}
                fill={`url(#${id}leaf)`}
                transform="scale(-1 1)"
              />
            </G>
          ))}
          {heads.map((head, index) => (
            <G
              key={index}
              transform={`translate(${tips[index].x} ${tips[index].y}) scale(${tips[index].scale})`}
            >
              {head === 'bud' ? (
                <Path
                  d="M0 3C-11 0-8-13 0-18 8-13 11 0 0 3Z"
                  fill={petalFill}
                />
              ) : (
                <Flower skill={skill} radius={flowerRadius} fill={petalFill} />
              )}
            </G>
          ))}
          {stemHeight === 0 && (
            <G>
              <Path d="M0-36C13-27 16-6 0-2-16-6-13-27 0-36Z" fill={color} />
              <Path
                d="M-3-26q-5 7-4 14"
                fill="none"
                stroke={colors.white}
                strokeOpacity={0.7}
                strokeWidth={3}
                strokeLinecap="round"
              />
            </G>
          )}
          <Path
            d="M-27 4C-22-12 22-12 27 4 14 10-14 10-27 4Z"
            fill={soilColor}
          />
          {hasHalo &&
            [-36, 38].map(x => (
              <Path
                key={x}
                d={SPARKLE_PATH}
                fill={colors.white}
                transform={`translate(${x} ${x / 6 - 90})`}
              />
            ))}
        </G>
      </Svg>
    </View>
  );
});
