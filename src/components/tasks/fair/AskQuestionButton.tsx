import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BoothQuestionList } from '../../../api/generated/employersApi';
import { useDraft } from '../../../hooks/useDraft';
import { useWrite } from '../../../hooks/useWrite';
import { useServices } from '../../../services/ServicesContext';
import {
  askQuestionWrite,
  getQuestionDraftKey,
} from '../../../store/writes/tasksWrites';
import { Button } from '../../common/Button';
import { Notice } from '../../feedback/Notice';
import { TextField } from '../../forms/TextField';
import { Sheet } from '../../layout/Sheet';

interface AskQuestionButtonProps {
  employerId: string;
  questions: BoothQuestionList;
  onAsked: () => void;
}

export function AskQuestionButton({
  employerId,
  questions: { remainingCount, maxLength },
  onAsked,
}: AskQuestionButtonProps): ReactElement {
  const { t } = useTranslation('tasks');
  const { ids } = useServices();
  const askQuestion = useWrite(askQuestionWrite);
  const [isOpen, setIsOpen] = useState(false);
  const [text, setText, clearText] = useDraft(
    getQuestionDraftKey(employerId),
    '',
  );
  const isAtLimit = remainingCount <= 0;

  function sendQuestion(): void {
    askQuestion({
      employerId,
      body: { id: ids.createUuid(), text: text.trim() },
    });
    clearText();
    setIsOpen(false);
    onAsked();
  }

  return (
    <>
      <Button label={t('questions.ask')} onPress={() => setIsOpen(true)} />
      <Sheet
        title={t('questions.ask')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={
          <Button
            label={t('questions.send')}
            isDisabled={isAtLimit || text.trim() === ''}
            onPress={sendQuestion}
          />
        }
      >
        <TextField
          label={t('questions.label')}
          hint={t('questions.hint')}
          multiline
          maxLength={maxLength}
          value={text}
          onChangeText={setText}
        />
        {isAtLimit ? (
          <Notice tone="warning" message={t('questions.limit')} />
        ) : (
          <Notice message={t('questions.privacy')} />
        )}
      </Sheet>
    </>
  );
}
