import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CareerProfile } from '../../api/generated/careersApi';
import { useContentLayout } from '../../hooks/useContentLayout';
import { colors, sizes, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { PopIn } from '../common/PopIn';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';
import { CareerMatchChip } from '../matching/CareerMatchChip';

/** A longer word does not fit beside the picture at title size. */
const MAX_TITLE_WORD_LENGTH = 11;

export function CareerHero({
  career,
}: {
  career: CareerProfile;
}): ReactElement {
  const artSize = Math.min(
    sizes.artLarge,
    useContentLayout().contentWidth * 0.29,
  );
  const hasLongWord = career.title
    .split(' ')
    .some(word => word.length > MAX_TITLE_WORD_LENGTH);

  return (
    <>
      <Row gap={spacing.lg}>
        <PopIn>
          <Art name={career.art} size={artSize} />
        </PopIn>
        <View style={styles.text}>
          <ThemedText variant="captionStrong" color={colors.text}>
            {career.sectorName}
          </ThemedText>
          <ThemedText
            role="heading"
            variant={hasLongWord ? 'heading' : 'title'}
          >
            {career.title}
          </ThemedText>
          <CareerMatchChip careerId={career.id} />
        </View>
      </Row>
      <ThemedText>{career.summary}</ThemedText>
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});
