import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GradesEditor } from '../../components/grades/GradesEditor';
import { Screen } from '../../components/layout/Screen';

export function GradesScreen(): ReactElement {
  const { t } = useTranslation('grades');
  return (
    <Screen title={t('title')} backdrop="university">
      <GradesEditor />
    </Screen>
  );
}
