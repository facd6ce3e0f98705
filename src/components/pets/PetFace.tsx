import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { petFacePalette } from '../../theme/dormPalette';
import { colors } from '../../theme/tokens';

export type PetMood = 'happy' | 'hungry' | 'eating';

const EYE_X_POSITIONS = [75, 125];
const LINE_PROPS = {
  fill: 'none',
  stroke: petFacePalette.ink,
  strokeWidth: 4,
  strokeLinecap: 'round',
} as const;

/** The eyes, cheeks and mouth that all species share, in a 200 x 200 view box. */
export function PetFace({ mood }: { mood: PetMood }): ReactElement {
  const { ink, cheek, tongue } = petFacePalette;
  const cheekRadius = mood === 'eating' ? 12 : 9;

  return (
    <G>
      {[58, 142].map(x => (
        <Ellipse
          key={x}
          cx={x}
          cy={92}
          rx={cheekRadius}
          ry={cheekRadius * 0.67}
          fill={cheek}
          opacity={0.55}
        />
      ))}
      {EYE_X_POSITIONS.map(x =>
        mood === 'eating' ? (
          <Path
            key={x}
            d={`M${x - 10} 77q10-14 20 0`}
            {...LINE_PROPS}
            strokeWidth={5}
          />
        ) : (
          <G key={x}>
            <Ellipse cx={x} cy={73} rx={10} ry={12.5} fill={ink} />
            <Circle cx={x + 3} cy={68} r={4} fill={colors.white} />
            {mood === 'hungry' && (
              <Circle cx={x - 3.5} cy={78} r={2.4} fill={colors.white} />
            )}
          </G>
        ),
      )}
      {mood === 'happy' && <Path d="M88 103q12 10 24 0" {...LINE_PROPS} />}
      {mood === 'hungry' && (
        <G>
          <Path d="M102 105h11v6a5.5 5.5 0 0 1-11 0Z" fill={tongue} />
          <Path d="M88 105q12 3 26-1" {...LINE_PROPS} />
        </G>
      )}
      {mood === 'eating' && (
        <G>
          <Path d="M86 101h28c0 11-6 17-14 17s-14-6-14-17Z" fill={ink} />
          <Ellipse cx={100} cy={113} rx={8} ry={4.5} fill={tongue} />
        </G>
      )}
    </G>
  );
}
