import { StackActions, useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CareerSummary } from '../../api/generated/careersApi';
import { colors, sizes } from '../../theme/tokens';
import { formatPay } from '../../utils/careers/formatPay';
import { RowCard } from '../common/RowCard';

export function CareerRow({ career }: { career: CareerSummary }): ReactElement {
  const { t } = useTranslation('careers');
  const navigation = useNavigation();
  const exploredMark = (
    <View role="img" aria-label={t('browser.explored')}>
      <CircleCheck color={colors.success} size={sizes.icon} />
    </View>
  );

  return (
    <RowCard
      art={career.art}
      accentColor={colors.blue}
      title={career.title}
      subtitle={formatPay(career.pay)}
      trailing={career.isExplored ? exploredMark : undefined}
      onPress={() =>
        navigation.dispatch(
          StackActions.push('CareerProfile', { careerId: career.id }),
        )
      }
    />
  );
}
