import { useTranslation } from 'react-i18next';
import type { Board } from '../../api/generated/leaderboardsApi';
import { formatNumber } from '../../utils/format';

/** Returns a function that words a score in the unit of `board`. */
export function useScoreFormatter(board: Board): (score: number) => string {
  const { t } = useTranslation('leaderboards');
  return score =>
    board === 'statement'
      ? t('items', { count: score })
      : t('xp', { xp: formatNumber(score) });
}
