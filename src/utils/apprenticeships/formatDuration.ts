import i18next from 'i18next';

const MONTHS_PER_YEAR = 12;

/** Formats whole years as "3 years", and any other duration as "18 months". */
export function formatDuration(monthCount: number): string {
  return monthCount % MONTHS_PER_YEAR === 0
    ? i18next.t('apprenticeships:years', {
        count: monthCount / MONTHS_PER_YEAR,
      })
    : i18next.t('apprenticeships:months', { count: monthCount });
}
