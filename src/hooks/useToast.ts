import { useCallback } from 'react';
import { useAppDispatch } from '../store/hooks';
import { toastShown } from '../store/toastsSlice';

export function useToast(): (
  tone: 'success' | 'error',
  message: string,
) => void {
  const dispatch = useAppDispatch();
  return useCallback(
    (tone, message) => {
      dispatch(toastShown({ tone, message }));
    },
    [dispatch],
  );
}
