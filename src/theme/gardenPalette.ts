export const plantPalette = {
  stem: '#2FA85A',
  leafLight: '#9BF3B5',
  leafDark: '#2FB866',
  centre: '#FFF3B0',
  shadow: '#150F45',
} as const;

export const scenePalettes = {
  garden: {
    sky: ['#241C66', '#5B45B0'],
    hill: '#1F7A55',
    ground: ['#2E9E5F', '#14603F'],
    fence: '#F3E3C8',
    path: '#E7CFA3',
    soil: '#6B4226',
  },
  island: {
    sky: ['#6A3AA0', '#FF9E6B'],
    sun: '#FFE08A',
    sea: ['#2AA7DF', '#14548F'],
    surf: '#BDEBFF',
    ground: ['#F6D99A', '#D9A95E'],
    soil: '#9A6A32',
  },
  sanctuary: {
    sky: ['#120F38', '#25407F'],
    glass: '#8FE3E8',
    frame: '#D9F5F0',
    ground: ['#5C5AA0', '#322E6E'],
    step: '#8683C8',
    soil: '#C9694A',
  },
} as const;

/** Each skill's stamp ink, dark enough for text on paper. */
export const inkPalette = {
  leadership: '#5B34C4',
  resilience: '#A3440A',
  empathy: '#B01E66',
  communication: '#0B5F96',
  creativity: '#805A00',
  teamwork: '#13683A',
  problem_solving: '#4540A8',
} as const;
