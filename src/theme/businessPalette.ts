import type { PaletteId } from '../games/business/types';
import { colors } from './tokens';

export const brandPalettes: Record<
  PaletteId,
  { gradient: [string, string]; text: string }
> = {
  neon: { gradient: ['#B6FF3C', '#22E3FF'], text: colors.textOnAccent },
  candy: { gradient: ['#FFA6E1', '#B79CFF'], text: colors.textOnAccent },
  sunrise: { gradient: ['#FFE066', '#FF9A62'], text: colors.textOnAccent },
  sky: { gradient: ['#C9F0FF', '#62B8FF'], text: colors.textOnAccent },
  midnight: { gradient: ['#39456B', '#0A0D1F'], text: '#FFDF8A' },
  royal: { gradient: ['#7B2FBF', '#3B1170'], text: '#FFE9AE' },
  forest: { gradient: ['#1B7F4B', '#0C4A32'], text: colors.white },
  earth: { gradient: ['#EBD9B4', '#BD9463'], text: colors.textOnAccent },
};

export const shareholderColors = [colors.orange, colors.blue, colors.pink];

export const streetPalette = {
  pavement: '#5A5490',
  kerb: '#7C76BD',
  coats: [
    colors.pink,
    colors.blue,
    colors.primary,
    colors.green,
    colors.violet,
  ],
  skyline: '#1E1B4B',
  sky: {
    winter: ['#3A6EA5', '#4B3F9E'],
    spring: ['#1777BD', '#2A8C86'],
    summer: ['#1474BB', '#C2700F'],
    autumn: ['#7A3F8F', '#B9551A'],
  },
} as const;
