import React, { useState } from 'react';
import { useAdapters } from '../../adapters/AdaptersContext';
import { formatWallTime } from '../../i18n/formatTime';
import type { FieldFrameProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface DateTimeFieldProps extends FieldFrameProps {
  /** A wall-clock time. `domain/wallTime` converts it to and from an instant in the event's zone. */
  value: string;
  onChange(value: string): void;
}

export function DateTimeField({ value, onChange, ...props }: DateTimeFieldProps) {
  const { DateTimePicker } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...props}
        icon="calendar"
        valueText={formatWallTime(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          title={props.label}
          value={value}
          onCancel={() => setIsOpen(false)}
          onConfirm={pickedValue => {
            setIsOpen(false);
            onChange(pickedValue);
          }}
        />
      )}
    </>
  );
}
