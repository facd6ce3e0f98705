import { Tag } from '../common/Tag';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  type BrandTestResult,
  type GroupReaction,
  GROUPS,
} from '../../games/business/brand';
import type { GroupId } from '../../games/business/types';
import { colors, sizes, spacing } from '../../theme/tokens';
import { ScoreRing } from '../charts/ScoreRing';
import { Art } from '../common/Art';
import { Card } from '../common/Card';
import { PopIn } from '../common/PopIn';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

const REACTION_DELAY_MS = 250;
const ELEMENTS = ['mark', 'palette', 'promise'] as const;
const OPINION_ART = {
  love: 'smiling_face_with_heart_eyes',
  like: 'slightly_smiling_face',
  neutral: 'neutral_face',
  dislike: 'unamused_face',
} as const;

function ReactionCard({
  reaction,
  isAudience,
}: {
  reaction: GroupReaction;
  isAudience: boolean;
}): ReactElement {
  const { t } = useTranslation('business');
  const name = t(`groups.${reaction.groupId}.name`);
  return (
    <Card
      outlineColor={isAudience ? colors.orange : undefined}
      style={styles.card}
    >
      <Row>
        <Art name={GROUPS[reaction.groupId].art} size={sizes.art} />
        <ThemedText variant="subheading" style={styles.fill}>
          {isAudience ? t('brand.yourAudience', { name }) : name}
        </ThemedText>
        <ScoreRing score={reaction.score} />
      </Row>
      {ELEMENTS.map(element => (
        <Row key={element}>
          <Art
            name={OPINION_ART[reaction.opinions[element]]}
            size={sizes.icon}
          />
          <ThemedText style={styles.fill}>
            {t(`brand.opinions.${element}.${reaction.opinions[element]}`)}
          </ThemedText>
        </Row>
      ))}
    </Card>
  );
}

export function BrandReactions({
  result,
  audienceId,
}: {
  result: BrandTestResult;
  audienceId: GroupId;
}): ReactElement {
  const { t } = useTranslation('business');
  useAnnouncement(`${t('brand.score')}: ${result.score}`);
  const reactions = [...result.reactions].sort(
    (first, second) =>
      Number(second.groupId === audienceId) -
      Number(first.groupId === audienceId),
  );

  return (
    <>
      <Row gap={spacing.lg}>
        <ScoreRing isLarge score={result.score} />
        <View style={styles.fill}>
          <ThemedText variant="heading">{t('brand.score')}</ThemedText>
          <ThemedText variant="caption" color={colors.textMuted}>
            {t('brand.scoreExplanation')}
          </ThemedText>
        </View>
      </Row>
      <Row isWrapping gap={spacing.xs}>
        <Tag
          label={t(
            result.isConsistent ? 'brand.consistent' : 'brand.inconsistent',
          )}
          color={result.isConsistent ? colors.success : colors.warning}
        />
        <Tag
          label={t(
            result.isMemorable ? 'brand.memorable' : 'brand.forgettable',
          )}
          color={result.isMemorable ? colors.success : colors.warning}
        />
      </Row>
      {reactions.map((reaction, index) => (
        <PopIn key={reaction.groupId} delayMs={index * REACTION_DELAY_MS}>
          <ReactionCard
            reaction={reaction}
            isAudience={reaction.groupId === audienceId}
          />
        </PopIn>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  fill: { flex: 1 },
});
