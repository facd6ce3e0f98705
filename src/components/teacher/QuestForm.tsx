import { useDraftStorage } from '../../hooks/useDraftStorage';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../../api/apiError';
import {
  type QuestOptions,
  type RewardSize,
  useCreateClassQuestMutation,
} from '../../api/generated/classQuestsApi';
import { useToast } from '../../hooks/useToast';
import type { QuestChoice } from '../../navigation/routes/teacherRoutes';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { RowCard } from '../common/RowCard';
import { FormTextField } from '../forms/FormTextField';
import { showFieldErrors } from '../forms/showFieldErrors';
import { Stepper } from '../forms/Stepper';
import { SubmitButton } from '../forms/SubmitButton';
import { Row } from '../layout/Row';
import { Screen } from '../layout/Screen';
import { Section } from '../layout/Section';
import { addDaysToIsoDate, DueDateField } from './DueDateField';
import { LessonCard } from './LessonCard';
import { LessonPlan } from './LessonPlan';

const DEFAULT_DAY_COUNT = 7;

interface QuestFormProps {
  classId: string;
  choice: QuestChoice;
  options: QuestOptions;
}

export function QuestForm({
  classId,
  choice,
  options,
}: QuestFormProps): ReactElement {
  const { t } = useTranslation('teacher');
  const navigation = useNavigation();
  const showToast = useToast();
  const [createQuest] = useCreateClassQuestMutation();
  const noteDraft = useDraftStorage(`questNote:${classId}`, '');
  const form = useForm({
    defaultValues: {
      count: 1,
      dueOn: addDaysToIsoDate(options.today, DEFAULT_DAY_COUNT),
      rewardSize: ('lesson' in choice ? 'medium' : 'small') as RewardSize,
      note: noteDraft.readDraft(),
    },
  });
  const { control } = form;
  const [count, rewardSize] = useWatch({
    control,
    name: ['count', 'rewardSize'],
  });
  const reward = options.rewards.find(({ size }) => size === rewardSize);

  const submitForm = form.handleSubmit(async ({ dueOn, note }) => {
    const task =
      'lesson' in choice
        ? { lessonId: choice.lesson.id }
        : {
            activity: {
              kind: choice.activity.kind,
              refId: choice.activity.refId,
              count,
            },
          };
    const { error } = await createQuest({
      classId,
      body: { ...task, dueOn, rewardSize, note },
    });
    if (error) {
      showFieldErrors(form, toApiError(error));
      return;
    }
    noteDraft.clearDraft();
    showToast('success', t('form.done'));
    navigation.dispatch(
      StackActions.popTo('SchoolClass', { classId, tab: 'quests' }),
    );
  });

  return (
    <Screen
      title={t('quests.set')}
      backdrop="sky"
      footer={
        <SubmitButton
          control={control}
          label={t('form.submit')}
          onPress={submitForm}
        />
      }
    >
      {'lesson' in choice ? (
        <>
          <LessonCard lesson={choice.lesson} />
          <LessonPlan steps={choice.lesson.steps} />
        </>
      ) : (
        <>
          <RowCard
            art={choice.activity.art}
            title={choice.activity.title}
            subtitle={choice.activity.descriptions[count - 1]}
          />
          {choice.activity.descriptions.length > 1 && (
            <Card>
              <Stepper
                label={t('form.count')}
                hint={t('form.countHint', {
                  max: choice.activity.descriptions.length,
                })}
                value={count}
                min={1}
                max={choice.activity.descriptions.length}
                step={1}
                onChange={value => form.setValue('count', value)}
              />
            </Card>
          )}
        </>
      )}
      <Controller
        control={control}
        name="dueOn"
        rules={{ required: t('form.dueRequired') }}
        render={({ field, fieldState }) => (
          <DueDateField
            today={options.today}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Section
        title={t('form.reward')}
        note={t('form.coins', { coins: reward?.coins })}
      >
        <Row role="radiogroup" isWrapping>
          {options.rewards.map(({ size, xp }) => (
            <Chip
              key={size}
              role="radio"
              label={t('form.rewardOption', { xp })}
              isSelected={size === rewardSize}
              onPress={() => form.setValue('rewardSize', size)}
            />
          ))}
        </Row>
      </Section>
      <FormTextField
        control={control}
        name="note"
        label={t('form.note')}
        rules={{ onChange: () => noteDraft.saveDraft(form.getValues('note')) }}
        multiline
      />
    </Screen>
  );
}
