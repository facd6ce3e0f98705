import { colors } from './tokens';

interface GamePalette {
  /** White text has a contrast of at least 4.5 on both stops. */
  panel: readonly [string, string];
  backdrop: readonly string[];
  accent: string;
}

export const gamePalettes = {
  'higher-or-lower': {
    panel: ['#BE2F83', '#7A2690'],
    backdrop: ['#2B1250', '#211445', '#3F2480'],
    accent: colors.pink,
  },
  'salary-or-bluff': {
    panel: ['#B3264A', '#5C1238'],
    backdrop: ['#2A0A24', '#3D0F2E', '#1C0A2A'],
    accent: colors.primary,
  },
  'sixty-second-ceo': {
    panel: ['#3557C9', '#1E2A78'],
    backdrop: ['#0B1233', '#16225C', '#3A2F7D'],
    accent: colors.blue,
  },
  'survival-simulator': {
    panel: ['#0B7F72', '#14507F'],
    backdrop: ['#07262F', '#0C3340', '#14204A'],
    accent: '#5EEAD4',
  },
  'who-am-i': {
    panel: ['#5B5F86', '#2C2E4E'],
    backdrop: ['#12131F', '#23243A', '#3A3040'],
    accent: colors.warning,
  },
  'sector-sort': {
    panel: ['#1777BD', '#12488F'],
    backdrop: ['#0A2A5E', '#0E3F80', '#11508F'],
    accent: '#7DD8FF',
  },
  'route-builder': {
    panel: ['#0E7C9B', '#0D4F86'],
    backdrop: ['#082B2B', '#0D3B35', '#10304A'],
    accent: colors.green,
  },
  'tool-match': {
    panel: ['#A85A1C', '#6B3416'],
    backdrop: ['#2A160F', '#3D2114', '#2A1830'],
    accent: colors.orange,
  },
  'cv-doctor': {
    panel: ['#C23B4B', '#84234F'],
    backdrop: ['#1D2340', '#2A2F55', '#43284F'],
    accent: colors.error,
  },
  'inbox-rush': {
    panel: ['#6A4BDB', '#3B2A9E'],
    backdrop: ['#1B1550', '#2B2080', '#1B1550'],
    accent: colors.lilac,
  },
  'scam-spotter': {
    panel: ['#1B7F45', '#0D4436'],
    backdrop: ['#04140F', '#08261C', '#0A1A26'],
    accent: colors.green,
  },
  'jargon-buster': {
    panel: ['#2F6B57', '#1F4A40'],
    backdrop: ['#231A38', '#33224A', '#3F2838'],
    accent: '#FFE08A',
  },
  'robot-route': {
    panel: ['#46607F', '#22324F'],
    backdrop: ['#0A1220', '#12203A', '#0E2A3F'],
    accent: '#67E8F9',
  },
  'market-stall': {
    panel: ['#C24A22', '#96264F'],
    backdrop: ['#2A1448', '#4D1C4F', '#5E2540'],
    accent: colors.warning,
  },
} as const satisfies Record<string, GamePalette>;

export const sceneColors = {
  knownCard: ['#1474BB', '#0F4A8A'],
  room: ['#6650B0', '#41348A'],
  spotlight: '#FFF3B0',
  skyline: '#0A1030',
  litWindow: '#FFE08A',
  riverBank: '#3DBB6A',
  stone: '#D9DCE8',
  wood: '#F3CF94',
  woodEdge: '#B07B35',
  awning: '#F0506E',
  mistakeHighlight: '#FFE0DB',
  weather: {
    hot: ['#C2500F', '#A3285A'],
    mild: ['#1777BD', '#2B4FA8'],
    wet: ['#4A5F82', '#2C3558'],
    cold: ['#3A6EA5', '#4B3F9E'],
  },
} as const;
