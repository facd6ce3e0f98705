import type { InterviewFormatId } from '../api/generated/interviewsApi';
import { colors } from './tokens';

interface RoomColors {
  accent: string;
  wall: [top: string, bottom: string];
  backdrop: string[];
}

export const roomPalettes: Record<InterviewFormatId, RoomColors> = {
  competency: {
    accent: colors.blue,
    wall: ['#1478BE', '#0F4F93'],
    backdrop: ['#123F7A', colors.background, colors.background],
  },
  strengths: {
    accent: colors.pink,
    wall: ['#C22F7C', '#7A2A92'],
    backdrop: ['#6B1F5E', '#2A1549', colors.background],
  },
  video: {
    accent: colors.error,
    wall: ['#47436E', '#23204A'],
    backdrop: ['#07061A', '#0D0B28', colors.tabBar],
  },
  group: {
    accent: colors.green,
    wall: ['#178655', '#0E5A4C'],
    backdrop: ['#0F4A3B', colors.background, colors.background],
  },
  technical: {
    accent: colors.orange,
    wall: ['#B9551A', '#7C3320'],
    backdrop: ['#5C2C1F', colors.background, colors.background],
  },
};

export const furniturePalette = {
  deskTop: '#E0A468',
  deskEdge: '#A86A3A',
  boardFrame: '#B9B4E6',
} as const;
