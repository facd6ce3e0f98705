import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { ExperienceCategory } from '../../api/generated/passportApi';
import { SKILL_APPEARANCE, type SkillId } from '../../config/skills';
import { inkPalette } from '../../theme/gardenPalette';
import { CATEGORY_ART } from '../../utils/passport/experienceCategories';
import { Art } from '../common/Art';

const SCALLOP_COUNT = 18;
const SCALLOP_RADIUS = 44;

const OUTLINE_PATH = Array.from({ length: SCALLOP_COUNT + 1 }, (_, index) => {
  const angle = (2 * Math.PI * index) / SCALLOP_COUNT;
  const point = `${50 + SCALLOP_RADIUS * Math.cos(angle)} ${50 + SCALLOP_RADIUS * Math.sin(angle)}`;
  return index === 0 ? `M${point}` : `A10 10 0 0 1 ${point}`;
}).join('');

interface InkSealProps {
  skill: SkillId;
  category: ExperienceCategory | null | undefined;
  size: number;
}

/** A round stamp in the ink of `skill`. It shows `category`, or the skill if there is none. */
export function InkSeal({ skill, category, size }: InkSealProps): ReactElement {
  const { art, color } = SKILL_APPEARANCE[skill];
  return (
    <View aria-hidden style={styles.seal}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path
          d={OUTLINE_PATH}
          fill={color}
          fillOpacity={0.22}
          stroke={inkPalette[skill]}
          strokeWidth={3}
        />
        <Circle
          cx={50}
          cy={50}
          r={35}
          fill="none"
          stroke={inkPalette[skill]}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray="0.1 6"
        />
      </Svg>
      <Art
        name={category ? CATEGORY_ART[category] : art}
        size={size * 0.48}
        style={styles.art}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  seal: {
    alignItems: 'center',
    justifyContent: 'center',
    transform: [{ rotate: '-8deg' }],
  },
  art: { position: 'absolute' },
});
