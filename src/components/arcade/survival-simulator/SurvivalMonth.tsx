import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  BudgetOption,
  BudgetSurprise,
  SurvivalContent,
} from '../../../api/generated/arcadeApi';
import { getItemAt } from '../../../games/collections';
import {
  type BudgetState,
  MONTH_COUNT,
  playMonth,
} from '../../../games/survival-simulator/rules';
import { useSceneLayout } from '../../../hooks/arcade/useSceneLayout';
import { formatPounds } from '../../../utils/format';
import { Button } from '../../common/Button';
import { StatPill } from '../../common/StatPill';
import { Notice } from '../../feedback/Notice';
import { GameLayout } from '../GameLayout';
import { MoneySheet } from '../../charts/MoneySheet';
import { BankCard } from './BankCard';
import { BudgetOptions } from './BudgetOptions';
import { QuestionScene } from './QuestionScene';

interface SurvivalMonthProps {
  content: SurvivalContent;
  state: BudgetState;
  surprise: BudgetSurprise;
  onComplete: (state: BudgetState) => void;
}

/** One month: choose a lifestyle, answer the surprise and read the statement. */
export function SurvivalMonth({
  content,
  state,
  surprise,
  onComplete,
}: SurvivalMonthProps): ReactElement {
  const { t } = useTranslation('games');
  const [lifestyle, setLifestyle] = useState<BudgetOption | null>(null);
  const [settledState, setSettledState] = useState<BudgetState | null>(null);
  const { isShortScreen } = useSceneLayout();
  const monthIndex = state.statements.length;

  function renderStep(): ReactElement {
    if (settledState) {
      return (
        <>
          <MoneySheet
            title={t('survival.statement')}
            lines={getItemAt(settledState.statements, monthIndex).map(
              ({ kind, amount }) => ({
                label: t(`survival.transactions.${kind}`),
                amount,
              }),
            )}
            total={{
              label: t('survival.leftOver'),
              amount: settledState.balance - state.balance,
            }}
            formatAmount={formatPounds}
          />
          {isShortScreen ? (
            <Notice message={surprise.lesson} />
          ) : (
            <QuestionScene art="light_bulb" question={surprise.lesson} />
          )}
        </>
      );
    }
    if (lifestyle) {
      return (
        <>
          <QuestionScene art={surprise.art} question={surprise.text} />
          <BudgetOptions
            options={surprise.responses}
            onChoose={surpriseResponse =>
              setSettledState(
                playMonth(state, content.monthlyBills, {
                  lifestyle,
                  surpriseResponse,
                }),
              )
            }
          />
        </>
      );
    }
    return (
      <>
        <QuestionScene
          art="spiral_calendar"
          question={t('survival.chooseLifestyle', {
            amount: formatPounds(
              state.takeHomePay - state.home.cost - content.monthlyBills,
            ),
          })}
        />
        <BudgetOptions options={content.lifestyles} onChoose={setLifestyle} />
      </>
    );
  }

  return (
    <GameLayout
      fraction={(settledState ?? state).statements.length / MONTH_COUNT}
      status={
        <StatPill
          art="spiral_calendar"
          text={t('survival.month', { number: monthIndex + 1 })}
        />
      }
      footer={
        settledState && (
          <Button
            label={t('continue')}
            onPress={() => onComplete(settledState)}
          />
        )
      }
    >
      <BankCard state={settledState ?? state} />
      {renderStep()}
    </GameLayout>
  );
}
