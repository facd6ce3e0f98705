import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountRoutes } from './routes/accountRoutes';
import type { ApprenticeshipsRoutes } from './routes/apprenticeshipsRoutes';
import type { ArcadeRoutes } from './routes/arcadeRoutes';
import type { BusinessRoutes } from './routes/businessRoutes';
import type { CareersRoutes } from './routes/careersRoutes';
import type { ChatRoutes } from './routes/chatRoutes';
import type { CoursesRoutes } from './routes/coursesRoutes';
import type { CvRoutes } from './routes/cvRoutes';
import type { DormRoutes } from './routes/dormRoutes';
import type { GuideRoutes } from './routes/guideRoutes';
import type { InterviewsRoutes } from './routes/interviewsRoutes';
import type { LifeDesignRoutes } from './routes/lifeDesignRoutes';
import type { MatchingRoutes } from './routes/matchingRoutes';
import type { MembershipRoutes } from './routes/membershipRoutes';
import type { ModerationRoutes } from './routes/moderationRoutes';
import type { OnboardingRoutes } from './routes/onboardingRoutes';
import type { SettingsRoutes } from './routes/settingsRoutes';
import type { SkillsRoutes } from './routes/skillsRoutes';
import type { StatementRoutes } from './routes/statementRoutes';
import type { TasksRoutes } from './routes/tasksRoutes';
import type { TeacherRoutes } from './routes/teacherRoutes';
import type { WorldRoutes } from './routes/worldRoutes';

export type RootRoutes = AccountRoutes &
  ApprenticeshipsRoutes &
  ArcadeRoutes &
  BusinessRoutes &
  CareersRoutes &
  ChatRoutes &
  CoursesRoutes &
  CvRoutes &
  DormRoutes &
  GuideRoutes &
  InterviewsRoutes &
  LifeDesignRoutes &
  MatchingRoutes &
  MembershipRoutes &
  ModerationRoutes &
  OnboardingRoutes &
  SettingsRoutes &
  SkillsRoutes &
  StatementRoutes &
  TasksRoutes &
  TeacherRoutes &
  WorldRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
