import type { SignInCards } from '../../api/generated/classesApi';
import type {
  ActivityOption,
  LessonOption,
} from '../../api/generated/classQuestsApi';
import { ClassCodeScreen } from '../../screens/teacher/ClassCodeScreen';
import { ClassQuestScreen } from '../../screens/teacher/ClassQuestScreen';
import { QuestFormScreen } from '../../screens/teacher/QuestFormScreen';
import { QuestPickerScreen } from '../../screens/teacher/QuestPickerScreen';
import { RosterImportScreen } from '../../screens/teacher/RosterImportScreen';
import { SchoolClassScreen } from '../../screens/teacher/SchoolClassScreen';
import { SignInCardsScreen } from '../../screens/teacher/SignInCardsScreen';
import { StudentRecordScreen } from '../../screens/teacher/StudentRecordScreen';
import { TeacherDashboardScreen } from '../../screens/teacher/TeacherDashboardScreen';
import type { ScreenMap } from '../screenMap';

export type QuestChoice =
  { lesson: LessonOption } | { activity: ActivityOption };

export type TeacherRoutes = {
  TeacherDashboard: undefined;
  SchoolClass: {
    classId: string;
    tab?: 'students' | 'quests' | 'insights' | 'manage';
  };
  ClassCode: { classId: string };
  RosterImport: { classId: string };
  SignInCards: { signInCards: SignInCards };
  StudentRecord: { studentId: string };
  QuestPicker: { classId: string };
  QuestForm: { classId: string; choice: QuestChoice };
  ClassQuest: { classId: string; questId: string };
};

export const teacherScreens: ScreenMap<TeacherRoutes> = {
  TeacherDashboard: () => TeacherDashboardScreen,
  SchoolClass: () => SchoolClassScreen,
  ClassCode: () => ClassCodeScreen,
  RosterImport: () => RosterImportScreen,
  SignInCards: () => SignInCardsScreen,
  StudentRecord: () => StudentRecordScreen,
  QuestPicker: () => QuestPickerScreen,
  QuestForm: () => QuestFormScreen,
  ClassQuest: () => ClassQuestScreen,
};
