import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { passportApi } from '../../api/generated/passportApi';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { PassportExportSheet } from '../../components/passport/PassportExportSheet';
import { StampList } from '../../components/passport/StampList';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import type { ScreenProps } from '../../navigation/types';

export function CareerPassportScreen({
  navigation,
}: ScreenProps<'CareerPassport'>): ReactElement {
  const { t } = useTranslation('skills');
  const query = useCachedQuery(passportApi.endpoints.getPassport, undefined);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const stamps = query.data?.items ?? [];

  return (
    <Screen
      title={t('passport.title')}
      backdrop="skills"
      isScrollable={false}
      headerRight={
        stamps.length > 0 && (
          <IconButton
            icon={Share}
            label={t('passport.export')}
            onPress={() => setIsExportOpen(true)}
          />
        )
      }
      footer={
        query.data && (
          <Button
            label={t('passport.add')}
            icon={Plus}
            onPress={() => navigation.navigate('PassportEntry', {})}
          />
        )
      }
    >
      <QueryContent
        query={query}
        skeleton={<Skeleton blockHeights={[320, 92, 92]} />}
      >
        {passport => <StampList stamps={passport.items} />}
      </QueryContent>
      {isExportOpen && (
        <PassportExportSheet
          stamps={stamps}
          onClose={() => setIsExportOpen(false)}
        />
      )}
    </Screen>
  );
}
