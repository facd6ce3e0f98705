import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { toApiError } from '../../api/apiError';
import {
  type RosterPreviewRow,
  useImportRosterMutation,
  usePreviewRosterMutation,
} from '../../api/generated/classesApi';
import { Button } from '../../components/common/Button';
import { GlimPrompt } from '../../components/common/GlimPrompt';
import { LeaveGuard } from '../../components/feedback/LeaveGuard';
import { LiveText } from '../../components/feedback/LiveText';
import { Notice } from '../../components/feedback/Notice';
import { StateMessage } from '../../components/feedback/StateMessage';
import { FormTextField } from '../../components/forms/FormTextField';
import { showFieldErrors } from '../../components/forms/showFieldErrors';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Screen } from '../../components/layout/Screen';
import { RosterPreviewList } from '../../components/teacher/RosterPreviewList';
import { SignInCardsView } from '../../components/teacher/SignInCardsView';
import type { ScreenProps } from '../../navigation/types';

/** Leaves room for the field's error on a short phone. */
const INPUT_HEIGHT_FRACTION = 0.26;

/** The pasted list is not stored as a draft, because it holds children's personal data. */
export function RosterImportScreen({
  navigation,
  route,
}: ScreenProps<'RosterImport'>): ReactElement {
  const { t } = useTranslation(['teacher', 'common']);
  const { classId } = route.params;
  const windowHeight = useWindowDimensions().height;
  const form = useForm({ defaultValues: { text: '' } });
  const { control } = form;
  const hasText = form.formState.isDirty;
  const [previewRoster] = usePreviewRosterMutation();
  const [importRoster, { data: signInCards, isLoading: isImporting }] =
    useImportRosterMutation();
  const [rows, setRows] = useState<RosterPreviewRow[]>();
  const addedCount = rows?.filter(
    ({ status }) => status === 'new' || status === 'unassigned',
  ).length;

  const submitForm = form.handleSubmit(async body => {
    if (rows) {
      const { error } = await importRoster({ classId, body });
      if (error) {
        showFieldErrors(form, toApiError(error));
      }
      return;
    }
    const { data, error } = await previewRoster({ classId, body });
    if (data) {
      setRows(data.rows);
    } else {
      showFieldErrors(form, toApiError(error));
    }
  });

  if (signInCards?.cards.length) {
    return <SignInCardsView signInCards={signInCards} />;
  }
  if (signInCards) {
    return (
      <Screen title={t('roster.title')} backdrop="sky">
        <StateMessage
          pose="cheer"
          title={t('roster.doneTitle')}
          message={t('roster.doneMessage')}
          action={{
            label: t('common:actions.done'),
            onPress: navigation.goBack,
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('roster.title')}
      backdrop="sky"
      footer={
        <>
          {addedCount !== 0 && (
            <SubmitButton
              control={control}
              label={
                addedCount
                  ? t('roster.submit', { count: addedCount })
                  : t('roster.check')
              }
              onPress={submitForm}
            />
          )}
          {isImporting && (
            <LiveText variant="caption" align="center">
              {t('roster.importing')}
            </LiveText>
          )}
          {rows && !isImporting && (
            <Button
              label={t('roster.edit')}
              variant="link"
              onPress={() => setRows(undefined)}
            />
          )}
        </>
      }
    >
      {rows ? (
        <>
          <Notice
            message={t(
              addedCount ? 'roster.previewNotice' : 'roster.nobodyToAdd',
            )}
          />
          <RosterPreviewList rows={rows} />
        </>
      ) : (
        <>
          <GlimPrompt pose="point" text={t('roster.message')} />
          <FormTextField
            control={control}
            name="text"
            label={t('roster.label')}
            hint={t('roster.hint')}
            placeholder={t('roster.placeholder')}
            rules={{ required: t('roster.required') }}
            autoCapitalize="none"
            autoCorrect={false}
            multiline
            style={{ height: windowHeight * INPUT_HEIGHT_FRACTION }}
          />
        </>
      )}
      <LeaveGuard
        isEnabled={hasText && addedCount !== 0}
        title={t('roster.leaveTitle')}
        message={t('roster.leaveMessage')}
      />
    </Screen>
  );
}
