import { colors } from '../../theme/tokens';

const GRADE_COLORS = [
  colors.lilac,
  colors.blue,
  colors.green,
  colors.pink,
  colors.orange,
  colors.primary,
];

/** Returns the colour that ties the grade at `index` to its part of the total. */
export function getGradeColor(index: number): string {
  return GRADE_COLORS[index % GRADE_COLORS.length];
}
