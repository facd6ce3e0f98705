import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StateMessage } from '../feedback/StateMessage';

/** For a route that names a prompt, a scenario or an attempt that no longer exists. */
export function UnavailableMessage(): ReactElement {
  const { t } = useTranslation('interviews');
  const navigation = useNavigation();
  return (
    <StateMessage
      art="door"
      title={t('unavailable.title')}
      message={t('unavailable.message')}
      action={{ label: t('unavailable.action'), onPress: navigation.goBack }}
    />
  );
}
