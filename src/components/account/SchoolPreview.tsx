import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useLookUpSchoolMutation } from '../../api/generated/authApi';
import { Notice } from '../feedback/Notice';

const SCHOOL_CODE_LENGTH = 6;

/** Names the school of a complete `typedCode`. An unknown code is reported when the form is sent. */
export function SchoolPreview({
  typedCode,
  hasUsername = true,
}: {
  typedCode: string;
  /** False for a player who signs in by email, and so needs no code. */
  hasUsername?: boolean;
}): ReactElement | null {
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
