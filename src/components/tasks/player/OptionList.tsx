import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type {
  ChoiceStep,
  QuizStep,
} from '../../../api/generated/activitiesApi';
import { spacing } from '../../../theme/tokens';
import type { StepInputProps } from '../../../utils/tasks/stepAnswers';
import { OptionCard } from '../../common/OptionCard';

export function OptionList({
  step,
  selection,
  isChecked,
  onSelect,
}: StepInputProps<QuizStep | ChoiceStep>): ReactElement {
  function getResult(index: number): 'correct' | 'incorrect' | undefined {
    if (step.solution.includes(index)) {
      return 'correct';
    }
    const option = step.options[index];
    const isFair = typeof option !== 'string' && option.rating === 'fair';
    return selection.includes(index) && !isFair ? 'incorrect' : undefined;
  }

  return (
    <View role="radiogroup" style={styles.list}>
      {step.options.map((option, index) => (
        <OptionCard
          key={index}
          label={typeof option === 'string' ? option : option.text}
          description={
            isChecked &&
            typeof option !== 'string' &&
            !selection.includes(index)
              ? option.outcome
              : undefined
          }
          isSelected={selection.includes(index)}
          result={isChecked ? getResult(index) : undefined}
          isDisabled={isChecked}
          onPress={() => onSelect([index])}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
