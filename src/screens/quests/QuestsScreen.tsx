import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';

export function QuestsScreen(): ReactElement {
  const { t } = useTranslation('world');
  return (
    <Screen title={t('tabs.quests')} leading="none">
      {null}
    </Screen>
  );
}
