export const roomPalette = {
  wallTop: '#6650C8',
  wallBottom: '#9179E6',
  floorTop: '#D39256',
  floorBottom: '#A86436',
  floorLine: '#7E4420',
  trim: '#FBEBD3',
  trimShadow: '#D9B88C',
  skyTop: '#141138',
  skyBottom: '#4A2C8A',
  shadow: '#1D1850',
  lights: ['#FFE28A', '#FF9BCB', '#9BF5DC', '#9ADCFF'],
} as const;

export const woodPalette = {
  light: '#D9A066',
  frame: '#A96A38',
  dark: '#6E3F1E',
  cork: '#D2A06A',
  corkSpeck: '#9C6B38',
  cabinetBack: ['#1B1547', '#3A2A7A'],
  shadow: 'rgba(60, 30, 8, 0.4)',
} as const;

export const notePaperColors = [
  '#FFF0A3',
  '#FFD3E6',
  '#C9F5DF',
  '#CFE9FF',
] as const;

export const medalPalette = {
  rimLight: '#FFF3B0',
  rimDark: '#DB9412',
} as const;

export const petFacePalette = {
  ink: '#1D1850',
  cheek: '#FF7AA8',
  tongue: '#FF7A90',
  bowl: '#38BDF8',
  bowlRim: '#BAE9FF',
} as const;

/** `body` runs from highlight to shadow. `accent` and `belly` run from light to dark. */
export const petPalettes = {
  dragon: {
    body: ['#9BF5DC', '#34CFA8', '#13907F'],
    accent: ['#FF9BCB', '#C9458F'],
    belly: ['#FFF8DA', '#F5C977'],
    muzzle: '#B5F8E5',
    detail: '#13806F',
  },
  kitten: {
    body: ['#FFDDA6', '#FFA94D', '#DB6F1E'],
    accent: ['#FFC2D6', '#F07CA3'],
    belly: ['#FFFDF5', '#FFE0B5'],
    muzzle: '#FFF6E6',
    detail: '#C75A12',
  },
  puppy: {
    body: ['#FFFBF2', '#F3DDBC', '#C9A070'],
    accent: ['#B9784A', '#744222'],
    belly: ['#FFFFFF', '#FBEEDB'],
    muzzle: '#FFFFFF',
    detail: '#3B82F6',
  },
  axolotl: {
    body: ['#FFE9F3', '#FFB0D2', '#E572A8'],
    accent: ['#D58BFF', '#8B45D9'],
    belly: ['#FFFFFF', '#FFDCEB'],
    muzzle: '#FFE3F0',
    detail: '#C9458F',
  },
} as const;
