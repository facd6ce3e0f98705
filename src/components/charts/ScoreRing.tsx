import type { ReactElement } from 'react';
import { colors } from '../../theme/tokens';
import { ThemedText } from '../common/ThemedText';
import { RingGauge } from './RingGauge';

const HIGH_SCORE = 80;
const MIDDLE_SCORE = 50;

function getScoreColor(score: number): string {
  if (score >= HIGH_SCORE) {
    return colors.success;
  }
  return score >= MIDDLE_SCORE ? colors.primary : colors.warning;
}

interface ScoreRingProps {
  /** From 0 to 100. */
  score: number;
  isLarge?: boolean;
}

export function ScoreRing({
  score,
  isLarge = false,
}: ScoreRingProps): ReactElement {
  return (
    <RingGauge
      fraction={score / 100}
      color={getScoreColor(score)}
      size={isLarge ? 104 : 48}
    >
      <ThemedText
        variant={isLarge ? 'title' : 'captionStrong'}
        maxFontSizeMultiplier={1.2}
      >
        {score}
      </ThemedText>
    </RingGauge>
  );
}
