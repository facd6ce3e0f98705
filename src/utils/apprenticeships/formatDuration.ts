import i18next from 'i18next';

const MONTHS_PER_YEAR = 12;

/** Formats a duration as "3 years" or "4 years 6 months", or below two years as "18 months". */
export function formatDuration(monthCount: number): string {
  const yearCount = Math.floor(monthCount / MONTHS_PER_YEAR);
  const extraMonthCount = monthCount % MONTHS_PER_YEAR;
  const years = i18next.t('apprenticeships:years', { count: yearCount });
  if (extraMonthCount === 0) {
    return years;
  }
  return yearCount < 2
    ? i18next.t('apprenticeships:months', { count: monthCount })
    : `${years} ${i18next.t('apprenticeships:months', { count: extraMonthCount })}`;
}
