import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';

export function HouseScreen(): ReactElement {
  const { t } = useTranslation('world');
  return (
    <Screen title={t('tabs.house')} leading="none">
      {null}
    </Screen>
  );
}
