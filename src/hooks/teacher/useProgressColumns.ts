import type { ViewStyle } from 'react-native';
import type { SortColumn } from '../../utils/teacher/sortStudents';
import { useContentLayout } from '../useContentLayout';

export type ValueColumn = Exclude<SortColumn, 'name'>;

export const ALL_COLUMNS: ValueColumn[] = [
  'level',
  'activityCount',
  'weekXp',
  'lastActiveOn',
];
const PHONE_COLUMNS: ValueColumn[] = ['activityCount', 'weekXp'];

interface ProgressColumns {
  columns: ValueColumn[];
  cellStyle: ViewStyle;
}

/** The columns of the progress table that fit this screen. */
export function useProgressColumns(): ProgressColumns {
  const { isTablet } = useContentLayout();
  return {
    columns: isTablet ? ALL_COLUMNS : PHONE_COLUMNS,
    cellStyle: { width: isTablet ? 92 : 74, justifyContent: 'flex-end' },
  };
}
