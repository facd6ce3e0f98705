export const glimPalette = {
  highlight: '#FFF3B0',
  body: '#FFC83D',
  shadow: '#F2822B',
  arm: '#FBAE34',
  cheek: '#FF6B6B',
  tongue: '#FF7A90',
  face: '#2A1B5E',
} as const;

export const islandPalette = {
  rockTop: '#7A5FB8',
  rockBottom: '#33277A',
  shadow: '#150F45',
  ground: {
    careers: ['#7DD8FF', '#1F93DB'],
    university: ['#CDBBFF', '#8461EE'],
    startup: ['#FFC48A', '#EE7A26'],
    skills: ['#9BF3B5', '#27B35F'],
    arcade: ['#FFB3DA', '#E2509F'],
  },
} as const;
