import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../utils/format';
import { PopIn } from '../common/PopIn';
import { StatPill } from '../common/StatPill';

export function ScorePill({ score }: { score: number }): ReactElement {
  const { t } = useTranslation('arcade');
  return (
    <PopIn key={score} initialScale={1.25}>
      <StatPill
        art="star"
        text={formatNumber(score)}
        accessibilityLabel={t('points', { count: score })}
      />
    </PopIn>
  );
}
