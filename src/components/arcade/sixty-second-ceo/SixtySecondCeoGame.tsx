import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getItemAt } from '../../../games/collections';
import {
  applyDecision,
  type CeoState,
  createCeoState,
  getLowestMeter,
  hasCompanyFailed,
  isCeoGameOver,
  type Side,
  TIME_LIMIT_MS,
} from '../../../games/sixty-second-ceo/rules';
import { useFeedback } from '../../../hooks/useFeedback';
import { CountdownBar } from '../CountdownBar';
import { GameLayout } from '../GameLayout';
import type { GameProps } from '../gameTypes';
import { KeyRow } from '../KeyRow';
import { ScorePill } from '../ScorePill';
import { ChoiceKey } from './ChoiceKey';
import { DecisionCard } from './DecisionCard';
import { MeterBoard } from './MeterBoard';

const RELATED_CAREER_IDS = [
  'entrepreneur',
  'retail-manager',
  'management-consultant',
  'human-resources-officer',
];

export function SixtySecondCeoGame({
  content,
  seed,
  isRelaxed,
  onFinish,
}: GameProps): ReactElement {
  const { t } = useTranslation('games');
  const playFeedback = useFeedback();
  const [state, setState] = useState(() =>
    createCeoState(content.ceoDecisions, seed),
  );
  const decision = getItemAt(state.decisions, state.decisionIndex);

  function finishGame(finalState: CeoState): void {
    const lowestMeter = getLowestMeter(finalState.meters);
    onFinish({
      score: finalState.score,
      summary: hasCompanyFailed(finalState)
        ? t(`ceo.failures.${lowestMeter}`)
        : t('ceo.summary', { count: finalState.decisionIndex }),
      lessons: [t(`ceo.lessons.${lowestMeter}`), t('ceo.lessons.tradeOff')],
      careerIds: RELATED_CAREER_IDS,
    });
  }

  function submitDecision(side: Side): void {
    const nextState = applyDecision(state, side);
    playFeedback('tap');
    if (isCeoGameOver(nextState)) {
      finishGame(nextState);
    } else {
      setState(nextState);
    }
  }

  return (
    <GameLayout
      isScrollable={false}
      fraction={state.decisionIndex / state.decisions.length}
      timer={
        !isRelaxed && (
          <CountdownBar
            durationMs={TIME_LIMIT_MS}
            onElapsed={() => finishGame(state)}
          />
        )
      }
      status={<ScorePill score={state.score} />}
      footer={
        <KeyRow>
          <ChoiceKey
            side="left"
            choice={decision.left}
            onPress={() => submitDecision('left')}
          />
          <ChoiceKey
            side="right"
            choice={decision.right}
            onPress={() => submitDecision('right')}
          />
        </KeyRow>
      }
    >
      <MeterBoard meters={state.meters} />
      <DecisionCard
        key={state.decisionIndex}
        decision={decision}
        onDecide={submitDecision}
      />
    </GameLayout>
  );
}
