import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../../api/apiError';
import { useAddGoalMutation } from '../../api/generated/memoriesApi';
import { useDraftForm } from '../../hooks/useDraftForm';
import { Card } from '../common/Card';
import { FormTextField } from '../forms/FormTextField';
import { showFieldErrors } from '../forms/showFieldErrors';
import { SubmitButton } from '../forms/SubmitButton';

export function GoalForm({ maxLength }: { maxLength: number }): ReactElement {
  const { t } = useTranslation('guide');
  const { form, clearDraft } = useDraftForm('guideGoal', { text: '' });
  const [addGoal] = useAddGoalMutation();

  const submitForm = form.handleSubmit(async body => {
    const { error } = await addGoal({ body });
    if (error) {
      showFieldErrors(form, toApiError(error));
    } else {
      form.reset({ text: '' });
      clearDraft();
    }
  });

  return (
    <Card>
      <FormTextField
        control={form.control}
        name="text"
        label={t('memory.newGoal')}
        placeholder={t('memory.goalExample')}
        maxLength={maxLength}
        rules={{ required: t('memory.goalRequired') }}
      />
      <SubmitButton
        control={form.control}
        label={t('memory.addGoal')}
        onPress={submitForm}
      />
    </Card>
  );
}
