import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';

export function DormScreen(): ReactElement {
  const { t } = useTranslation('world');
  return (
    <Screen title={t('tabs.dorm')} leading="none">
      {null}
    </Screen>
  );
}
