import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { Chip } from '../common/Chip';
import { OptionCard } from '../common/OptionCard';
import { Sheet } from '../layout/Sheet';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  art?: string;
}

interface OptionChipProps<Value> {
  label: string;
  title: string;
  options: readonly SheetOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isSelected?: boolean;
}

/** A chip that opens a sheet of options, one of which is chosen. */
export function OptionChip<Value extends string | undefined>({
  label,
  title,
  options,
  value,
  onChange,
  isSelected,
}: OptionChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip
        label={label}
        isSelected={isSelected}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {options.map(({ value: optionValue, ...option }) => (
          <OptionCard
            key={option.label}
            {...option}
            isSelected={optionValue === value}
            onPress={() => {
              setIsOpen(false);
              onChange(optionValue);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
