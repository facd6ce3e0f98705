import type { ScreenMap } from '../screenMap';

export type InterviewsRoutes = {
  InterviewRooms: undefined;
  AssessmentCentre: undefined;
};

export const interviewsScreens: ScreenMap<InterviewsRoutes> = {};
