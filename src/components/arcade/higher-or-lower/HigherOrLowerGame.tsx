import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getItemAt } from '../../../games/collections';
import {
  createCareerSequence,
  getCorrectGuess,
  type PayGuess,
} from '../../../games/higher-or-lower/rules';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFeedback } from '../../../hooks/useFeedback';
import { gamePalettes, sceneColors } from '../../../theme/arcadePalette';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import { formatPounds } from '../../../utils/format';
import { Art } from '../../common/Art';
import { Button } from '../../common/Button';
import { StatPill } from '../../common/StatPill';
import { ThemedText } from '../../common/ThemedText';
import { GameLayout } from '../GameLayout';
import { GameTimeout } from '../GameTimeout';
import type { GameProps } from '../gameTypes';
import { KeyRow } from '../KeyRow';
import { PayCard } from './PayCard';

const REVEAL_DURATION_MS = 1300;
/** The progress bar fills at this streak, or at a new best score when that is higher. */
const MIN_STREAK_GOAL = 10;

export function HigherOrLowerGame({
  content,
  seed,
  bestScore,
  onFinish,
}: GameProps): ReactElement {
  const { t } = useTranslation('games');
  const playFeedback = useFeedback();
  const [sequence] = useState(() =>
    createCareerSequence(content.careers, seed),
  );
  const [pairIndex, setPairIndex] = useState(0);
  const [guess, setGuess] = useState<PayGuess | null>(null);
  const known = getItemAt(sequence, pairIndex);
  const hidden = getItemAt(sequence, pairIndex + 1);
  const correctGuess = getCorrectGuess(known, hidden);
  const isCorrect = guess === correctGuess;
  const streak = pairIndex + (isCorrect ? 1 : 0);
  const comparison = t(`higherOrLower.${correctGuess}By`, {
    gap: formatPounds(Math.abs(hidden.pay.experienced - known.pay.experienced)),
  });
  useAnnouncement(guess ? comparison : undefined);

  function submitGuess(choice: PayGuess): void {
    playFeedback(choice === correctGuess ? 'correct' : 'mistake');
    setGuess(choice);
  }

  function finishGame(): void {
    onFinish({
      score: streak,
      summary: t('higherOrLower.summary', { count: streak }),
      lessons: [
        t('payRange', {
          title: hidden.title,
          starter: formatPounds(hidden.pay.starter),
          experienced: formatPounds(hidden.pay.experienced),
          source: hidden.pay.source,
          year: hidden.pay.year,
        }),
        t('higherOrLower.lesson'),
      ],
      careerIds: sequence
        .slice(0, pairIndex + 2)
        .reverse()
        .map(({ id }) => id),
    });
  }

  function showNextPair(): void {
    setPairIndex(pairIndex + 1);
    setGuess(null);
  }

  return (
    <GameLayout
      fraction={streak / Math.max(MIN_STREAK_GOAL, bestScore + 1)}
      status={
        <StatPill
          art="high_voltage"
          text={t('higherOrLower.streak', { count: streak })}
        />
      }
      footer={
        guess && !isCorrect ? (
          <Button label={t('continue')} onPress={finishGame} />
        ) : (
          <KeyRow>
            <Button
              label={t('higherOrLower.higher')}
              icon={ArrowUp}
              variant="success"
              isDisabled={isCorrect}
              onPress={() => submitGuess('higher')}
            />
            <Button
              label={t('higherOrLower.lower')}
              icon={ArrowDown}
              variant="danger"
              isDisabled={isCorrect}
              onPress={() => submitGuess('lower')}
            />
          </KeyRow>
        )
      }
    >
      {isCorrect && (
        <GameTimeout
          durationMs={REVEAL_DURATION_MS}
          onElapsed={streak === sequence.length - 1 ? finishGame : showNextPair}
        />
      )}
      <PayCard
        key={`known-${known.id}`}
        career={known}
        stops={sceneColors.knownCard}
        isRevealed
      />
      <View aria-hidden style={styles.versus}>
        {guess ? (
          <Art
            name={isCorrect ? 'check_mark_button' : 'cross_mark'}
            size={sizes.artSmall}
          />
        ) : (
          <ThemedText variant="subheading" maxFontSizeMultiplier={1}>
            {t('higherOrLower.versus')}
          </ThemedText>
        )}
      </View>
      <PayCard
        key={hidden.id}
        career={hidden}
        stops={gamePalettes['higher-or-lower'].panel}
        isRevealed={guess !== null}
      />
      <View>
        <ThemedText align="center">
          {guess ? comparison : t('higherOrLower.question')}
        </ThemedText>
        <ThemedText variant="caption" color={colors.textMuted} align="center">
          {t('higherOrLower.source', {
            source: hidden.pay.source,
            years: [...new Set([known.pay.year, hidden.pay.year])].join(', '),
          })}
        </ThemedText>
      </View>
    </GameLayout>
  );
}

const styles = StyleSheet.create({
  versus: {
    zIndex: 1,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: -(sizes.touchTarget + spacing.md) / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
});
