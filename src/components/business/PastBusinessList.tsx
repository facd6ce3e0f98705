import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IDEAS } from '../../games/business/ideas';
import { getBestValue } from '../../games/business/portfolio';
import type { PastBusiness } from '../../games/business/types';
import { colors } from '../../theme/tokens';
import { formatPounds } from '../../utils/format';
import { RowCard } from '../common/RowCard';
import { Section } from '../layout/Section';

export function PastBusinessList({
  businesses,
}: {
  businesses: PastBusiness[];
}): ReactElement {
  const { t } = useTranslation('business');
  const bestValue = getBestValue(businesses);
  return (
    <Section
      title={t('past.title')}
      note={
        bestValue > 0
          ? t('past.best', { value: formatPounds(bestValue) })
          : undefined
      }
    >
      {businesses.map(
        ({ id, ideaId, name, outcome, monthCount, founderValue }) => (
          <RowCard
            key={id}
            art={IDEAS[ideaId].art}
            accentColor={colors.orange}
            title={name}
            subtitle={t(`past.outcomes.${outcome}`, {
              months: t('monthCount', { count: monthCount }),
              value: formatPounds(founderValue),
            })}
          />
        ),
      )}
    </Section>
  );
}
