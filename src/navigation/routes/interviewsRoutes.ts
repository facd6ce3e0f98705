import type { InterviewFormatId } from '../../api/generated/interviewsApi';
import { AssessmentCentreScreen } from '../../screens/assessment/AssessmentCentreScreen';
import { AssessmentReportScreen } from '../../screens/assessment/AssessmentReportScreen';
import { AssessmentRunScreen } from '../../screens/assessment/AssessmentRunScreen';
import { InterviewFeedbackScreen } from '../../screens/interviews/InterviewFeedbackScreen';
import { InterviewHistoryScreen } from '../../screens/interviews/InterviewHistoryScreen';
import { InterviewLobbyScreen } from '../../screens/interviews/InterviewLobbyScreen';
import { InterviewQuestionScreen } from '../../screens/interviews/InterviewQuestionScreen';
import { InterviewRoomsScreen } from '../../screens/interviews/InterviewRoomsScreen';
import type { ScreenMap } from '../screenMap';

export type InterviewsRoutes = {
  InterviewRooms: undefined;
  InterviewLobby: { formatId: InterviewFormatId };
  InterviewQuestion: { formatId: InterviewFormatId; promptId: string };
  InterviewFeedback: { attemptId: string };
  InterviewHistory: undefined;
  AssessmentCentre: undefined;
  AssessmentRun: { scenarioIds: string[] };
  AssessmentReport: { attemptId: string };
};

export const interviewsScreens: ScreenMap<InterviewsRoutes> = {
  InterviewRooms: () => InterviewRoomsScreen,
  InterviewLobby: () => InterviewLobbyScreen,
  InterviewQuestion: () => InterviewQuestionScreen,
  InterviewFeedback: () => InterviewFeedbackScreen,
  InterviewHistory: () => InterviewHistoryScreen,
  AssessmentCentre: () => AssessmentCentreScreen,
  AssessmentRun: () => AssessmentRunScreen,
  AssessmentReport: () => AssessmentReportScreen,
};
