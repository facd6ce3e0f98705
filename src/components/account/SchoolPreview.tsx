import { type ReactElement, useEffect } from 'react';
import { type Control, type FieldPathByValue, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLookUpSchoolMutation } from '../../api/generated/authApi';
import { Notice } from '../feedback/Notice';

const SCHOOL_CODE_LENGTH = 6;

interface SchoolPreviewProps<Values extends { schoolCode: string }> {
  control: Control<Values>;
  /** False for a player who signs in by email, and so needs no code. */
  hasUsername?: boolean;
}

/** Names the school once the form's `schoolCode` is complete. An unknown code is reported when the form is sent. */
export function SchoolPreview<Values extends { schoolCode: string }>({
  control,
  hasUsername = true,
}: SchoolPreviewProps<Values>): ReactElement | null {
  const typedCode: string = useWatch({
    control,
    name: 'schoolCode' as FieldPathByValue<Values, string>,
  });
  const { t } = useTranslation('account');
  const [lookUpSchool, { data: school }] = useLookUpSchoolMutation();
  const code = typedCode.replace(/[\s-]/g, '');
  const isComplete = code.length === SCHOOL_CODE_LENGTH;

  useEffect(() => {
    if (isComplete) {
      lookUpSchool({ body: { code } });
    }
  }, [code, isComplete, lookUpSchool]);

  if (!isComplete || !school) {
    return null;
  }
  const schoolText = t('signUp.schoolFound', { name: school.name });
  if (!hasUsername) {
    return <Notice tone="success" message={schoolText} />;
  }
  return (
    <Notice
      tone="success"
      title={schoolText}
      message={t('signUp.signInCode', { code: school.code })}
    />
  );
}
