import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Employer } from '../../api/generated/activitiesApi';
import { SectorChips } from '../careers/SectorChips';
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
  const sectors = [...employersBySector].map(([id, employer]) => ({
    id,
    name: employer.sectorName,
    art: employer.sectorArt,
  }));

  return (
    <ScrollRow>
      <SectorChips
        sectors={sectors}
        sectorId={sectorId}
        allLabel={t('allSectors')}
        onChange={onChange}
      />
    </ScrollRow>
  );
}
