import { lazy } from 'react';
import type { ScreenMap } from '../screenMap';

export type ArcadeRoutes = {
  Arcade: undefined;
  ArcadeGame: { gameId: string };
};

export const arcadeScreens: ScreenMap<ArcadeRoutes> = {
  Arcade: lazy(async () => ({
    default: (await import('../../screens/arcade/ArcadeScreen')).ArcadeScreen,
  })),
  ArcadeGame: lazy(async () => ({
    default: (await import('../../screens/arcade/ArcadeGameScreen'))
      .ArcadeGameScreen,
  })),
};
