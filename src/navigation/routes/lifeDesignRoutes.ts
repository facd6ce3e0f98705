import { LetterScreen } from '../../screens/lifeDesign/LetterScreen';
import { LifeDesignQuestionsScreen } from '../../screens/lifeDesign/LifeDesignQuestionsScreen';
import { LifeDesignScreen } from '../../screens/lifeDesign/LifeDesignScreen';
import type { ScreenMap } from '../screenMap';

export type LifeDesignRoutes = {
  LifeDesign: undefined;
  LifeDesignQuestions: undefined;
  /** With `isNew`, the letter arrives in its envelope. */
  Letter: { letterId: string; isNew?: boolean };
};

export const lifeDesignScreens: ScreenMap<LifeDesignRoutes> = {
  LifeDesign: () => LifeDesignScreen,
  LifeDesignQuestions: () => LifeDesignQuestionsScreen,
  Letter: () => LetterScreen,
};
