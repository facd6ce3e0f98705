import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type {
  CareerMatch,
  MatchStrength,
} from '../../api/generated/matchingApi';
import { INTEREST_APPEARANCE } from '../../config/interests';
import { colors, spacing } from '../../theme/tokens';
import { RowCard } from '../common/RowCard';
import { Tag } from '../common/Tag';

const STRENGTH_COLORS: Record<MatchStrength, string> = {
  great: colors.success,
  good: colors.blue,
  possible: colors.lilac,
};

export function MatchRow({
  match: { career, strength, sharedInterests },
}: {
  match: CareerMatch;
}): ReactElement {
  const { t } = useTranslation('matching');
  const navigation = useNavigation();
  const [first, second] = sharedInterests.map(interest =>
    t(`interests.${interest}.activity`),
  );

  return (
    <RowCard
      art={career.art}
      accentColor={INTEREST_APPEARANCE[sharedInterests[0]].color}
      title={career.title}
      subtitle={
        second
          ? t('results.reasonPair', { first, second })
          : t('results.reason', { first })
      }
      onPress={() =>
        navigation.navigate('CareerProfile', { careerId: career.id })
      }
    >
      <Tag
        label={t(`strengths.${strength}`)}
        color={STRENGTH_COLORS[strength]}
        style={styles.tag}
      />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  tag: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
