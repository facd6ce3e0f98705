import i18next from 'i18next';
import type { CareerProfile } from '../../api/generated/careersApi';
import { formatPounds } from '../format';

/** Returns `pay` as one short line. */
export function formatPay(pay: CareerProfile['pay']): string {
  switch (pay.measure) {
    case 'varies':
      return i18next.t('careers:pay.varies');
    case 'median':
      return i18next.t('careers:pay.around', {
        median: formatPounds(pay.median),
      });
    default:
      return i18next.t('careers:pay.range', {
        low: formatPounds(pay.low),
        high: formatPounds(pay.high),
      });
  }
}
