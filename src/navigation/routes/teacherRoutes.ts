import { lazy } from 'react';
import type { SignInCards } from '../../api/generated/classesApi';
import type {
  ActivityOption,
  LessonOption,
} from '../../api/generated/classQuestsApi';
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
  TeacherDashboard: lazy(async () => ({
    default: (await import('../../screens/teacher/TeacherDashboardScreen'))
      .TeacherDashboardScreen,
  })),
  SchoolClass: lazy(async () => ({
    default: (await import('../../screens/teacher/SchoolClassScreen'))
      .SchoolClassScreen,
  })),
  ClassCode: lazy(async () => ({
    default: (await import('../../screens/teacher/ClassCodeScreen'))
      .ClassCodeScreen,
  })),
  RosterImport: lazy(async () => ({
    default: (await import('../../screens/teacher/RosterImportScreen'))
      .RosterImportScreen,
  })),
  SignInCards: lazy(async () => ({
    default: (await import('../../screens/teacher/SignInCardsScreen'))
      .SignInCardsScreen,
  })),
  StudentRecord: lazy(async () => ({
    default: (await import('../../screens/teacher/StudentRecordScreen'))
      .StudentRecordScreen,
  })),
  QuestPicker: lazy(async () => ({
    default: (await import('../../screens/teacher/QuestPickerScreen'))
      .QuestPickerScreen,
  })),
  QuestForm: lazy(async () => ({
    default: (await import('../../screens/teacher/QuestFormScreen'))
      .QuestFormScreen,
  })),
  ClassQuest: lazy(async () => ({
    default: (await import('../../screens/teacher/ClassQuestScreen'))
      .ClassQuestScreen,
  })),
};
