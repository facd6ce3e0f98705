import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { matchingApi } from '../../api/generated/matchingApi';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { colors } from '../../theme/tokens';
import { Tag } from '../common/Tag';

/** Says why a career suits the student. Draws nothing before the quiz or for a weak match. */
export function CareerMatchChip({
  careerId,
}: {
  careerId: string;
}): ReactElement | null {
  const { t } = useTranslation('matching');
  const { data } = useCachedQuery(
    matchingApi.endpoints.getCareerMatches,
    undefined,
  );
  const interest = data?.result?.interestByCareerId[careerId];
  if (!interest) {
    return null;
  }
  return (
    <Tag
      isSolid
      icon={Sparkles}
      color={colors.success}
      label={t('chip', { activity: t(`interests.${interest}.activity`) })}
    />
  );
}
