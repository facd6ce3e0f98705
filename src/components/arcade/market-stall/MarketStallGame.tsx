import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getItemAt } from '../../../games/collections';
import {
  calculateStallScore,
  createStallState,
  DAY_COUNT,
  getMaxPricePence,
  getMaxStock,
  getProfitPence,
  isStallGameOver,
  playDay,
  PRICE_STEP_PENCE,
  STOCK_STEP,
} from '../../../games/market-stall/rules';
import { useFeedback } from '../../../hooks/useFeedback';
import { spacing } from '../../../theme/tokens';
import { formatPence } from '../../../utils/arcade/formatPence';
import { sumNumbers } from '../../../utils/arithmetic';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { StatPill } from '../../common/StatPill';
import { Stepper } from '../../forms/Stepper';
import { GameLayout } from '../GameLayout';
import type { GameProps } from '../gameTypes';
import { DayReceipt } from './DayReceipt';
import { StallScene } from './StallScene';

const RELATED_CAREER_IDS = [
  'entrepreneur',
  'retail-buyer',
  'barista',
  'accountant',
];
const INITIAL_STOCK = 30;

export function MarketStallGame({
  content,
  seed,
  onFinish,
}: GameProps): ReactElement {
  const { t } = useTranslation('games');
  const playFeedback = useFeedback();
  const [state, setState] = useState(() =>
    createStallState(content.marketStall, seed),
  );
  const [dayIndex, setDayIndex] = useState(0);
  const [pricePence, setPricePence] = useState(state.product.usualPricePence);
  const [preferredStock, setPreferredStock] = useState(INITIAL_STOCK);
  const { product, reports } = state;
  const stock = Math.min(preferredStock, getMaxStock(state));
  const report = reports[dayIndex];

  function openStall(): void {
    const tradedState = playDay(state, { pricePence, stock });
    playFeedback(
      tradedState.cashPence > state.cashPence ? 'correct' : 'mistake',
    );
    setState(tradedState);
  }

  function finishGame(): void {
    const profitPence = sumNumbers(reports.map(getProfitPence));
    onFinish({
      score: calculateStallScore(state),
      summary: t(
        profitPence < 0
          ? 'marketStall.summaryLoss'
          : 'marketStall.summaryProfit',
        { amount: formatPence(Math.abs(profitPence)), count: reports.length },
      ),
      lessons: [
        t('marketStall.profitLesson', {
          revenue: formatPence(
            sumNumbers(reports.map(day => day.revenuePence)),
          ),
          costs: formatPence(sumNumbers(reports.map(day => day.costPence))),
        }),
        t('marketStall.demandLesson', {
          wasted: sumNumbers(reports.map(day => day.stock - day.soldCount)),
          missed: sumNumbers(reports.map(day => day.demand - day.soldCount)),
        }),
      ],
      careerIds: RELATED_CAREER_IDS,
    });
  }

  return (
    <GameLayout
      fraction={reports.length / DAY_COUNT}
      status={<StatPill art="money_bag" text={formatPence(state.cashPence)} />}
      footer={
        report ? (
          <Button
            label={t('continue')}
            onPress={
              isStallGameOver(state)
                ? finishGame
                : () => setDayIndex(dayIndex + 1)
            }
          />
        ) : (
          <Button
            label={t('marketStall.open', { day: dayIndex + 1 })}
            onPress={openStall}
          />
        )
      }
    >
      <StallScene
        day={getItemAt(state.days, dayIndex)}
        product={product}
        stock={report ? report.stock - report.soldCount : stock}
        hasTraded={report !== undefined}
      />
      {report ? (
        <DayReceipt report={report} />
      ) : (
        <Card style={styles.controls}>
          <Stepper
            label={t('marketStall.price')}
            hint={t('marketStall.usualPrice', {
              price: formatPence(product.usualPricePence),
            })}
            value={pricePence}
            min={PRICE_STEP_PENCE}
            max={getMaxPricePence(product)}
            step={PRICE_STEP_PENCE}
            formatValue={formatPence}
            onChange={setPricePence}
          />
          <Stepper
            label={t('marketStall.stock')}
            hint={t('marketStall.unitCost', {
              cost: formatPence(product.unitCostPence),
            })}
            value={stock}
            min={STOCK_STEP}
            max={getMaxStock(state)}
            step={STOCK_STEP}
            onChange={setPreferredStock}
          />
        </Card>
      )}
    </GameLayout>
  );
}

const styles = StyleSheet.create({
  controls: { padding: spacing.md },
});
