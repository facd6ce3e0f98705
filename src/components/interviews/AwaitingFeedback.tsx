import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectIsOffline } from '../../store/connectionSlice';
import { useAppSelector } from '../../store/hooks';
import { StateMessage } from '../feedback/StateMessage';

/** Stands in for the feedback on an attempt that is still in the write queue. */
export function AwaitingFeedback(): ReactElement {
  const { t } = useTranslation('interviews');
  const state = useAppSelector(selectIsOffline) ? 'offline' : 'online';
  return (
    <StateMessage
      pose={state === 'offline' ? 'rest' : 'think'}
      title={t(`awaiting.${state}.title`)}
      message={t(`awaiting.${state}.message`)}
    />
  );
}
