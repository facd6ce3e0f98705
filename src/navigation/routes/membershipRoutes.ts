import { JoinSchoolScreen } from '../../screens/membership/JoinSchoolScreen';
import type { ScreenMap } from '../screenMap';

export type MembershipRoutes = {
  JoinSchool: undefined;
};

export const membershipScreens: ScreenMap<MembershipRoutes> = {
  JoinSchool: () => JoinSchoolScreen,
};
