import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  type DraftStorage,
  useDraftSelector,
} from '../../../hooks/useDraftStorage';
import { colors, radii, spacing } from '../../../theme/tokens';
import { joinSteps, splitSteps } from '../../../utils/interviews/answerText';
import { Button } from '../../common/Button';
import { ThemedText } from '../../common/ThemedText';
import { TextField } from '../../forms/TextField';
import { Row } from '../../layout/Row';

const PLACEHOLDER_IDS = ['first', 'then', 'finally'] as const;
const MAX_STEP_COUNT = 5;
const STEP_PREFIX_LENGTH = 4;

interface AnswerStepsProps {
  draft: DraftStorage<string>;
  /** The limit of the whole answer. */
  maxLength: number;
}

/** Returns the steps of `text`, padded with empty ones to one for each placeholder. */
function listSteps(text: string): string[] {
  const typedSteps = splitSteps(text);
  return Array.from(
    { length: Math.max(typedSteps.length, PLACEHOLDER_IDS.length) },
    (_, index) => typedSteps[index] ?? '',
  );
}

function StepField({
  draft,
  maxLength,
  index,
}: AnswerStepsProps & { index: number }): ReactElement {
  const { t } = useTranslation('interviews');
  const step = useDraftSelector(draft, text => listSteps(text)[index] ?? '');

  function changeStep(changedStep: string): void {
    const steps = listSteps(draft.readDraft());
    steps[index] = changedStep;
    draft.saveDraft(joinSteps(steps));
  }

  return (
    <Row>
      <View aria-hidden style={styles.number}>
        <ThemedText
          variant="subheading"
          color={colors.textOnAccent}
          maxFontSizeMultiplier={1.2}
        >
          {index + 1}
        </ThemedText>
      </View>
      <View style={styles.field}>
        <TextField
          multiline
          isLabelHidden
          label={t('technical.step', { number: index + 1 })}
          placeholder={t(
            `technical.placeholders.${PLACEHOLDER_IDS[index] ?? 'then'}`,
          )}
          value={step}
          maxLength={maxLength / MAX_STEP_COUNT - STEP_PREFIX_LENGTH}
          onChangeText={changeStep}
          style={styles.input}
        />
      </View>
    </Row>
  );
}

/** Edits an answer as numbered steps, with a field for each. */
export function AnswerSteps({
  draft,
  maxLength,
}: AnswerStepsProps): ReactElement {
  const { t } = useTranslation('interviews');
  const stepCount = useDraftSelector(draft, text => listSteps(text).length);
  return (
    <>
      {Array.from({ length: stepCount }, (_, index) => (
        <StepField
          key={index}
          draft={draft}
          maxLength={maxLength}
          index={index}
        />
      ))}
      {stepCount < MAX_STEP_COUNT && (
        <Button
          variant="link"
          icon={Plus}
          label={t('technical.addStep')}
          onPress={() =>
            draft.saveDraft(joinSteps([...listSteps(draft.readDraft()), '']))
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  number: {
    width: spacing.xxl,
    height: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.orange,
  },
  field: { flex: 1 },
  input: { minHeight: 72 },
});
