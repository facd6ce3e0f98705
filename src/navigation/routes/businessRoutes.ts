import { BrandStudioScreen } from '../../screens/business/BrandStudioScreen';
import { BusinessScreen } from '../../screens/business/BusinessScreen';
import { InvestorOffersScreen } from '../../screens/business/InvestorOffersScreen';
import { MonthPlanScreen } from '../../screens/business/MonthPlanScreen';
import { MonthReportScreen } from '../../screens/business/MonthReportScreen';
import { NewBusinessScreen } from '../../screens/business/NewBusinessScreen';
import { PitchScreen } from '../../screens/business/PitchScreen';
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
  Business: () => BusinessScreen,
  NewBusiness: () => NewBusinessScreen,
  BrandStudio: () => BrandStudioScreen,
  Pitch: () => PitchScreen,
  InvestorOffers: () => InvestorOffersScreen,
  MonthPlan: () => MonthPlanScreen,
  MonthReport: () => MonthReportScreen,
};
