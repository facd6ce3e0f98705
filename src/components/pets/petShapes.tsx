import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import type { PetSpecies } from '../../api/generated/petsApi';
import { colors } from '../../theme/tokens';
import { petFacePalette } from '../../theme/dormPalette';

/** SVG paints: three gradient references and one plain colour. */
export interface PetPaints {
  body: string;
  accent: string;
  belly: string;
  detail: string;
}

/** The parts that distinguish a species, in a 200 x 200 view box, from back to front. */
interface PetShapes {
  behindBody: ReactElement;
  behindHead?: ReactElement;
  overHead: ReactElement;
}

const MIRROR_TRANSFORM = 'translate(200 0) scale(-1 1)';

function mirrorShape(leftShape: ReactElement): ReactElement {
  return (
    <G>
      {leftShape}
      <G transform={MIRROR_TRANSFORM}>{leftShape}</G>
    </G>
  );
}

function drawLine(path: string, stroke: string, width: number): ReactElement {
  return (
    <Path
      d={path}
      fill="none"
      stroke={stroke}
      strokeWidth={width}
      strokeLinecap="round"
    />
  );
}

function drawDragon({ body, accent, belly, detail }: PetPaints): PetShapes {
  return {
    behindBody: (
      <G>
        <Path d="M130 172c26 4 42-8 46-30-10 12-24 14-42 8Z" fill={body} />
        <Path d="M180 124c9 9 8 22-3 27-11-3-11-18 3-27Z" fill={accent} />
        {mirrorShape(
          <Path
            d="M66 128C52 104 30 98 12 106c8 6 10 12 9 20 9-1 14 3 16 11 9-4 18-2 25 6Z"
            fill={accent}
          />,
        )}
      </G>
    ),
    behindHead: (
      <G>
        {mirrorShape(
          <Path d="M62 44c-8-12-6-24-2-31 10 5 18 13 21 23Z" fill={belly} />,
        )}
        <Path d="M89 33c2-9 6-14 11-17 5 3 9 8 11 17Z" fill={accent} />
      </G>
    ),
    overHead: mirrorShape(<Circle cx={92} cy={92} r={2.4} fill={detail} />),
  };
}

function drawKitten({ body, accent, detail }: PetPaints): PetShapes {
  return {
    behindBody: (
      <Path
        d="M132 178c34 4 54-18 48-48-2-12-20-11-19 2 2 18-8 28-27 26Z"
        fill={body}
      />
    ),
    behindHead: mirrorShape(
      <G>
        <Path
          d="M47 64C41 44 42 24 48 13q3-4 8-2c13 5 26 14 33 23Z"
          fill={body}
        />
        <Path d="M54 52c-3-11-2-22 1-30 8 3 15 9 21 15Z" fill={accent} />
      </G>,
    ),
    overHead: (
      <G>
        {drawLine('M100 34v13M87 36l2 9M113 36l-2 9', detail, 4.5)}
        {mirrorShape(drawLine('M56 96l-24-3M57 103l-22 5', colors.white, 2.2))}
        <Path
          d="M93 89h14q2 1 0 4l-5 4q-2 1-4 0l-5-4q-2-3 0-4Z"
          fill={accent}
        />
      </G>
    ),
  };
}

function drawPuppy({ body, accent, detail }: PetPaints): PetShapes {
  return {
    behindBody: (
      <Path
        d="M134 170c24 0 38-16 37-38-1-7-8-7-11-1-4 12-12 19-26 20Z"
        fill={body}
      />
    ),
    behindHead: (
      <G>
        {drawLine('M70 122q30 18 60 0', detail, 9)}
        <Circle cx={100} cy={138} r={6.5} fill={colors.primary} />
      </G>
    ),
    overHead: (
      <G>
        <Ellipse
          cx={126}
          cy={70}
          rx={19}
          ry={21}
          fill={accent}
          opacity={0.45}
        />
        {mirrorShape(
          <Path
            d="M70 35C48 26 26 46 24 80c-1 20 14 27 23 15 8-12 8-38 23-60Z"
            fill={accent}
          />,
        )}
        <Ellipse cx={100} cy={91} rx={9} ry={6.5} fill={petFacePalette.ink} />
        <Ellipse
          cx={97}
          cy={89}
          rx={3}
          ry={1.6}
          fill={colors.white}
          opacity={0.7}
        />
      </G>
    ),
  };
}

function drawAxolotl({ body, accent, detail }: PetPaints): PetShapes {
  return {
    behindBody: (
      <G>
        <Path d="M126 182c38 6 62-18 58-60-14 14-32 20-54 20Z" fill={accent} />
        <Path d="M128 175c28 2 44-14 48-37-12 10-26 14-46 13Z" fill={body} />
      </G>
    ),
    behindHead: mirrorShape(
      <G fill={accent}>
        <Path d="M68 44C62 24 46 12 32 14c-2 16 10 34 27 40Z" />
        <Path d="M54 60C40 46 20 43 8 50c5 15 23 24 42 22Z" />
        <Path d="M48 80c-16-4-32 2-38 13 12 9 30 8 43-1Z" />
      </G>,
    ),
    overHead: (
      <G fill={detail} opacity={0.4}>
        <Circle cx={100} cy={42} r={4} />
        <Circle cx={88} cy={48} r={2.6} />
        <Circle cx={112} cy={48} r={2.6} />
        {mirrorShape(<Circle cx={94} cy={92} r={2} />)}
      </G>
    ),
  };
}

export const PET_SHAPE_BUILDERS: Record<
  PetSpecies,
  (paints: PetPaints) => PetShapes
> = {
  dragon: drawDragon,
  kitten: drawKitten,
  puppy: drawPuppy,
  axolotl: drawAxolotl,
};
