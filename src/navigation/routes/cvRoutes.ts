import type { CvSectionKind } from '../../api/generated/cvApi';
import { CvSectionScreen } from '../../screens/cv/CvSectionScreen';
import { CvWorkshopScreen } from '../../screens/cv/CvWorkshopScreen';
import type { ScreenMap } from '../screenMap';

export type CvRoutes = {
  CvWorkshop: undefined;
  CvSection: { kind: CvSectionKind };
};

export const cvScreens: ScreenMap<CvRoutes> = {
  CvWorkshop: () => CvWorkshopScreen,
  CvSection: () => CvSectionScreen,
};
