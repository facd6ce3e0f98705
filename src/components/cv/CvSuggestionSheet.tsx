import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CvSuggestion } from '../../api/generated/cvApi';
import { Button } from '../common/Button';
import { GlimPrompt } from '../common/GlimPrompt';
import { Notice } from '../feedback/Notice';
import { TextField } from '../forms/TextField';
import { Sheet } from '../layout/Sheet';

interface CvSuggestionSheetProps {
  suggestion: CvSuggestion;
  maxLength: number;
  onAccept: (text: string) => void;
  onDismiss: () => void;
}

export function CvSuggestionSheet({
  suggestion,
  maxLength,
  onAccept,
  onDismiss,
}: CvSuggestionSheetProps): ReactElement {
  const { t } = useTranslation(['cv', 'common']);
  const [text, setText] = useState(suggestion.text);

  return (
    <Sheet
      title={t('suggestion.title')}
      isOpen
      onClose={onDismiss}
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
    </Sheet>
  );
}
