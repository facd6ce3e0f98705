import { StatementExampleScreen } from '../../screens/statement/StatementExampleScreen';
import { StatementStudioScreen } from '../../screens/statement/StatementStudioScreen';
import type { ScreenMap } from '../screenMap';

export type StatementRoutes = {
  StatementStudio: undefined;
  StatementExample: { exampleId: string };
};

export const statementScreens: ScreenMap<StatementRoutes> = {
  StatementStudio: () => StatementStudioScreen,
  StatementExample: () => StatementExampleScreen,
};
