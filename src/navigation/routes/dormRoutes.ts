import { AvatarStudioScreen } from '../../screens/dorm/AvatarStudioScreen';
import { MoodBoardScreen } from '../../screens/dorm/MoodBoardScreen';
import { PetAdoptionScreen } from '../../screens/dorm/PetAdoptionScreen';
import { TrophyCabinetScreen } from '../../screens/dorm/TrophyCabinetScreen';
import type { ScreenMap } from '../screenMap';

export type DormRoutes = {
  AvatarStudio: undefined;
  TrophyCabinet: undefined;
  MoodBoard: undefined;
  PetAdoption: undefined;
};

export const dormScreens: ScreenMap<DormRoutes> = {
  AvatarStudio: () => AvatarStudioScreen,
  TrophyCabinet: () => TrophyCabinetScreen,
  MoodBoard: () => MoodBoardScreen,
  PetAdoption: () => PetAdoptionScreen,
};
