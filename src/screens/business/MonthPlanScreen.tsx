import { useDraft } from '../../hooks/useDraft';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BusinessGate,
  type BusinessStepProps,
} from '../../components/business/BusinessGate';
import { DecisionControls } from '../../components/business/DecisionControls';
import { EventSheet } from '../../components/business/EventSheet';
import { ForecastCard } from '../../components/business/ForecastCard';
import { Button } from '../../components/common/Button';
import { RowCard } from '../../components/common/RowCard';
import { StatPill } from '../../components/common/StatPill';
import { LiveText } from '../../components/feedback/LiveText';
import { Screen } from '../../components/layout/Screen';
import { getStage } from '../../games/business/business';
import { EVENTS, getUpcomingEventId } from '../../games/business/events';
import {
  getInitialDecision,
  type MonthPlan,
  planMonth,
  playMonth,
} from '../../games/business/month';
import type { EventChoice } from '../../games/business/types';
import { useCelebrationPause } from '../../hooks/useCelebrationPause';
import type { ScreenProps } from '../../navigation/types';
import { colors } from '../../theme/tokens';
import { formatMonthName } from '../../utils/business/formatBusiness';
import { formatPounds } from '../../utils/format';

const BUDGET_COLORS = {
  safe: colors.textMuted,
  risky: colors.warning,
  unaffordable: colors.error,
};

function getBudgetStatus(plan: MonthPlan): keyof typeof BUDGET_COLORS {
  if (!plan.isAffordable) {
    return 'unaffordable';
  }
  return plan.minClosingCash < 0 ? 'risky' : 'safe';
}

function MonthPlanner({
  business,
  saveBusiness,
  onPlayed,
}: BusinessStepProps & { onPlayed: (month: number) => void }): ReactElement {
  const { t } = useTranslation('business');
  const month = business.months.length + 1;
  const eventId = getUpcomingEventId(business);
  const [settings, setSettings, clearSettings] = useDraft(
    `business:${business.id}:month:${month}`,
    getInitialDecision(business),
  );
  const [eventChoice, setEventChoice] = useState<EventChoice>();
  const [isEventOpen, setIsEventOpen] = useState(true);

  const decision = { ...settings, eventChoice: eventChoice ?? 'decline' };
  const plan = planMonth(business, decision);
  const budgetStatus = getBudgetStatus(plan);
  const cash = formatPounds(business.cash);
  const monthName = formatMonthName(month - 1);

  function finishMonth() {
    saveBusiness(playMonth(business, decision));
    clearSettings();
    onPlayed(month);
  }

  return (
    <Screen
      title={t('month', { month })}
      backdrop="startup"
      headerRight={
        <StatPill
          art="pound_banknote"
          text={cash}
          accessibilityLabel={t('plan.cashInHand', { cash })}
        />
      }
      footer={
        <>
          <LiveText
            variant="captionStrong"
            color={BUDGET_COLORS[budgetStatus]}
            align="center"
          >
            {t(`plan.budget.${budgetStatus}`, {
              upfront: formatPounds(plan.upfrontCost),
              monthEnd: formatPounds(plan.monthEndCost),
              cash,
            })}
          </LiveText>
          {eventId && !eventChoice ? (
            <Button
              label={t('plan.decideEvent')}
              onPress={() => setIsEventOpen(true)}
            />
          ) : (
            <Button
              label={t('plan.trade', { monthName })}
              isDisabled={!plan.isAffordable}
              onPress={finishMonth}
            />
          )}
        </>
      }
    >
      {eventId && (
        <RowCard
          art={EVENTS[eventId].art}
          accentColor={colors.orange}
          title={t(`events.${eventId}.title`)}
          subtitle={
            eventChoice
              ? t(`events.${eventId}.${eventChoice}`)
              : t('plan.undecided')
          }
          onPress={() => setIsEventOpen(true)}
        />
      )}
      <ForecastCard business={business} decision={decision} plan={plan} />
      <DecisionControls
        business={business}
        decision={decision}
        plan={plan}
        onChange={changes => setSettings({ ...settings, ...changes })}
      />
      {eventId && (
        <EventSheet
          eventId={eventId}
          choice={eventChoice}
          cash={business.cash}
          isOpen={isEventOpen}
          onClose={() => setIsEventOpen(false)}
          onChoose={choice => {
            setEventChoice(choice);
            setIsEventOpen(false);
          }}
        />
      )}
    </Screen>
  );
}

export function MonthPlanScreen({
  navigation,
}: ScreenProps<'MonthPlan'>): ReactElement {
  useCelebrationPause();
  return (
    <BusinessGate isReady={business => getStage(business) === 'trading'}>
      {props => (
        <MonthPlanner
          key={`${props.business.id}:${props.business.months.length}`}
          {...props}
          onPlayed={month => navigation.replace('MonthReport', { month })}
        />
      )}
    </BusinessGate>
  );
}
