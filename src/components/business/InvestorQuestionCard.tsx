import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { INVESTORS } from '../../games/business/investors';
import type { InvestorQuestion } from '../../games/business/pitch';
import { formatNumber, formatPounds } from '../../utils/format';
import { Art } from '../common/Art';
import { OptionCard } from '../common/OptionCard';
import { SpeechBubble } from '../common/SpeechBubble';
import { Notice } from '../feedback/Notice';

const OUTCOME_TONES = {
  correct: 'success',
  wrong: 'warning',
  unsure: 'info',
} as const;

interface InvestorQuestionCardProps {
  question: InvestorQuestion;
  /** Undefined until answered. Null means that the founder admitted to not knowing. */
  answer: number | null | undefined;
  onAnswer: (answer: number | null) => void;
}

export function InvestorQuestionCard({
  question,
  answer,
  onAnswer,
}: InvestorQuestionCardProps): ReactElement {
  const { t } = useTranslation('business');
  const { kind, investorId, correctOption } = question;
  const formatOption =
    kind === 'margin' || kind === 'refunds' ? formatPounds : formatNumber;
  const figures = {
    first: question.operands[0],
    second: question.operands[1],
    result: formatOption(correctOption),
  };
  const isAnswered = answer !== undefined;
  const outcome =
    answer === null ? 'unsure' : answer === correctOption ? 'correct' : 'wrong';

  function getResult(option: number) {
    if (isAnswered && option === correctOption) {
      return 'correct';
    }
    return option === answer ? 'incorrect' : undefined;
  }

  return (
    <>
      <SpeechBubble
        portrait={<Art name={INVESTORS[investorId].art} size={56} />}
        speakerName={t(`investors.${investorId}.name`)}
        text={t(`questions.${kind}.text`, figures)}
      />
      {isAnswered && (
        <Notice
          tone={OUTCOME_TONES[outcome]}
          title={t(`pitch.outcomes.${outcome}`)}
          message={t(`questions.${kind}.working`, figures)}
        />
      )}
      {question.options.map(option => (
        <OptionCard
          key={option}
          label={formatOption(option)}
          isSelected={option === answer}
          result={getResult(option)}
          isDisabled={isAnswered}
          onPress={() => onAnswer(option)}
        />
      ))}
      {!isAnswered && (
        <OptionCard
          label={t('pitch.unsure')}
          isSelected={false}
          onPress={() => onAnswer(null)}
        />
      )}
    </>
  );
}
