import React from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { Text } from './Text';

interface Total {
  label: string;
  value: string;
  color?: string;
}

/** The figures at the bottom of a card: side by side, or one on each line when text is large. */
export function Totals({ totals }: { totals: Total[] }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.totals, !isLargeText && styles.columns]}>
      {totals.map(({ label, value, color }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={isLargeText ? styles.line : styles.column}
        >
          <Text variant="title" color={color} align="center">
            {value}
          </Text>
          <Text variant="caption" color={colors.textSecondary} align="center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  totals: {
    marginTop: 2,
    paddingTop: spacing.grid,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  line: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'baseline',
    columnGap: spacing.grid,
  },
});
