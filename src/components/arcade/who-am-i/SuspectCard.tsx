import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ArcadeCareer } from '../../../api/generated/arcadeApi';
import type { Mystery } from '../../../games/who-am-i/rules';
import { gamePalettes } from '../../../theme/arcadePalette';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import { Art } from '../../common/Art';
import { SpringPressable } from '../../common/SpringPressable';
import { ThemedText } from '../../common/ThemedText';

interface SuspectCardProps {
  suspect: ArcadeCareer;
  mystery: Mystery;
  onPress: () => void;
}

export function SuspectCard({
  suspect,
  mystery,
  onPress,
}: SuspectCardProps): ReactElement {
  const isAnswer = mystery.isSolved && suspect === mystery.answer;
  const isRuledOut = mystery.wrongGuessIds.includes(suspect.id);
  const isDisabled = isRuledOut || mystery.isSolved;

  return (
    <SpringPressable
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.card,
        isAnswer && styles.answer,
        isDisabled && !isAnswer && styles.dimmed,
      ]}
    >
      <Art name={isRuledOut ? 'cross_mark' : suspect.art} size={spacing.xxl} />
      <ThemedText
        variant="captionStrong"
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {suspect.title}
      </ThemedText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.transparent,
    backgroundColor: gamePalettes['who-am-i'].panel[0],
  },
  answer: { borderColor: colors.success },
  dimmed: { opacity: 0.4 },
  title: { flex: 1 },
});
