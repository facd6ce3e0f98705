import type { TextInputProps } from 'react-native';

const VERBATIM_INPUT: TextInputProps = {
  autoCapitalize: 'none',
  autoCorrect: false,
};

export const EMAIL_INPUT: TextInputProps = {
  ...VERBATIM_INPUT,
  inputMode: 'email',
  autoComplete: 'email',
};
export const PARENT_EMAIL_INPUT: TextInputProps = {
  ...EMAIL_INPUT,
  autoComplete: 'off',
};
export const USERNAME_INPUT: TextInputProps = {
  ...VERBATIM_INPUT,
  autoComplete: 'username',
};
export const SCHOOL_CODE_INPUT: TextInputProps = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  autoComplete: 'off',
};
export const CURRENT_PASSWORD_INPUT: TextInputProps = {
  ...VERBATIM_INPUT,
  secureTextEntry: true,
  autoComplete: 'current-password',
  enterKeyHint: 'go',
};
export const NEW_PASSWORD_INPUT: TextInputProps = {
  ...CURRENT_PASSWORD_INPUT,
  autoComplete: 'new-password',
};
