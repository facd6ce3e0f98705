import type { PetSpecies } from '../api/generated/petsApi';
import type { ArtName } from '../theme/art.generated';

export const PET_SPECIES: readonly PetSpecies[] = [
  'dragon',
  'kitten',
  'puppy',
  'axolotl',
];

export const PET_FOOD_ART: Record<PetSpecies, ArtName> = {
  dragon: 'hot_pepper',
  kitten: 'fish',
  puppy: 'meat_on_bone',
  axolotl: 'shrimp',
};
