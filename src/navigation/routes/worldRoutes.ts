import type { NavigatorScreenParams } from '@react-navigation/native';
import type { DistrictId } from '../../config/districts';
import { DistrictScreen } from '../../screens/world/DistrictScreen';
import type { ScreenMap } from '../screenMap';
import { StudentTabs, type TabRoutes } from '../StudentTabs';

export type WorldRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  District: { districtId: DistrictId };
};

export const worldScreens: ScreenMap<WorldRoutes> = {
  Tabs: () => StudentTabs,
  District: () => DistrictScreen,
};
