import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  StatementAnswers,
  StatementRubricItem,
} from '../../api/generated/statementApi';
import { countTotalCharacters } from '../../utils/statement/characterCounter';
import { OptionCard } from '../common/OptionCard';

interface RubricItemCardProps {
  item: StatementRubricItem;
  answers: StatementAnswers;
  minCharacters: number;
  isTicked: boolean;
  /** Omitted when the tick cannot change. */
  onPress?: () => void;
}

export function RubricItemCard({
  item,
  answers,
  minCharacters,
  isTicked,
  onPress,
}: RubricItemCardProps): ReactElement {
  const { t } = useTranslation('statement');
  const texts = item.questionId
    ? [answers[item.questionId]]
    : Object.values(answers);
  const isLocked = !isTicked && countTotalCharacters(texts) < minCharacters;

  return (
    <OptionCard
      role="checkbox"
      label={item.title}
      description={
        isLocked
          ? t(`checklist.locked.${item.questionId ?? 'whole'}`, {
              count: minCharacters,
            })
          : item.hint
      }
      art={isLocked ? 'locked' : undefined}
      isSelected={isTicked}
      isDisabled={isLocked || !onPress}
      onPress={() => onPress?.()}
    />
  );
}
