import React, { useState } from 'react';
import type { Option } from '../ChoiceChips';
import { OptionSheet } from '../OptionSheet';
import { PickerField, type PickerFieldProps } from './PickerField';

interface SelectFieldProps<Value> extends Omit<PickerFieldProps, 'valueText' | 'onPress'> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

/** A single choice from a short list, which opens in a sheet. */
export function SelectField<Value>({
  options,
  value,
  onChange,
  ...props
}: SelectFieldProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = options.find(option => option.value === value)?.label;
  return (
    <>
      <PickerField {...props} valueText={valueText} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={props.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
