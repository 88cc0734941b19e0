import { Chip } from '@/components/ui/Chip';
import type { FieldOption } from '@/core/pdf/document.type';

import { ChipGroup } from './ChipGroup';

export interface OptionInputProps {
  label: string;
  options: readonly FieldOption[];
  value: string;
  onValueChange: (value: string) => void;
}

/** Pressing the selected option clears the choice. */
export function RadioGroupInput({ label, options, value, onValueChange }: OptionInputProps) {
  return (
    <ChipGroup label={label}>
      {options.map((option, index) => (
        <Chip
          key={index}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onValueChange(option.value === value ? '' : option.value)}
        />
      ))}
    </ChipGroup>
  );
}
