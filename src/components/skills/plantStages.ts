export interface PlantStage {
  stemHeight: number;
  leafPairCount: number;
  /** What tops the main stem, then each side branch. */
  heads: ('bud' | 'flower')[];
  flowerRadius: number;
  hasHalo?: boolean;
}

/** The shape of a plant at levels 1 to 10, in a 100 x 120 drawing. */
export const PLANT_STAGES: readonly PlantStage[] = [
  { stemHeight: 0, leafPairCount: 0, heads: [], flowerRadius: 0 },
  { stemHeight: 22, leafPairCount: 1, heads: [], flowerRadius: 0 },
  { stemHeight: 40, leafPairCount: 2, heads: [], flowerRadius: 0 },
  { stemHeight: 50, leafPairCount: 2, heads: ['bud'], flowerRadius: 0 },
  { stemHeight: 58, leafPairCount: 2, heads: ['flower'], flowerRadius: 13 },
  {
    stemHeight: 66,
    leafPairCount: 2,
    heads: ['flower', 'bud', 'bud'],
    flowerRadius: 15,
  },
  {
    stemHeight: 72,
    leafPairCount: 2,
    heads: ['flower', 'flower', 'flower'],
    flowerRadius: 16,
  },
  {
    stemHeight: 78,
    leafPairCount: 3,
    heads: ['flower', 'flower', 'flower', 'bud', 'bud'],
    flowerRadius: 17,
  },
  {
    stemHeight: 82,
    leafPairCount: 3,
    heads: ['flower', 'flower', 'flower', 'flower', 'flower'],
    flowerRadius: 18,
  },
  {
    stemHeight: 84,
    leafPairCount: 3,
    heads: ['flower', 'flower', 'flower', 'flower', 'flower'],
    flowerRadius: 21,
    hasHalo: true,
  },
];
