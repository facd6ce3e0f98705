import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CareerWithPay } from '../../../games/careerPay';
import { getItemAt } from '../../../games/collections';
import {
  type BudgetState,
  calculateBudgetScore,
  createScenario,
  getFailureCause,
  isBudgetGameOver,
  OVERDRAFT_LIMIT,
} from '../../../games/survival-simulator/rules';
import { formatPounds } from '../../../utils/format';
import type { GameProps } from '../gameTypes';
import { SurvivalMonth } from './SurvivalMonth';
import { SurvivalSetup } from './SurvivalSetup';

export function SurvivalSimulatorGame({
  content,
  seed,
  onFinish,
}: GameProps): ReactElement {
  const { t } = useTranslation('games');
  const [{ jobOffers, surprises }] = useState(() =>
    createScenario(content.careers, content.survival, seed),
  );
  const [run, setRun] = useState<{
    career: CareerWithPay;
    state: BudgetState;
  } | null>(null);

  if (!run) {
    return (
      <SurvivalSetup
        content={content.survival}
        jobOffers={jobOffers}
        onReady={(career, state) => setRun({ career, state })}
      />
    );
  }

  const { career } = run;
  const monthIndex = run.state.statements.length;
  const surprise = getItemAt(surprises, monthIndex);

  function completeMonth(state: BudgetState): void {
    if (!isBudgetGameOver(state)) {
      setRun({ career, state });
      return;
    }
    onFinish({
      score: calculateBudgetScore(state),
      summary: t(`survival.endings.${getFailureCause(state) ?? 'survived'}`, {
        balance: formatPounds(state.balance),
        wellbeing: state.wellbeing,
        limit: formatPounds(OVERDRAFT_LIMIT),
      }),
      lessons: [
        t('survival.taxLesson', {
          salary: formatPounds(career.pay.starter),
          takeHome: formatPounds(state.takeHomePay),
        }),
        t('survival.rentLesson', {
          percent: Math.round((100 * state.home.cost) / state.takeHomePay),
        }),
        surprise.lesson,
      ],
      careerIds: [
        career.id,
        ...jobOffers.map(({ id }) => id),
        'financial-adviser',
      ],
    });
  }

  return (
    <SurvivalMonth
      key={monthIndex}
      content={content.survival}
      state={run.state}
      surprise={surprise}
      onComplete={completeMonth}
    />
  );
}
