import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PinSummary } from '../../api/generated/pinsApi';
import { notePaperColors } from '../../theme/dormPalette';
import { applyOpacity, colors, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { ThemedText } from '../common/ThemedText';
import { PinnedPaper } from './PinnedPaper';

const ROTATIONS_DEGREES = [-2.5, 1.5, -1, 2.5, -2];
const PICTURE_COLORS = { career: colors.blue, course: colors.violet };
const PICTURE_SIZE = 64;

/** Derives a number from `id`, so that a pin keeps its tilt and colour when others come and go. */
function sumCharacterCodes(id: string): number {
  return [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
}

interface PinCardProps {
  pin: PinSummary;
  onPress: () => void;
}

/** A note as a sticky note, or a career or course as a photograph. */
export function PinCard({ pin, onPress }: PinCardProps): ReactElement {
  const seed = sumCharacterCodes(pin.id);

  return (
    <PinnedPaper
      color={
        pin.kind === 'note'
          ? notePaperColors[seed % notePaperColors.length]
          : undefined
      }
      rotationDegrees={ROTATIONS_DEGREES[seed % ROTATIONS_DEGREES.length]}
      onPress={onPress}
    >
      {pin.kind !== 'note' && (
        <View
          style={[
            styles.picture,
            { backgroundColor: applyOpacity(PICTURE_COLORS[pin.kind], 0.4) },
          ]}
        >
          <Art name={pin.art} size={PICTURE_SIZE} />
        </View>
      )}
      <ThemedText
        maxFontSizeMultiplier={1.3}
        variant={pin.kind === 'note' ? 'body' : 'captionStrong'}
        color={colors.textOnAccent}
      >
        {pin.title}
      </ThemedText>
      {pin.kind !== 'note' && (
        <ThemedText
          maxFontSizeMultiplier={1.3}
          variant="caption"
          color={colors.textMutedOnPaper}
        >
          {pin.subtitle}
        </ThemedText>
      )}
    </PinnedPaper>
  );
}

const styles = StyleSheet.create({
  picture: {
    alignItems: 'center',
    marginBottom: spacing.xs,
    paddingVertical: spacing.md,
  },
});
