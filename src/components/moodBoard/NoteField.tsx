import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraft } from '../../hooks/useDraft';
import { TextField } from '../forms/TextField';

interface NoteFieldProps {
  draftKey: string;
  /** Empty for a new note. */
  savedText: string;
  maxLength: number;
}

export function NoteField({
  draftKey,
  savedText,
  maxLength,
}: NoteFieldProps): ReactElement {
  const { t } = useTranslation('dorm');
  const [text, setText] = useDraft(draftKey, savedText);
  return (
    <TextField
      multiline
      autoFocus={savedText === ''}
      label={t('moodBoard.noteLabel')}
      hint={t('moodBoard.noteHint', { length: text.length, maxLength })}
      placeholder={t('moodBoard.notePlaceholder')}
      maxLength={maxLength}
      value={text}
      onChangeText={setText}
    />
  );
}
