import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../common/IconButton';

export function HelpLinesButton(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <IconButton
      icon={LifeBuoy}
      label={t('helpLines.title')}
      onPress={() => navigation.navigate('HelpLines')}
    />
  );
}
