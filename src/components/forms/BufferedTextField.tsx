import type { ReactElement } from 'react';
import { useBufferedText } from '../../hooks/useBufferedText';
import { TextField, type TextFieldProps } from './TextField';

interface BufferedTextFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur'
> {
  savedText: string;
  onCommit: (text: string) => void;
}

/** A `TextField` bound to `useBufferedText`. */
export function BufferedTextField({
  savedText,
  onCommit,
  ...fieldProps
}: BufferedTextFieldProps): ReactElement {
  const bufferedText = useBufferedText(savedText, onCommit);
  return <TextField {...fieldProps} {...bufferedText} />;
}
