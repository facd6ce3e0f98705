import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RankingMethod } from '../../api/generated/leagueTablesApi';
import type { ArtName } from '../../theme/art.generated';
import { Chip } from '../common/Chip';
import { RowCard } from '../common/RowCard';
import { Notice } from '../feedback/Notice';
import { Sheet } from '../layout/Sheet';
import { DataCredit } from './DataCredit';

const STEPS: readonly {
  name: 'measures' | 'score' | 'overall' | 'thin';
  art: ArtName;
}[] = [
  { name: 'measures', art: 'bar_chart' },
  { name: 'score', art: 'abacus' },
  { name: 'overall', art: 'trophy' },
  { name: 'thin', art: 'magnifying_glass_tilted_left' },
];

export function RankingMethodChip({
  method,
}: {
  method: RankingMethod;
}): ReactElement {
  const { t } = useTranslation('courses');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip
        label={t('league.method')}
        trailingIcon={Info}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={t('league.method')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        {STEPS.map(({ name, art }) => (
          <RowCard
            key={name}
            art={art}
            title={t(`league.steps.${name}.title`)}
            subtitle={t(`league.steps.${name}.text`, { ...method })}
          />
        ))}
        <Notice message={t('league.caveat')} />
        <DataCredit />
      </Sheet>
    </>
  );
}
