import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  CareerMatch,
  MatchStrength,
} from '../../api/generated/matchingApi';
import { INTEREST_APPEARANCE } from '../../config/interests';
import { colors, sizes, spacing } from '../../theme/tokens';
import { ArtTile } from '../common/ArtTile';
import { Card } from '../common/Card';
import { Tag } from '../common/Tag';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

const STRENGTH_COLORS: Record<MatchStrength, string> = {
  great: colors.success,
  good: colors.blue,
  possible: colors.lilac,
};

export function MatchCard({ match }: { match: CareerMatch }): ReactElement {
  const { t } = useTranslation('matching');
  const navigation = useNavigation();
  const { career, careerSummary, strength, sharedInterests } = match;
  const [first, second] = sharedInterests.map(interest =>
    t(`interests.${interest}.activity`),
  );
  const { color } = INTEREST_APPEARANCE[sharedInterests[0]];

  return (
    <Card
      onPress={() =>
        navigation.navigate('CareerProfile', { careerId: career.id })
      }
    >
      <Row gap={spacing.md}>
        <ArtTile name={career.art} color={color} />
        <View style={styles.heading}>
          <ThemedText variant="subheading">{career.title}</ThemedText>
          <Tag
            label={t(`strengths.${strength}`)}
            color={STRENGTH_COLORS[strength]}
          />
        </View>
      </Row>
      <ThemedText variant="caption" color={colors.textMuted}>
        {careerSummary}
      </ThemedText>
      <Row>
        <Sparkles color={color} size={sizes.iconSmall} />
        <ThemedText variant="captionStrong" style={styles.reason}>
          {second
            ? t('results.reasonPair', { first, second })
            : t('results.reason', { first })}
        </ThemedText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  reason: { flex: 1 },
});
