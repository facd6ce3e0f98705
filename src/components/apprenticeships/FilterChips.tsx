import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { careersApi } from '../../api/generated/careersApi';
import { APPRENTICESHIP_LEVELS } from '../../config/apprenticeships';
import type { ApprenticeshipFilter } from '../../hooks/apprenticeships/useApprenticeshipSearch';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { colors } from '../../theme/tokens';
import { SectorChips } from '../careers/SectorChips';
import { Chip } from '../common/Chip';
import { Row } from '../layout/Row';
import { ScrollRow } from '../layout/ScrollRow';
import { Sheet } from '../layout/Sheet';

interface FilterChipsProps {
  filter: ApprenticeshipFilter;
  onChange: (filter: ApprenticeshipFilter) => void;
}

export function FilterChips({
  filter,
  onChange,
}: FilterChipsProps): ReactElement {
  const { t } = useTranslation('apprenticeships');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sectors = useCachedQuery(careersApi.endpoints.listSectors, undefined)
    .data?.items;
  const selectedSector = sectors?.find(({ id }) => id === filter.sectorId);

  function selectSector(sectorId: string | undefined): void {
    onChange({ ...filter, sectorId });
    setIsSheetOpen(false);
  }

  return (
    <>
      <ScrollRow>
        {sectors && (
          <Chip
            label={selectedSector?.name ?? t('browser.sector')}
            trailingIcon={ChevronDown}
            isSelected={selectedSector !== undefined}
            selectedColor={colors.white}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        {APPRENTICESHIP_LEVELS.map(level => (
          <Chip
            key={level}
            role="checkbox"
            label={t('level', { level })}
            isSelected={filter.level === level}
            selectedColor={colors.white}
            onPress={() =>
              onChange({
                ...filter,
                level: filter.level === level ? undefined : level,
              })
            }
          />
        ))}
      </ScrollRow>
      <Sheet
        title={t('browser.sector')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <Row isWrapping>
          <SectorChips
            sectors={sectors ?? []}
            sectorId={selectedSector?.id}
            allLabel={t('browser.allSectors')}
            onChange={selectSector}
          />
        </Row>
      </Sheet>
    </>
  );
}
