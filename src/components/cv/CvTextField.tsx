import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../../api/apiError';
import {
  type CvSectionKind,
  useSuggestCvWordingMutation,
} from '../../api/generated/cvApi';
import { useBufferedText } from '../../hooks/useBufferedText';
import { useAppSelector } from '../../store/hooks';
import { Button } from '../common/Button';
import { Notice } from '../feedback/Notice';
import { TextField } from '../forms/TextField';
import { CvSuggestionSheet } from './CvSuggestionSheet';

interface CvTextFieldProps {
  kind: CvSectionKind;
  savedText: string;
  maxLength: number;
  onCommit: (text: string) => void;
}

/** A section's text, with Glim's suggestion for it. */
export function CvTextField({
  kind,
  savedText,
  maxLength,
  onCommit,
}: CvTextFieldProps): ReactElement {
  const { t } = useTranslation(['cv', 'guide']);
  const bufferedText = useBufferedText(savedText, onCommit);
  const text = bufferedText.value;
  const isNetworkAvailable = useAppSelector(
    state => state.connection.isNetworkAvailable,
  );
  const [
    suggestWording,
    { data: suggestion, error, isLoading, reset: closeSuggestion },
  ] = useSuggestCvWordingMutation();
  const requestKey =
    text.trim() === '' ? 'suggestion.requestStart' : 'suggestion.request';
  const apiError = error && toApiError(error);

  return (
    <>
      <TextField
        label={t(`sections.${kind}.label`)}
        placeholder={t(`sections.${kind}.example`)}
        multiline
        maxLength={maxLength}
        {...bufferedText}
      />
      {apiError && (
        <Notice
          tone="warning"
          message={
            apiError.status === 429 ? apiError.message : t('guide:resting')
          }
        />
      )}
      <Button
        label={t(isNetworkAvailable ? requestKey : 'suggestion.offline')}
        variant="secondary"
        icon={Sparkles}
        isCompact
        isDisabled={!isNetworkAvailable}
        isLoading={isLoading}
        onPress={() => suggestWording({ body: { kind, text } })}
      />
      {suggestion && (
        <CvSuggestionSheet
          suggestion={suggestion}
          maxLength={maxLength}
          onAccept={acceptedText => {
            bufferedText.onChangeText(acceptedText);
            closeSuggestion();
          }}
          onDismiss={closeSuggestion}
        />
      )}
    </>
  );
}
