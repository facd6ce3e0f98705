import type { ScreenMap } from '../screenMap';

export type StatementRoutes = {
  StatementStudio: undefined;
};

export const statementScreens: ScreenMap<StatementRoutes> = {};
