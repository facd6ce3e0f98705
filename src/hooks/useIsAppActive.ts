import { useAppState } from './useAppState';

/** Returns false in the background, and under iOS's app switcher or a system alert. */
export function useIsAppActive(): boolean {
  const appState = useAppState();
  return appState !== 'background' && appState !== 'inactive';
}
