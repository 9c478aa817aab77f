import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Option } from '../../components/ChoiceChips';
import { Icon } from '../../components/Icon';
import { OptionSheet } from '../../components/OptionSheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing, tones } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';

interface MappingRowProps<Value> {
  /** A column header or a ticket name from the file. */
  source: string;
  detail: string;
  options: readonly Option<Value>[];
  /** Null is shown as unmatched. */
  value: Value;
  onChange(value: Value): void;
  isLast: boolean;
}

/** Something in the file, and what it becomes in Turnout. Pressing it opens the choices. */
export function MappingRow<Value>(props: MappingRowProps<Value>) {
  const { source, detail, options, value, onChange, isLast } = props;
  const [isOpen, setIsOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const label = options.find(option => option.value === value)?.label ?? '';
  const tone = value === null ? tones.neutral : tones.accent;
  return (
    <>
      <Touchable
        aria-label={`${source}: ${label}`}
        accessibilityHint={detail}
        onPress={() => setIsOpen(true)}
        style={[styles.row, isLargeText && styles.stackedRow, !isLast && styles.divider]}
      >
        <View style={isLargeText ? styles.stackedSource : styles.source}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {source}
          </Text>
          <Text variant="detail" color={colors.textSecondary} numberOfLines={1}>
            {detail}
          </Text>
        </View>
        <View
          style={[
            styles.target,
            isLargeText && styles.stackedTarget,
            { backgroundColor: tone.background },
          ]}
        >
          <Text variant="labelStrong" color={tone.text} numberOfLines={2} style={styles.label}>
            {label}
          </Text>
          <Icon name="chevron-down" size={16} color={tone.text} />
        </View>
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={source}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.grid, paddingVertical: 11 },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  source: { flex: 1 },
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '50%',
    paddingLeft: 12,
    paddingRight: 8,
    paddingVertical: 7,
    borderRadius: radii.tile,
  },
  label: { flexShrink: 1 },
  stackedRow: { flexWrap: 'wrap' },
  stackedSource: { width: '100%' },
  stackedTarget: { maxWidth: '100%' },
});
