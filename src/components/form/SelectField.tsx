import React, { useState } from 'react';
import { View } from 'react-native';
import { colors } from '../../constants/theme';
import type { Option } from '../ChoiceChips';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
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
        <Sheet title={props.label} onClose={() => setIsOpen(false)}>
          <View>
            {options.map((option, index) => (
              <ListRow
                key={String(option.value)}
                title={option.label}
                subtitle={option.description}
                trailing={option.value === value && <Icon name="check" color={colors.accentText} />}
                isLast={index === options.length - 1}
                onPress={() => {
                  setIsOpen(false);
                  onChange(option.value);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
