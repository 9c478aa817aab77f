import React from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, tones } from '../constants/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface ChoiceChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  role?: 'radio' | 'checkbox';
}

export function ChoiceChip({ label, isSelected, onPress, role = 'radio' }: ChoiceChipProps) {
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text variant="labelStrong" color={isSelected ? colors.textInverse : colors.text}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChoiceChipsProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A single choice among a few short options. The chips wrap onto further lines. */
export function ChoiceChips<Value>({ label, options, value, onChange }: ChoiceChipsProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <ChoiceChip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  target: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: 4,
  },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: radii.pill,
    backgroundColor: tones.neutral.background,
  },
  selectedChip: { backgroundColor: colors.text },
});
