import { useEffect } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { useDraftStorage } from './useDraftStorage';

interface DraftForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  clearDraft: () => void;
}

/** A form whose values are stored on the device under `key`. A keystroke re-renders only its field. */
export function useDraftForm<Values extends FieldValues>(
  key: string,
  initialValues: Values,
): DraftForm<Values> {
  const { readDraft, saveDraft, clearDraft } = useDraftStorage<Values>(key);
  const form = useForm<Values>({
    defaultValues: (readDraft() ?? initialValues) as DefaultValues<Values>,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // The store freezes what it holds, and the form mutates `values`.
        callback: ({ values }) => saveDraft(JSON.parse(JSON.stringify(values))),
      }),
    [form, saveDraft],
  );

  return { form, clearDraft };
}
