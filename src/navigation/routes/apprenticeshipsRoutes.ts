import { ApprenticeshipApplicationScreen } from '../../screens/apprenticeships/ApprenticeshipApplicationScreen';
import { ApprenticeshipBrowserScreen } from '../../screens/apprenticeships/ApprenticeshipBrowserScreen';
import { ApprenticeshipDetailScreen } from '../../screens/apprenticeships/ApprenticeshipDetailScreen';
import { ApprenticeshipGuideScreen } from '../../screens/apprenticeships/ApprenticeshipGuideScreen';
import { ApprenticeshipTrackerScreen } from '../../screens/apprenticeships/ApprenticeshipTrackerScreen';
import type { ScreenMap } from '../screenMap';

export type ApprenticeshipsRoutes = {
  ApprenticeshipBrowser: undefined;
  ApprenticeshipDetail: { reference: string };
  ApprenticeshipGuide: undefined;
  ApprenticeshipTracker: undefined;
  /** Edits `applicationId`, or adds an application, which `standard` fills in. */
  ApprenticeshipApplication: {
    applicationId?: string;
    standard?: { reference: string; title: string };
  };
};

export const apprenticeshipsScreens: ScreenMap<ApprenticeshipsRoutes> = {
  ApprenticeshipBrowser: () => ApprenticeshipBrowserScreen,
  ApprenticeshipDetail: () => ApprenticeshipDetailScreen,
  ApprenticeshipGuide: () => ApprenticeshipGuideScreen,
  ApprenticeshipTracker: () => ApprenticeshipTrackerScreen,
  ApprenticeshipApplication: () => ApprenticeshipApplicationScreen,
};
