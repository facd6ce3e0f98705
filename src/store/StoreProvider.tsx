import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { ErrorBoundary } from '../components/feedback/ErrorBoundary';
import { useServices } from '../services/ServicesContext';
import { createStore } from './createStore';
import { readCacheCleared } from './readCacheSlice';
import { restoreSession } from './sessionThunks';

/** Owns the store. It sits above the error boundary, so that a crash keeps the write queue. */
export function StoreProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const services = useServices();
  const [store] = useState(() => createStore(services));

  useEffect(() => {
    const stopBackgroundWork = store.startBackgroundWork();
    store.dispatch(restoreSession());
    return stopBackgroundWork;
  }, [store]);

  return (
    <Provider store={store}>
      <ErrorBoundary onReset={() => store.dispatch(readCacheCleared())}>
        {children}
      </ErrorBoundary>
    </Provider>
  );
}
