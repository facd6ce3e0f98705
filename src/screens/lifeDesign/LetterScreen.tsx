import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { lifeDesignApi } from '../../api/generated/lifeDesignApi';
import { Button } from '../../components/common/Button';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { StateMessage } from '../../components/feedback/StateMessage';
import { Screen } from '../../components/layout/Screen';
import { EnvelopeScene } from '../../components/lifeDesign/EnvelopeScene';
import { OpenedLetter } from '../../components/lifeDesign/OpenedLetter';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useCelebrationPause } from '../../hooks/useCelebrationPause';
import { useFeedback } from '../../hooks/useFeedback';
import { useQueuedWrites, useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/types';
import {
  createLetterWrite,
  deleteLetterWrite,
} from '../../store/writes/lifeDesignWrites';

export function LetterScreen({
  navigation,
  route,
}: ScreenProps<'Letter'>): ReactElement {
  const { letterId, isNew = false } = route.params;
  const { t } = useTranslation('lifeDesign');
  const query = useCachedQuery(lifeDesignApi.endpoints.listLetters, undefined);
  const deleteLetter = useWrite(deleteLetterWrite);
  const playFeedback = useFeedback();
  const [isSealed, setIsSealed] = useState(isNew);
  const isQueued = useQueuedWrites(createLetterWrite).some(
    write => write.letterId === letterId,
  );
  const letter = query.data?.items.find(({ id }) => id === letterId);
  useCelebrationPause();

  function openEnvelope(): void {
    playFeedback('reward');
    setIsSealed(false);
  }

  if (letter && !isSealed) {
    return (
      <OpenedLetter
        letter={letter}
        onDelete={() => {
          deleteLetter({ letterId });
          navigation.popTo('LifeDesign');
        }}
      />
    );
  }
  if (letter) {
    return (
      <Screen
        backdrop="sky"
        footer={<Button label={t('letter.open')} onPress={openEnvelope} />}
      >
        <EnvelopeScene
          title={t('letter.sealedTitle')}
          message={t('letter.sealedMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen backdrop="sky">
      {isQueued ? (
        <EnvelopeScene
          title={t('letter.pendingTitle')}
          message={t(
            query.isOffline ? 'letter.offlineMessage' : 'letter.pendingMessage',
          )}
        />
      ) : (
        <QueryContent
          query={query}
          skeleton={<Skeleton blockHeights={[480]} />}
        >
          {() => (
            <StateMessage
              art="open_mailbox_with_lowered_flag"
              title={t('letter.missingTitle')}
              message={t('letter.missingMessage')}
              action={{
                label: t('letter.allLetters'),
                onPress: () => navigation.popTo('LifeDesign'),
              }}
            />
          )}
        </QueryContent>
      )}
    </Screen>
  );
}
