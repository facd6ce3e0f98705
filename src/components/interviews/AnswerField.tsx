import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countWords } from '../../utils/interviews/answerText';
import { TextField } from '../forms/TextField';

interface AnswerFieldProps {
  label: string;
  placeholder?: string;
  text: string;
  maxLength: number;
  onChangeText: (text: string) => void;
}

export function AnswerField({
  label,
  placeholder,
  text,
  maxLength,
  onChangeText,
}: AnswerFieldProps): ReactElement {
  const { t } = useTranslation('interviews');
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
      onChangeText={onChangeText}
    />
  );
}
