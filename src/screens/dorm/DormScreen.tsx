import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dormApi } from '../../api/generated/dormApi';
import { petsApi } from '../../api/generated/petsApi';
import { CoinBalance } from '../../components/common/CoinBalance';
import { IconButton } from '../../components/common/IconButton';
import { DormLinks } from '../../components/dorm/DormLinks';
import { DormScene } from '../../components/dorm/DormScene';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { useCachedQuery } from '../../hooks/useCachedQuery';

const SKELETON = <Skeleton blockHeights={[334, 70]} />;

export function DormScreen(): ReactElement {
  const { t } = useTranslation('dorm');
  const navigation = useNavigation();
  const dormQuery = useCachedQuery(dormApi.endpoints.getDorm, undefined);
  const careQuery = useCachedQuery(petsApi.endpoints.getPetCare, undefined);

  return (
    <Screen
      title={t('title')}
      leading="none"
      headerRight={
        <>
          <CoinBalance />
          <IconButton
            icon={Settings}
            label={t('settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <QueryContent query={dormQuery} skeleton={SKELETON}>
        {dorm => (
          <QueryContent query={careQuery} skeleton={SKELETON}>
            {care => <DormScene dorm={dorm} care={care} />}
          </QueryContent>
        )}
      </QueryContent>
      <DormLinks />
    </Screen>
  );
}
