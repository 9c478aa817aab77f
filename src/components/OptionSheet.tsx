import React from 'react';
import { View } from 'react-native';
import type { Option } from './ChoiceChips';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { colors } from '../constants/theme';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  onClose(): void;
}

/** A single choice. Choosing an option closes the sheet. */
export function OptionSheet<Value>(props: OptionSheetProps<Value>) {
  const { title, options, value, onChange, onClose } = props;
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {options.map((option, index) => (
          <ListRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            trailing={option.value === value && <Icon name="check" color={colors.accentText} />}
            isLast={index === options.length - 1}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
