import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PinSummary } from '../../api/generated/pinsApi';
import { useDraftStorage } from '../../hooks/useDraftStorage';
import { useFeedback } from '../../hooks/useFeedback';
import { useWrite } from '../../hooks/useWrite';
import { useServices } from '../../services/ServicesContext';
import { useAppSelector } from '../../store/hooks';
import {
  deletePinWrite,
  PIN_NOTE_DRAFT_KEY,
  savePinWrite,
} from '../../store/writes/pinsWrites';
import { colors } from '../../theme/tokens';
import { Button } from '../common/Button';
import { ThemedText } from '../common/ThemedText';
import { Sheet } from '../layout/Sheet';
import { NoteField } from './NoteField';

interface NoteSheetProps {
  /** The note to edit. Without it, the sheet adds one. */
  note?: PinSummary;
  maxLength: number;
  onClose: () => void;
}

/** Closing the sheet keeps the typed text as a draft. */
export function NoteSheet({
  note,
  maxLength,
  onClose,
}: NoteSheetProps): ReactElement {
  const { t } = useTranslation(['dorm', 'common']);
  const { ids } = useServices();
  const playFeedback = useFeedback();
  const savePin = useWrite(savePinWrite);
  const deletePin = useWrite(deletePinWrite);
  const draftKey = note
    ? `${PIN_NOTE_DRAFT_KEY}:${note.id}`
    : PIN_NOTE_DRAFT_KEY;
  const savedText = note?.title ?? '';
  const { readDraft, clearDraft } = useDraftStorage<string>(draftKey);
  const isEmpty = useAppSelector(
    ({ drafts }) => String(drafts[draftKey] ?? savedText).trim() === '',
  );
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  function saveNote(): void {
    const title = (readDraft() ?? savedText).trim();
    const id = note?.id ?? ids.createUuid();
    const createdAt = note?.createdAt ?? new Date().toISOString();
    savePin({
      pinId: id,
      body: { kind: 'note', text: title },
      preview: {
        id,
        kind: 'note',
        refId: null,
        title,
        subtitle: '',
        art: 'memo',
        createdAt,
      },
    });
    playFeedback('tap');
    clearDraft();
    onClose();
  }

  function removeNote(pinId: string): void {
    deletePin({ pinId });
    clearDraft();
    onClose();
  }

  // The same sheet asks, because iOS cannot dismiss a dialog and the sheet under it at once.
  if (note && isConfirmingRemoval) {
    return (
      <Sheet isOpen title={t('moodBoard.removeNoteTitle')} onClose={onClose}>
        <ThemedText color={colors.textMuted}>
          {t('moodBoard.removeNoteMessage')}
        </ThemedText>
        <Button
          variant="danger"
          label={t('common:actions.remove')}
          onPress={() => removeNote(note.id)}
        />
        <Button
          variant="secondary"
          label={t('common:actions.cancel')}
          onPress={() => setIsConfirmingRemoval(false)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      isOpen
      title={t(note ? 'moodBoard.editNote' : 'moodBoard.newNote')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t(note ? 'common:actions.save' : 'moodBoard.pinNote')}
            isDisabled={isEmpty}
            onPress={saveNote}
          />
          {note && (
            <Button
              variant="link"
              label={t('moodBoard.remove')}
              onPress={() => setIsConfirmingRemoval(true)}
            />
          )}
        </>
      }
    >
      <NoteField
        draftKey={draftKey}
        savedText={savedText}
        maxLength={maxLength}
      />
    </Sheet>
  );
}
