import type { TaxBand, TaxRates } from '../../api/generated/arcadeApi';
import { sumNumbers } from '../../utils/arithmetic';

const MONTHS_PER_YEAR = 12;

/** Monthly amounts in whole pounds. */
export interface Payslip {
  gross: number;
  incomeTax: number;
  nationalInsurance: number;
  takeHome: number;
}

function calculateMonthlyDeduction(
  annualSalary: number,
  bands: readonly TaxBand[],
): number {
  const deductions = bands.map((band, index) => {
    const upperLimit = Math.min(
      annualSalary,
      bands[index + 1]?.threshold ?? Infinity,
    );
    return Math.max(0, upperLimit - band.threshold) * band.rate;
  });
  return Math.round(sumNumbers(deductions) / MONTHS_PER_YEAR);
}

/** Valid for an `annualSalary` of up to £100,000, above which the personal allowance tapers. */
export function calculatePayslip(
  annualSalary: number,
  rates: TaxRates,
): Payslip {
  const gross = Math.round(annualSalary / MONTHS_PER_YEAR);
  const incomeTax = calculateMonthlyDeduction(
    annualSalary,
    rates.incomeTaxBands,
  );
  const nationalInsurance = calculateMonthlyDeduction(
    annualSalary,
    rates.nationalInsuranceBands,
  );
  return {
    gross,
    incomeTax,
    nationalInsurance,
    takeHome: gross - incomeTax - nationalInsurance,
  };
}
