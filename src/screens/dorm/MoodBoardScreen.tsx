import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type PinBoard,
  pinsApi,
  type PinSummary,
} from '../../api/generated/pinsApi';
import { Button } from '../../components/common/Button';
import { Tag } from '../../components/common/Tag';
import { Notice } from '../../components/feedback/Notice';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { CorkBoard } from '../../components/moodBoard/CorkBoard';
import { EmptyBoard } from '../../components/moodBoard/EmptyBoard';
import { NoteSheet } from '../../components/moodBoard/NoteSheet';
import { PinColumns } from '../../components/moodBoard/PinColumns';
import { PinSheet } from '../../components/moodBoard/PinSheet';
import { useCachedQuery } from '../../hooks/useCachedQuery';

export function MoodBoardScreen(): ReactElement {
  const { t } = useTranslation(['dorm', 'common']);
  const query = useCachedQuery(pinsApi.endpoints.listPins, undefined);
  const [selectedPin, setSelectedPin] = useState<PinSummary>();
  const [isAddingNote, setIsAddingNote] = useState(false);

  function closeSheet(): void {
    setSelectedPin(undefined);
    setIsAddingNote(false);
  }

  function renderFooter({ totalCount, maxCount }: PinBoard): ReactElement {
    return totalCount >= maxCount ? (
      <Notice message={t('common:pins.full')} />
    ) : (
      <Button
        icon={Plus}
        label={t('moodBoard.addNote')}
        onPress={() => setIsAddingNote(true)}
      />
    );
  }

  return (
    <Screen
      title={t('links.MoodBoard')}
      headerRight={
        query.data && <Tag label={t('moodBoard.pinCount', query.data)} />
      }
      footer={query.data && renderFooter(query.data)}
    >
      <QueryContent
        query={query}
        skeleton={<Skeleton blockHeights={[160, 160, 160]} />}
      >
        {({ items, maxNoteLength }) => (
          <>
            <CorkBoard>
              {items.length > 0 ? (
                <PinColumns pins={items} onSelect={setSelectedPin} />
              ) : (
                <EmptyBoard />
              )}
            </CorkBoard>
            {(isAddingNote || selectedPin?.kind === 'note') && (
              <NoteSheet
                note={selectedPin}
                maxLength={maxNoteLength}
                onClose={closeSheet}
              />
            )}
            {selectedPin && selectedPin.kind !== 'note' && (
              <PinSheet pin={selectedPin} onClose={closeSheet} />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
