import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SurvivalContent } from '../../../api/generated/arcadeApi';
import type { CareerWithPay } from '../../../games/careerPay';
import { calculatePayslip } from '../../../games/survival-simulator/payslip';
import {
  type BudgetState,
  createBudgetState,
} from '../../../games/survival-simulator/rules';
import { colors } from '../../../theme/tokens';
import { formatPounds } from '../../../utils/format';
import { RowCard } from '../../common/RowCard';
import { ThemedText } from '../../common/ThemedText';
import { GameLayout } from '../GameLayout';
import { MoneySheet } from '../../charts/MoneySheet';
import { BudgetOptions } from './BudgetOptions';
import { QuestionScene } from './QuestionScene';

interface SurvivalSetupProps {
  content: SurvivalContent;
  jobOffers: CareerWithPay[];
  onReady: (career: CareerWithPay, state: BudgetState) => void;
}

/** The steps before the first month: choose a job, read its payslip and choose a home. */
export function SurvivalSetup({
  content,
  jobOffers,
  onReady,
}: SurvivalSetupProps): ReactElement {
  const { t } = useTranslation('games');
  const [career, setCareer] = useState<CareerWithPay | null>(null);

  if (!career) {
    return (
      <GameLayout key="job" fraction={0}>
        <QuestionScene art="handshake" question={t('survival.chooseJob')} />
        {jobOffers.map(offer => (
          <RowCard
            key={offer.id}
            art={offer.art}
            title={offer.title}
            subtitle={t('survival.starterPay', {
              salary: formatPounds(offer.pay.starter),
            })}
            onPress={() => setCareer(offer)}
          />
        ))}
        <ThemedText variant="caption" color={colors.textMuted} align="center">
          {[
            ...new Set(
              jobOffers.map(({ pay: { source, year } }) =>
                t('survival.paySource', { source, year }),
              ),
            ),
          ].join('. ')}
        </ThemedText>
      </GameLayout>
    );
  }

  const payslip = calculatePayslip(career.pay.starter, content.taxRates);
  return (
    <GameLayout key="home" fraction={0}>
      <MoneySheet
        title={t('survival.payslip')}
        lines={[
          { label: t('survival.gross'), amount: payslip.gross },
          { label: t('survival.incomeTax'), amount: -payslip.incomeTax },
          {
            label: t('survival.nationalInsurance'),
            amount: -payslip.nationalInsurance,
          },
        ]}
        total={{ label: t('survival.takeHome'), amount: payslip.takeHome }}
        formatAmount={formatPounds}
        note={t('survival.taxSource', { ...content.taxRates })}
      />
      <ThemedText role="heading" variant="heading">
        {t('survival.chooseHome')}
      </ThemedText>
      <BudgetOptions
        options={content.homes}
        onChoose={home =>
          onReady(career, createBudgetState(payslip.takeHome, home))
        }
      />
      <ThemedText variant="caption" color={colors.textMuted}>
        {t('survival.examplePrices', {
          bills: formatPounds(content.monthlyBills),
        })}
      </ThemedText>
    </GameLayout>
  );
}
