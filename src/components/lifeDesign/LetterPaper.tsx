import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { SavedLetter } from '../../api/generated/lifeDesignApi';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { formatDate } from '../../utils/format';
import { Art } from '../common/Art';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

const STRIPE_COUNT = 24;
const STRIPE_COLORS = [colors.pink, colors.blue];

function AirmailBorder(): ReactElement {
  return (
    <Svg
      aria-hidden
      width="100%"
      height={spacing.sm}
      viewBox={`0 0 ${STRIPE_COUNT * 4} 2`}
      preserveAspectRatio="none"
    >
      {Array.from({ length: STRIPE_COUNT }, (_, index) => (
        <Path
          key={index}
          d={`M${index * 4} 2l1.5 -2h2.5l-1.5 2z`}
          fill={STRIPE_COLORS[index % STRIPE_COLORS.length]}
        />
      ))}
    </Svg>
  );
}

interface LetterPaperProps {
  letter: SavedLetter;
  /** The view that is captured for sharing. */
  ref: Ref<View>;
}

export function LetterPaper({ letter, ref }: LetterPaperProps): ReactElement {
  const { t } = useTranslation(['lifeDesign', 'common']);
  const [greeting, ...blocks] = letter.text.split('\n\n');
  const signature = blocks.pop();

  return (
    <View ref={ref} collapsable={false} style={styles.paper}>
      <AirmailBorder />
      <View style={styles.content}>
        <Row>
          <View style={styles.postmark}>
            <ThemedText variant="captionStrong" color={colors.textMutedOnPaper}>
              {t('common:appName')}
            </ThemedText>
            <ThemedText variant="caption" color={colors.textMutedOnPaper}>
              {t('letter.postmark', { date: formatDate(letter.createdAt) })}
            </ThemedText>
          </View>
          <View style={styles.stamp}>
            <Art name="desert_island" size={sizes.art} />
          </View>
        </Row>
        <ThemedText
          role="heading"
          variant="heading"
          color={colors.textOnAccent}
        >
          {greeting}
        </ThemedText>
        {blocks.map(paragraph => (
          <ThemedText key={paragraph} color={colors.textOnAccent}>
            {paragraph}
          </ThemedText>
        ))}
        <ThemedText variant="subheading" color={colors.textOnAccent}>
          {signature}
        </ThemedText>
      </View>
      <AirmailBorder />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: colors.paper,
  },
  content: { gap: spacing.lg, padding: spacing.xl },
  postmark: { flex: 1 },
  stamp: {
    padding: spacing.xs,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.violet,
    borderRadius: radii.small,
    transform: [{ rotate: '5deg' }],
  },
});
