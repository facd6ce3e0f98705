import Copy from 'lucide-react-native/icons/copy';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type {
  StatementAnswers,
  StatementStudio,
} from '../../api/generated/statementApi';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../services/ServicesContext';
import { countCharacters } from '../../utils/statement/characterCounter';
import { Button } from '../common/Button';
import { Notice } from '../feedback/Notice';
import { TextField } from '../forms/TextField';
import { Row } from '../layout/Row';
import { GuideSheet } from './GuideSheet';
import { QuestionTab } from './QuestionTab';

const FIELD_HEIGHT_FRACTION = 0.36;
/** The header, question and counter, which share the space above the keyboard with the field. */
const TYPING_CHROME_HEIGHT = 250;
const MIN_FIELD_HEIGHT = 88;

interface StatementEditorProps {
  studio: StatementStudio;
  answers: StatementAnswers;
  /** Above 0, the editor shows only the question and a field that fits above the keyboard. */
  keyboardHeight: number;
  questionIndex: number;
  onSelectQuestion: (index: number) => void;
  onEdit: (questionId: keyof StatementAnswers, text: string) => void;
}

export function StatementEditor({
  studio,
  answers,
  keyboardHeight,
  questionIndex,
  onSelectQuestion,
  onEdit,
}: StatementEditorProps): ReactElement {
  const { t } = useTranslation('statement');
  const { clipboard } = useServices();
  const showToast = useToast();
  const { height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [isGuideOpen, setIsGuideOpen] = useState(false);
  const { questions, limits } = studio;
  const question = questions[questionIndex];
  const minimum = limits.minAnswerCharacters;
  const counts = questions.map(item => countCharacters(answers[item.id]));
  const count = counts[questionIndex];
  const isTyping = keyboardHeight > 0;
  const fieldHeight = Math.max(
    MIN_FIELD_HEIGHT,
    isTyping
      ? windowHeight - keyboardHeight - insets.top - TYPING_CHROME_HEIGHT
      : windowHeight * FIELD_HEIGHT_FRACTION,
  );

  function copyAnswer(): void {
    clipboard.copyText(answers[question.id]);
    showToast('success', t('editor.copied'));
  }

  return (
    <>
      {!isTyping && (
        <Row role="tablist">
          {questions.map((item, index) => (
            <QuestionTab
              key={item.id}
              question={item}
              number={index + 1}
              fraction={counts[index] / minimum}
              isSelected={index === questionIndex}
              onPress={() => onSelectQuestion(index)}
            />
          ))}
        </Row>
      )}
      <TextField
        key={question.id}
        label={question.title}
        placeholder={question.prompts[0]}
        hint={
          count >= minimum
            ? t('editor.longEnough', { count })
            : t('editor.needsMore', { count, minimum })
        }
        multiline
        value={answers[question.id]}
        onChangeText={text => onEdit(question.id, text)}
        style={{ minHeight: fieldHeight, maxHeight: fieldHeight }}
      />
      <Row isWrapping>
        <Button
          label={t('editor.guide')}
          icon={Lightbulb}
          variant="secondary"
          isCompact
          onPress={() => setIsGuideOpen(true)}
          style={styles.action}
        />
        <Button
          label={t('editor.copy')}
          icon={Copy}
          variant="secondary"
          isCompact
          isDisabled={count === 0}
          onPress={copyAnswer}
          style={styles.action}
        />
      </Row>
      {Math.min(...counts) >= minimum && (
        <Notice tone="success" message={t('editor.ready')} />
      )}
      <GuideSheet
        question={question}
        isOpen={isGuideOpen}
        onClose={() => setIsGuideOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
