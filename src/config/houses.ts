import type { ArtName } from '../theme/art.generated';
import { colors, gradients } from '../theme/tokens';

export interface House {
  id: number;
  key: 'ember' | 'tide' | 'grove' | 'gale';
  art: ArtName;
  color: string;
  gradient: readonly string[];
}

export const HOUSES: readonly House[] = [
  {
    id: 1,
    key: 'ember',
    art: 'fox',
    color: colors.orange,
    gradient: gradients.startup,
  },
  {
    id: 2,
    key: 'tide',
    art: 'otter',
    color: colors.blue,
    gradient: gradients.careers,
  },
  {
    id: 3,
    key: 'grove',
    art: 'deer',
    color: colors.green,
    gradient: gradients.skills,
  },
  {
    id: 4,
    key: 'gale',
    art: 'eagle',
    color: colors.violet,
    gradient: gradients.university,
  },
];

export function getHouse(houseId: number): House {
  return HOUSES[houseId - 1];
}
