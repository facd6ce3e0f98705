import {
  type DefaultValues,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { toApiError } from '../../api/apiError';
import type { SignInResponse } from '../../api/generated/authApi';
import { showFieldErrors } from '../../components/forms/showFieldErrors';
import { useAppDispatch } from '../../store/hooks';
import { startSession } from '../../store/sessionThunks';

interface SessionForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  submitForm: () => void;
}

/** A form whose successful request, a sign-in or a sign-up, starts a session. */
export function useSessionForm<Values extends FieldValues>(
  defaultValues: DefaultValues<Values>,
  sendRequest: (values: Values) => { unwrap: () => Promise<SignInResponse> },
): SessionForm<Values> {
  const dispatch = useAppDispatch();
  const form = useForm<Values>({ defaultValues });

  const submitForm = form.handleSubmit(async values => {
    try {
      await dispatch(startSession(await sendRequest(values).unwrap()));
    } catch (error) {
      showFieldErrors(form, toApiError(error));
    }
  });

  return { form, submitForm: () => submitForm() };
}
