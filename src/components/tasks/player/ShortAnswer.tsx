import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { WriteStep } from '../../../api/generated/activitiesApi';
import { useDraft } from '../../../hooks/useDraft';
import { colors } from '../../../theme/tokens';
import {
  type StepInputProps,
  toggleIndex,
} from '../../../utils/tasks/stepAnswers';
import { Card } from '../../common/Card';
import { OptionCard } from '../../common/OptionCard';
import { ThemedText } from '../../common/ThemedText';
import { TextField } from '../../forms/TextField';
import { Section } from '../../layout/Section';

interface ShortAnswerProps extends StepInputProps<WriteStep> {
  draftKey: string;
}

export function ShortAnswer({
  step,
  selection,
  isChecked,
  onSelect,
  draftKey,
}: ShortAnswerProps): ReactElement {
  const { t } = useTranslation('tasks');
  const [text, setText] = useDraft(draftKey, '');
  if (!isChecked) {
    return (
      <TextField
        label={t('player.write.label')}
        hint={t('player.write.hint')}
        multiline
        maxLength={step.maxLength}
        value={text}
        onChangeText={setText}
      />
    );
  }

  return (
    <>
      <Card>
        <ThemedText variant="captionStrong" color={colors.textMuted}>
          {t('player.write.label')}
        </ThemedText>
        <ThemedText>{text.trim()}</ThemedText>
      </Card>
      <Card isPaper>
        <ThemedText variant="captionStrong" color={colors.textMutedOnPaper}>
          {t('player.write.modelAnswer')}
        </ThemedText>
        <ThemedText color={colors.textOnAccent}>{step.modelAnswer}</ThemedText>
      </Card>
      <Section title={t('player.write.criteria')}>
        {step.criteria.map((criterion, index) => (
          <OptionCard
            key={criterion}
            role="checkbox"
            label={criterion}
            isSelected={selection.includes(index)}
            onPress={() => onSelect(toggleIndex(selection, index))}
          />
        ))}
      </Section>
    </>
  );
}
