import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CareerProfile } from '../../api/generated/careersApi';
import { RowCard } from '../common/RowCard';

export function HoursCard({
  hours,
}: Pick<CareerProfile, 'hours'>): ReactElement {
  const { t } = useTranslation('careers');
  const { low, high, pattern, source, year } = hours;
  if (low === null) {
    return (
      <RowCard
        art="alarm_clock"
        title={t('profile.workingPattern')}
        subtitle={pattern}
      />
    );
  }
  return (
    <RowCard
      art="alarm_clock"
      title={t(low === high ? 'profile.exactHours' : 'profile.hours', {
        low,
        high,
      })}
      subtitle={t('profile.hoursSource', { pattern, source, year })}
    />
  );
}
