import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StateMessage } from '../feedback/StateMessage';

/** For a link to a programme, taster or booth that is no longer in the catalogue. */
export function MissingContent(): ReactElement {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  return (
    <StateMessage
      title={t('missing.title')}
      message={t('missing.message')}
      action={{ label: t('missing.action'), onPress: navigation.goBack }}
    />
  );
}
