import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { HouseQuestion } from '../../api/generated/onboardingApi';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFeedback } from '../../hooks/useFeedback';
import { colors, sizes, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { GlimPrompt } from '../common/GlimPrompt';
import { OptionCard } from '../common/OptionCard';
import { PopIn } from '../common/PopIn';
import { ThemedText } from '../common/ThemedText';
import { OnboardingFrame } from './OnboardingFrame';

interface QuizStepProps {
  questions: HouseQuestion[];
  questionIndex: number;
  onAnswer: (optionId: string) => void;
  onBack: () => void;
}

export function QuizStep({
  questions,
  questionIndex,
  onAnswer,
  onBack,
}: QuizStepProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const playFeedback = useFeedback();
  const question = questions[questionIndex];
  useAnnouncement(question.text);

  function chooseOption(optionId: string): void {
    playFeedback('tap');
    onAnswer(optionId);
  }

  return (
    <OnboardingFrame
      progress={0.16 + (0.6 * questionIndex) / questions.length}
      onBack={onBack}
    >
      <PopIn key={question.id} initialScale={0.95} style={styles.question}>
        {questionIndex === 0 ? (
          <GlimPrompt text={t('quiz.intro')} />
        ) : (
          <Art name={question.art} size={sizes.artLarge} style={styles.art} />
        )}
        <ThemedText
          variant="captionStrong"
          color={colors.primary}
          align="center"
        >
          {t('quiz.question', {
            number: questionIndex + 1,
            total: questions.length,
          })}
        </ThemedText>
        <ThemedText
          role="heading"
          variant="heading"
          align="center"
          style={styles.text}
        >
          {question.text}
        </ThemedText>
        {question.options.map(option => (
          <OptionCard
            key={option.id}
            label={option.text}
            isSelected={false}
            onPress={() => chooseOption(option.id)}
            style={styles.option}
          />
        ))}
      </PopIn>
    </OnboardingFrame>
  );
}

const styles = StyleSheet.create({
  question: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  art: { alignSelf: 'center' },
  text: { marginBottom: spacing.sm },
  option: { minHeight: 64 },
});
