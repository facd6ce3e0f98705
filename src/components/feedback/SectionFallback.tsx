import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryState } from '../../hooks/queryState';
import { Button } from '../common/Button';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

const SKELETON_HEIGHTS = [96];

interface SectionFallbackProps {
  query: QueryState<unknown>;
}

/** The loading, offline or error state of one section, on a screen that otherwise has content. */
export function SectionFallback({ query }: SectionFallbackProps): ReactElement {
  const { t } = useTranslation();

  if (query.isOffline) {
    return <Notice message={t('states.notSavedYet')} />;
  }
  if (query.error) {
    return (
      <>
        <Notice
          tone="warning"
          title={t('states.loadFailed')}
          message={query.error.message}
        />
        <Button
          label={t('actions.retry')}
          variant="secondary"
          isCompact
          onPress={query.refetch}
        />
      </>
    );
  }
  return <Skeleton blockHeights={SKELETON_HEIGHTS} />;
}
