import { type ReactNode, useState } from 'react';

import type { AccentName } from '@/lib/theme';

import { Chip } from './Chip';
import { type Option, OptionSheet } from './SelectChip';

interface PickerChipProps<Value> {
  title: string;
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  accent?: AccentName;
}

/** A chip for a required choice, which opens its options in a sheet. */
export function PickerChip<Value>({ label, accent, ...sheetProps }: PickerChipProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={label}
        aria-label={`${sheetProps.title}: ${label}`}
        isSelected
        accent={accent}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
