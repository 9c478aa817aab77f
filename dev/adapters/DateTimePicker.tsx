import React, { useState } from 'react';
import type { DateTimePickerProps } from '../../src/adapters/types';
import { Button } from '../../src/components/Button';
import { Sheet } from '../../src/components/Sheet';

export function DateTimePicker({ title, value, onConfirm, onCancel }: DateTimePickerProps) {
  const [pickedValue, setPickedValue] = useState(value);
  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        type="datetime-local"
        aria-label="Date and time"
        value={pickedValue}
        onChange={event => setPickedValue(event.target.value)}
        style={{ padding: 14, border: '1px solid #8F8F8F', borderRadius: 8, fontSize: 16 }}
      />
      <Button label="Confirm" isDisabled={!pickedValue} onPress={() => onConfirm(pickedValue)} />
    </Sheet>
  );
}
