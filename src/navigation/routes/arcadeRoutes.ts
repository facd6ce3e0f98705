import type { ScreenMap } from '../screenMap';

export type ArcadeRoutes = {
  Arcade: undefined;
  ArcadeGame: { gameId: string };
};

export const arcadeScreens: ScreenMap<ArcadeRoutes> = {};
