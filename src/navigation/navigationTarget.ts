import { CommonActions, type NavigationAction } from '@react-navigation/native';
import type { RootRoutes } from './types';

/** A screen that the server points to, with the id of the record to show on it. */
export interface NavigationTarget {
  screen: string;
  id: string | null;
}

const TAB_NAMES = ['World', 'Quests', 'Guide', 'House', 'Dorm'];

const ID_PARAMETER_NAMES: Record<string, string | undefined> = {
  ApprenticeshipDetail: 'reference',
  ArcadeGame: 'gameId',
  CareerProfile: 'careerId',
  CourseDetail: 'courseId',
  CourseSearch: 'query',
  District: 'districtId',
  House: 'board',
  Programme: 'programmeId',
  Quests: 'scope',
  TaskPlayer: 'activityId',
  Taster: 'tasterId',
} satisfies Partial<Record<keyof RootRoutes | 'House' | 'Quests', string>>;

/** Returns the action that opens `target`, for `navigation.dispatch`. */
export function createTargetAction({
  screen,
  id,
}: NavigationTarget): NavigationAction {
  const parameterName = ID_PARAMETER_NAMES[screen];
  const params =
    parameterName && id !== null ? { [parameterName]: id } : undefined;
  return TAB_NAMES.includes(screen)
    ? CommonActions.navigate('Tabs', { screen, params }, { pop: true })
    : CommonActions.navigate(screen, params);
}
