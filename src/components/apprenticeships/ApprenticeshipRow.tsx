import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApprenticeshipSummary } from '../../api/generated/apprenticeshipsApi';
import { colors } from '../../theme/tokens';
import { formatDuration } from '../../utils/apprenticeships/formatDuration';
import { RowCard } from '../common/RowCard';
import { ThemedText } from '../common/ThemedText';

export function ApprenticeshipRow({
  apprenticeship,
}: {
  apprenticeship: ApprenticeshipSummary;
}): ReactElement {
  const { t } = useTranslation('apprenticeships');
  const navigation = useNavigation();
  const { reference, title, art, level, durationMonths, includesDegree } =
    apprenticeship;

  return (
    <RowCard
      art={art}
      accentColor={colors.blue}
      title={title}
      subtitle={t('rowSubtitle', {
        level,
        duration: formatDuration(durationMonths),
      })}
      onPress={() =>
        navigation.dispatch(
          StackActions.push('ApprenticeshipDetail', { reference }),
        )
      }
    >
      {includesDegree && (
        <ThemedText variant="captionStrong" color={colors.success}>
          {t('degree')}
        </ThemedText>
      )}
    </RowCard>
  );
}
