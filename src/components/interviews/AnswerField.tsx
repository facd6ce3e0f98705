import { type DraftStorage, useDraftValue } from '../../hooks/useDraftStorage';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countWords } from '../../utils/interviews/answerText';
import { TextField } from '../forms/TextField';

interface AnswerFieldProps {
  label: string;
  placeholder?: string;
  draft: DraftStorage<string>;
  maxLength: number;
}

export function AnswerField({
  label,
  placeholder,
  draft,
  maxLength,
}: AnswerFieldProps): ReactElement {
  const { t } = useTranslation('interviews');
  const text = useDraftValue(draft);
  const hint =
    text.length >= maxLength
      ? t('question.full')
      : t('question.wordCount', { count: countWords(text) });
  return (
    <TextField
      multiline
      label={label}
      placeholder={placeholder}
      hint={hint}
      value={text}
      maxLength={maxLength}
      onChangeText={draft.saveDraft}
    />
  );
}
