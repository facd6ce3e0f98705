import { formatPounds } from '../format';

export const FIGURE_NAMES = [
  'earnings',
  'continuation',
  'employment',
  'skilledWork',
] as const;

export type FigureName = (typeof FIGURE_NAMES)[number];

export function formatFigure(name: FigureName, value: number): string {
  return name === 'earnings' ? formatPounds(value) : `${value}%`;
}
