import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Chip } from '../common/Chip';
import { OptionChip, type SheetOption } from './OptionChip';

interface FilterChipProps<Value> {
  label: string;
  options: readonly SheetOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** Opens `options` while the filter is off. Once one is chosen, it shows that and a press clears it. */
export function FilterChip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  if (value === undefined) {
    return (
      <OptionChip<Value | undefined>
        label={label}
        title={label}
        options={options}
        value={value}
        onChange={onChange}
      />
    );
  }
  const selectedLabel =
    options.find(option => option.value === value)?.label ?? label;
  return (
    <Chip
      label={selectedLabel}
      isSelected
      trailingIcon={X}
      onPress={() => onChange(undefined)}
    />
  );
}
