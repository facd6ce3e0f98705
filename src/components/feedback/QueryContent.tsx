import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryState } from '../../hooks/queryState';
import { Skeleton } from './Skeleton';
import { StateMessage } from './StateMessage';

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  /** Replaces the default list skeleton. */
  skeleton?: ReactNode;
  /** Says why this screen needs a connection. */
  offlineMessage?: string;
  children: (data: Data) => ReactNode;
}

/** Draws `children` when `query` has data, and otherwise its loading, offline or error state. */
export function QueryContent<Data>({
  query,
  skeleton,
  offlineMessage,
  children,
}: QueryContentProps<Data>): ReactElement {
  const { t } = useTranslation();
  const retryAction = { label: t('actions.retry'), onPress: query.refetch };

  if (query.data !== undefined) {
    return <>{children(query.data)}</>;
  }
  if (query.isOffline) {
    return (
      <StateMessage
        art="satellite_antenna"
        title={t('states.needsConnection')}
        message={offlineMessage ?? t('states.notSavedYet')}
        action={retryAction}
      />
    );
  }
  if (query.error) {
    return (
      <StateMessage
        title={t('states.loadFailed')}
        message={query.error.message}
        action={retryAction}
      />
    );
  }
  return <>{skeleton ?? <Skeleton />}</>;
}
