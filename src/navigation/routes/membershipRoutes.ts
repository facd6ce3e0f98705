import type { ScreenMap } from '../screenMap';

export type MembershipRoutes = {
  JoinSchool: undefined;
};

export const membershipScreens: ScreenMap<MembershipRoutes> = {};
