import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SampleCvLine } from '../../../api/generated/arcadeApi';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { sceneColors } from '../../../theme/arcadePalette';
import { colors, sizes, spacing } from '../../../theme/tokens';
import { Art } from '../../common/Art';
import { PopIn } from '../../common/PopIn';
import { SpringPressable } from '../../common/SpringPressable';
import { ThemedText } from '../../common/ThemedText';

interface CvLineProps {
  line: SampleCvLine;
  isMistake: boolean;
  isTapped: boolean;
  /** Also marks a mistake that was not tapped. */
  isReviewed: boolean;
  onPress: () => void;
}

export function CvLine({
  line,
  isMistake,
  isTapped,
  isReviewed,
  onPress,
}: CvLineProps): ReactElement {
  const { t } = useTranslation('games');
  const isMistakeShown = isMistake && (isTapped || isReviewed);
  const isClearedShown = !isMistake && isTapped;
  const note = isMistake ? line.explanation : t('cvDoctor.lineIsFine');
  useAnnouncement(isTapped ? note : undefined);

  return (
    <SpringPressable
      disabled={isTapped || isReviewed}
      onPress={onPress}
      style={[styles.line, isMistakeShown && styles.mistake]}
    >
      <View style={styles.text}>
        <ThemedText variant="captionStrong" color={colors.textMutedOnPaper}>
          {line.section}
        </ThemedText>
        <ThemedText
          color={colors.textOnAccent}
          style={isMistakeShown && styles.struck}
        >
          {isMistake ? line.faultyText : line.text}
        </ThemedText>
        {(isMistakeShown || isClearedShown) && (
          <ThemedText
            variant="captionStrong"
            color={isMistake ? colors.errorOnPaper : colors.successOnPaper}
          >
            {note}
          </ThemedText>
        )}
      </View>
      {isMistakeShown && (
        <PopIn initialScale={2}>
          <Art
            name={isTapped ? 'adhesive_bandage' : 'red_exclamation_mark'}
            size={spacing.xxl}
          />
        </PopIn>
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
    borderTopWidth: 1,
    borderColor: colors.paperLine,
  },
  mistake: { backgroundColor: sceneColors.mistakeHighlight },
  text: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});
