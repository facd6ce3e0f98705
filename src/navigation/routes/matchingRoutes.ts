import { CareerMatchingScreen } from '../../screens/matching/CareerMatchingScreen';
import { InterestQuizScreen } from '../../screens/matching/InterestQuizScreen';
import type { ScreenMap } from '../screenMap';

export type MatchingRoutes = {
  CareerMatching: undefined;
  InterestQuiz: undefined;
};

export const matchingScreens: ScreenMap<MatchingRoutes> = {
  CareerMatching: () => CareerMatchingScreen,
  InterestQuiz: () => InterestQuizScreen,
};
