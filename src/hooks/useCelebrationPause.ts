import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { celebrationsPaused } from '../store/celebrationsSlice';
import { useAppDispatch } from '../store/hooks';

/** Holds celebrations back while this screen has focus and `isTaskInProgress`. */
export function useCelebrationPause(isTaskInProgress = true): void {
  const dispatch = useAppDispatch();
  const shouldPause = useIsFocused() && isTaskInProgress;

  useEffect(() => {
    if (!shouldPause) {
      return;
    }
    dispatch(celebrationsPaused(true));
    return () => {
      dispatch(celebrationsPaused(false));
    };
  }, [dispatch, shouldPause]);
}
