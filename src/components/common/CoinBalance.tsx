import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorld } from '../../hooks/useWorld';
import { formatNumber } from '../../utils/format';
import { StatPill } from './StatPill';

export function CoinBalance(): ReactElement | null {
  const { t } = useTranslation();
  const coinCount = useWorld().data?.stats.coins;
  if (coinCount === undefined) {
    return null;
  }
  return (
    <StatPill
      art="coin"
      text={formatNumber(coinCount)}
      accessibilityLabel={t('coins', { count: coinCount })}
    />
  );
}
