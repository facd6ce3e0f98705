import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StatementQuestion } from '../../api/generated/statementApi';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/ServicesContext';
import { IconButton } from '../common/IconButton';
import { useStatementDraft } from './StatementDraftContext';

interface ShareStatementButtonProps {
  questions: readonly StatementQuestion[];
}

export function ShareStatementButton({
  questions,
}: ShareStatementButtonProps): ReactElement {
  const { t } = useTranslation('statement');
  const { share } = useServices();
  const showToast = useToast();
  const answers = useStatementDraft().query.data?.content;
  const answeredQuestions = questions.filter(
    question => answers && answers[question.id].trim() !== '',
  );

  function shareStatement(): void {
    const text = answeredQuestions
      .map(question => `${question.title}\n${answers?.[question.id]}`)
      .join('\n\n');
    share
      .shareText({ title: t('editor.shareTitle'), text })
      .catch(() => showToast('error', t('editor.shareFailed')));
  }

  return (
    <IconButton
      icon={Share2}
      label={t('editor.share')}
      isDisabled={answeredQuestions.length === 0}
      onPress={shareStatement}
    />
  );
}
