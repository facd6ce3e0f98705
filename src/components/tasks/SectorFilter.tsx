import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Employer } from '../../api/generated/activitiesApi';
import { Chip } from '../common/Chip';
import { ScrollRow } from '../layout/ScrollRow';

interface SectorFilterProps {
  employers: Employer[];
  sectorId: string | undefined;
  onChange: (sectorId: string | undefined) => void;
}

export function SectorFilter({
  employers,
  sectorId,
  onChange,
}: SectorFilterProps): ReactElement {
  const { t } = useTranslation('tasks');
  const employersBySector = new Map(
    employers.map(employer => [employer.sectorId, employer]),
  );

  return (
    <ScrollRow>
      <Chip
        role="radio"
        label={t('allSectors')}
        isSelected={sectorId === undefined}
        onPress={() => onChange(undefined)}
      />
      {[...employersBySector].map(([id, { sectorName, sectorArt }]) => (
        <Chip
          key={id}
          role="radio"
          label={sectorName}
          art={sectorArt}
          isSelected={id === sectorId}
          onPress={() => onChange(id)}
        />
      ))}
    </ScrollRow>
  );
}
