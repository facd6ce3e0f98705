import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../../api/apiError';
import {
  type MemberSchool,
  useJoinSchoolMutation,
} from '../../api/generated/membershipApi';
import { useProfile } from '../../hooks/useProfile';
import { useToast } from '../../hooks/useToast';
import { useAppDispatch } from '../../store/hooks';
import { profileUpdated } from '../../store/sessionSlice';
import { colors } from '../../theme/tokens';
import { SCHOOL_CODE_INPUT } from '../account/credentialInputs';
import { SchoolPreview } from '../account/SchoolPreview';
import { ThemedText } from '../common/ThemedText';
import { FormTextField } from '../forms/FormTextField';
import { showFieldErrors } from '../forms/showFieldErrors';
import { SubmitButton } from '../forms/SubmitButton';
import { Sheet } from '../layout/Sheet';
import { NameFields } from './NameFields';

interface JoinSchoolSheetProps {
  currentSchool: MemberSchool | null;
  isOpen: boolean;
  onClose: () => void;
}

export function JoinSchoolSheet({
  currentSchool,
  isOpen,
  onClose,
}: JoinSchoolSheetProps): ReactElement {
  const { t } = useTranslation('membership');
  const dispatch = useAppDispatch();
  const { username } = useProfile();
  const showToast = useToast();
  const [joinSchool] = useJoinSchoolMutation();
  const form = useForm({
    defaultValues: {
      schoolCode: '',
      firstName: currentSchool?.firstName ?? '',
      lastName: currentSchool?.lastName ?? '',
    },
  });
  const { control } = form;

  const submitForm = form.handleSubmit(async body => {
    const { data: profile, error } = await joinSchool({ body });
    if (!profile) {
      showFieldErrors(form, toApiError(error));
      return;
    }
    dispatch(profileUpdated(profile));
    form.resetField('schoolCode');
    onClose();
    showToast('success', t('join.done'));
  });

  return (
    <Sheet
      title={t('join.title')}
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <SubmitButton
          control={control}
          label={t('join.submit')}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="schoolCode"
        label={t('fields.code')}
        rules={{ required: t('fields.codeRequired') }}
        {...SCHOOL_CODE_INPUT}
      />
      <SchoolPreview control={control} hasUsername={username !== null} />
      <NameFields control={control} />
      <ThemedText variant="caption" color={colors.textMuted}>
        {t('join.nameHint')}
      </ThemedText>
    </Sheet>
  );
}
