import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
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
import type { PetSpecies } from '../../api/generated/petsApi';
import { PET_FOOD_ART } from '../../config/pets';
import { useSvgId } from '../../hooks/useSvgId';
import { petFacePalette, petPalettes } from '../../theme/dormPalette';
import { colors } from '../../theme/tokens';
import { Art } from '../common/Art';
import { PetFace, type PetMood } from './PetFace';
import { PET_SHAPE_BUILDERS } from './petShapes';

/** The centre of the left paw. The right one mirrors it. */
const PAW_POSITIONS: Record<PetMood, { x: number; y: number }> = {
  happy: { x: 63, y: 146 },
  hungry: { x: 85, y: 153 },
  eating: { x: 66, y: 160 },
};

interface PetFigureProps {
  species: PetSpecies;
  mood?: PetMood;
  size: number;
}

export function PetFigure({
  species,
  mood = 'happy',
  size,
}: PetFigureProps): ReactElement {
  const id = useSvgId();
  const palette = petPalettes[species];
  const paints = {
    body: `url(#${id}body)`,
    accent: `url(#${id}accent)`,
    belly: `url(#${id}belly)`,
    detail: palette.detail,
  };
  const shapes = PET_SHAPE_BUILDERS[species](paints);
  const paw = PAW_POSITIONS[mood];

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Defs>
          <RadialGradient
            id={`${id}body`}
            cx="35%"
            cy="28%"
            fx="35%"
            fy="28%"
            r="85%"
          >
            <Stop offset={0} stopColor={palette.body[0]} />
            <Stop offset={0.55} stopColor={palette.body[1]} />
            <Stop offset={1} stopColor={palette.body[2]} />
          </RadialGradient>
          {(['accent', 'belly'] as const).map(part => (
            <LinearGradient
              key={part}
              id={id + part}
              x1="0"
              y1="0"
              x2="0"
              y2="1"
            >
              <Stop offset={0} stopColor={palette[part][0]} />
              <Stop offset={1} stopColor={palette[part][1]} />
            </LinearGradient>
          ))}
        </Defs>
        <Ellipse
          cx={100}
          cy={189}
          rx={58}
          ry={9}
          fill={petFacePalette.ink}
          opacity={0.22}
        />
        {shapes.behindBody}
        <Ellipse cx={100} cy={148} rx={42} ry={38} fill={paints.body} />
        <Ellipse cx={100} cy={155} rx={25} ry={27} fill={paints.belly} />
        <Ellipse cx={70} cy={181} rx={17} ry={11} fill={paints.body} />
        <Ellipse cx={130} cy={181} rx={17} ry={11} fill={paints.body} />
        {shapes.behindHead}
        <Ellipse cx={100} cy={78} rx={57} ry={49} fill={paints.body} />
        <Ellipse
          cx={100}
          cy={99}
          rx={29}
          ry={19}
          fill={palette.muzzle}
          opacity={0.75}
        />
        {shapes.overHead}
        <PetFace mood={mood} />
        {mood === 'eating' && (
          <G>
            <Path
              d="M64 165h72c0 19-12 29-36 29s-36-10-36-29Z"
              fill={petFacePalette.bowl}
            />
            <Ellipse
              cx={100}
              cy={165}
              rx={36}
              ry={7}
              fill={petFacePalette.bowlRim}
            />
          </G>
        )}
        {[paw.x, 200 - paw.x].map(x => (
          <Ellipse
            key={x}
            cx={x}
            cy={paw.y}
            rx={11}
            ry={12}
            fill={paints.body}
          />
        ))}
        {mood === 'hungry' && (
          <G fill={colors.white}>
            <Circle cx={174} cy={26} r={25} />
            <Circle cx={166} cy={60} r={5} />
          </G>
        )}
      </Svg>
      {mood !== 'happy' && (
        <Art
          name={PET_FOOD_ART[species]}
          size={size * (mood === 'hungry' ? 0.18 : 0.24)}
          style={styles[mood]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hungry: { position: 'absolute', left: '78%', top: '4%' },
  eating: { position: 'absolute', left: '38%', top: '62%' },
});
