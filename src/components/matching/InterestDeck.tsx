import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  CardAnswer,
  InterestCard,
  InterestQuizRequest,
} from '../../api/generated/matchingApi';
import { useQuizDraft } from '../../hooks/matching/useQuizDraft';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFeedback } from '../../hooks/useFeedback';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';
import { ProgressBar } from '../common/ProgressBar';
import { SwipeCard } from '../common/SwipeCard';
import { ThemedText } from '../common/ThemedText';
import { Screen } from '../layout/Screen';
import { AnswerButtons } from './AnswerButtons';
import { CardFace } from './CardFace';
import { DepartingCard, type Departure } from './DepartingCard';

interface InterestDeckProps {
  cards: InterestCard[];
  onComplete: (answers: InterestQuizRequest['answers']) => void;
}

export function InterestDeck({
  cards,
  onComplete,
}: InterestDeckProps): ReactElement {
  const { t } = useTranslation('matching');
  const playFeedback = useFeedback();
  const [answers, setAnswers, clearAnswers] = useQuizDraft();
  const [departure, setDeparture] = useState<Departure>();
  const [isComplete, setIsComplete] = useState(false);

  const unansweredIndex = cards.findIndex(({ id }) => !(id in answers));
  const index =
    isComplete || unansweredIndex < 0 ? cards.length - 1 : unansweredIndex;
  const card = cards[index];
  const nextCard = cards[index + 1];
  const progressText = t('quiz.progress', {
    number: index + 1,
    total: cards.length,
  });
  useAnnouncement(card.text);

  function recordAnswer(answer: CardAnswer, releaseX = 0): void {
    if (isComplete) {
      return;
    }
    const nextAnswers = { ...answers, [card.id]: answer };
    playFeedback('tap');
    setDeparture({ card, answer, releaseX });
    if (cards.every(({ id }) => id in nextAnswers)) {
      setIsComplete(true);
      clearAnswers();
      onComplete(nextAnswers);
    } else {
      setAnswers(nextAnswers);
    }
  }

  function undoAnswer(): void {
    setDeparture(undefined);
    setAnswers(
      Object.fromEntries(
        cards.slice(0, index - 1).map(({ id }) => [id, answers[id]]),
      ),
    );
  }

  return (
    <Screen
      backdrop="sky"
      leading="close"
      isScrollable={false}
      headerCenter={
        <ProgressBar
          fraction={index / cards.length}
          label={progressText}
          color={colors.blue}
        />
      }
      headerRight={
        <IconButton
          icon={Undo2}
          label={t('quiz.undo')}
          isDisabled={index === 0 || isComplete}
          onPress={undoAnswer}
        />
      }
      footer={<AnswerButtons onAnswer={recordAnswer} />}
    >
      <View style={styles.deck}>
        {nextCard && (
          <>
            <View style={styles.bottomCard} />
            <View aria-hidden style={StyleSheet.absoluteFill}>
              <CardFace card={nextCard} />
            </View>
          </>
        )}
        {!isComplete && (
          <SwipeCard
            key={card.id}
            stamps={{
              left: { label: t('quiz.answers.no'), color: colors.error },
              right: { label: t('quiz.answers.yes'), color: colors.success },
            }}
            onSwipe={(side, releaseX) =>
              recordAnswer(side === 'right' ? 'yes' : 'no', releaseX)
            }
          >
            <CardFace card={card} />
          </SwipeCard>
        )}
        {departure && (
          <DepartingCard
            key={`departing-${departure.card.id}`}
            {...departure}
          />
        )}
      </View>
      <ThemedText variant="caption" align="center">
        {index === 0 ? t('quiz.hint') : progressText}
      </ThemedText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  deck: {
    flex: 1,
    width: '96%',
    maxWidth: sizes.maxDialogWidth,
    alignSelf: 'center',
    marginVertical: spacing.sm,
  },
  bottomCard: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.dialog,
    backgroundColor: colors.glass,
    transform: [{ rotate: '-3deg' }],
  },
});
