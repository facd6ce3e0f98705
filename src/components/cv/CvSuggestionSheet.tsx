import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CvSuggestion } from '../../api/generated/cvApi';
import { Button } from '../common/Button';
import { GlimPrompt } from '../common/GlimPrompt';
import { ConfirmDialog } from '../feedback/ConfirmDialog';
import { Notice } from '../feedback/Notice';
import { TextField } from '../forms/TextField';
import { Sheet } from '../layout/Sheet';

interface CvSuggestionSheetProps {
  suggestion: CvSuggestion;
  maxLength: number;
  onAccept: (text: string) => void;
  onDismiss: () => void;
}

/** Asks before a close discards wording that the student has edited. */
export function CvSuggestionSheet({
  suggestion,
  maxLength,
  onAccept,
  onDismiss,
}: CvSuggestionSheetProps): ReactElement {
  const { t } = useTranslation(['cv', 'common']);
  const [text, setText] = useState(suggestion.text);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Sheet
      title={t('suggestion.title')}
      isOpen
      onClose={
        text === suggestion.text ? onDismiss : () => setIsConfirming(true)
      }
      footer={
        text === null ? (
          <Button label={t('common:actions.done')} onPress={onDismiss} />
        ) : (
          <>
            <Button
              label={t('suggestion.accept')}
              onPress={() => onAccept(text)}
            />
            <Button
              label={t('suggestion.dismiss')}
              variant="link"
              onPress={onDismiss}
            />
          </>
        )
      }
    >
      <GlimPrompt
        pose="point"
        text={t(
          text === null ? 'suggestion.tipsOnly' : 'suggestion.introduction',
        )}
      />
      {text !== null && (
        <TextField
          label={t('suggestion.label')}
          multiline
          maxLength={maxLength}
          value={text}
          onChangeText={setText}
        />
      )}
      {suggestion.tips.map(tip => (
        <Notice key={tip} message={tip} />
      ))}
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t('suggestion.discardTitle')}
        message={t('suggestion.discardMessage')}
        confirmLabel={t('suggestion.discard')}
        cancelLabel={t('suggestion.keepEditing')}
        onConfirm={onDismiss}
        onCancel={() => setIsConfirming(false)}
      />
    </Sheet>
  );
}
