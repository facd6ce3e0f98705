import { StackActions, useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import {
  type ComponentProps,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { ConfirmDialog } from '../feedback/ConfirmDialog';
import { LeaveGuard } from '../feedback/LeaveGuard';
import { Screen } from '../layout/Screen';
import { ApplicationFields, type ApplicationValues } from './ApplicationFields';

interface ApplicationFormProps {
  initialValues: ApplicationValues;
  limits: ComponentProps<typeof ApplicationFields>['limits'];
  onSave: (values: ApplicationValues) => void;
  /** Absent for a new application. */
  onRemove?: () => void;
}

/** Shows the tracker after saving or removing, and asks before discarding changes. */
export function ApplicationForm({
  initialValues,
  limits,
  onSave,
  onRemove,
}: ApplicationFormProps): ReactElement {
  const { t } = useTranslation(['apprenticeships', 'common']);
  const navigation = useNavigation();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: initialValues,
  });
  const [isFinished, setIsFinished] = useState(false);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  // Navigates in an effect, after the render that disables `LeaveGuard`.
  useEffect(() => {
    if (isFinished) {
      navigation.dispatch(StackActions.popTo('ApprenticeshipTracker'));
    }
  }, [isFinished, navigation]);

  const submitForm = handleSubmit(values => {
    onSave(values);
    setIsFinished(true);
  });

  function confirmRemoval(): void {
    setIsConfirmingRemoval(false);
    onRemove?.();
    setIsFinished(true);
  }

  return (
    <Screen
      title={t(onRemove ? 'form.editTitle' : 'form.addTitle')}
      backdrop="careers"
      headerRight={
        onRemove && (
          <IconButton
            icon={Trash}
            label={t('form.remove')}
            onPress={() => setIsConfirmingRemoval(true)}
          />
        )
      }
      footer={
        <Button
          label={t('common:actions.save')}
          isDisabled={isFinished}
          onPress={submitForm}
        />
      }
    >
      <ApplicationFields control={control} limits={limits} />
      <ConfirmDialog
        isDestructive
        isOpen={isConfirmingRemoval}
        title={t('form.removeTitle')}
        message={t('form.removeMessage')}
        confirmLabel={t('common:actions.remove')}
        onConfirm={confirmRemoval}
        onCancel={() => setIsConfirmingRemoval(false)}
      />
      <LeaveGuard
        isEnabled={formState.isDirty && !isFinished}
        title={t('form.discardTitle')}
        message={t('form.discardMessage')}
        leaveLabel={t('form.discard')}
        stayLabel={t('form.keepEditing')}
      />
    </Screen>
  );
}
