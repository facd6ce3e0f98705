import type { ReactElement } from 'react';
import type { SectorSummary } from '../../api/generated/careersApi';
import { Chip } from '../common/Chip';

interface SectorChipsProps {
  sectors: SectorSummary[];
  /** Undefined selects the first chip, which is labelled `allLabel`. */
  sectorId: string | undefined;
  allLabel: string;
  selectedColor?: string;
  onChange: (sectorId: string | undefined) => void;
}

/** Radio chips that filter by sector. The caller lays them out in a row. */
export function SectorChips({
  sectors,
  sectorId,
  allLabel,
  selectedColor,
  onChange,
}: SectorChipsProps): ReactElement {
  return (
    <>
      <Chip
        role="radio"
        label={allLabel}
        isSelected={sectorId === undefined}
        selectedColor={selectedColor}
        onPress={() => onChange(undefined)}
      />
      {sectors.map(({ id, name, art }) => (
        <Chip
          key={id}
          role="radio"
          label={name}
          art={art}
          isSelected={id === sectorId}
          selectedColor={selectedColor}
          onPress={() => onChange(id)}
        />
      ))}
    </>
  );
}
