import { ArcadeGameScreen } from '../../screens/arcade/ArcadeGameScreen';
import { ArcadeScreen } from '../../screens/arcade/ArcadeScreen';
import type { ScreenMap } from '../screenMap';

export type ArcadeRoutes = {
  Arcade: undefined;
  ArcadeGame: { gameId: string };
};

export const arcadeScreens: ScreenMap<ArcadeRoutes> = {
  Arcade: () => ArcadeScreen,
  ArcadeGame: () => ArcadeGameScreen,
};
