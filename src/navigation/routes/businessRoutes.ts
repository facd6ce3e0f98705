import { lazy } from 'react';
import type { ScreenMap } from '../screenMap';

export type BusinessRoutes = {
  Business: undefined;
  NewBusiness: undefined;
  BrandStudio: undefined;
  Pitch: undefined;
  InvestorOffers: undefined;
  MonthPlan: undefined;
  MonthReport: { month: number };
};

export const businessScreens: ScreenMap<BusinessRoutes> = {
  Business: lazy(async () => ({
    default: (await import('../../screens/business/BusinessScreen'))
      .BusinessScreen,
  })),
  NewBusiness: lazy(async () => ({
    default: (await import('../../screens/business/NewBusinessScreen'))
      .NewBusinessScreen,
  })),
  BrandStudio: lazy(async () => ({
    default: (await import('../../screens/business/BrandStudioScreen'))
      .BrandStudioScreen,
  })),
  Pitch: lazy(async () => ({
    default: (await import('../../screens/business/PitchScreen')).PitchScreen,
  })),
  InvestorOffers: lazy(async () => ({
    default: (await import('../../screens/business/InvestorOffersScreen'))
      .InvestorOffersScreen,
  })),
  MonthPlan: lazy(async () => ({
    default: (await import('../../screens/business/MonthPlanScreen'))
      .MonthPlanScreen,
  })),
  MonthReport: lazy(async () => ({
    default: (await import('../../screens/business/MonthReportScreen'))
      .MonthReportScreen,
  })),
};
