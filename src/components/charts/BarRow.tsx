import React from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants/theme';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

interface BarRowProps {
  label: string;
  valueLabel: string;
  value: number;
  total: number;
  detail?: string;
  color?: string;
}

/** One labelled bar of a horizontal bar chart. */
export function BarRow({ label, valueLabel, value, total, detail, color }: BarRowProps) {
  return (
    <View accessible style={styles.row}>
      <View style={styles.labels}>
        <Text variant="detail" style={styles.label}>
          {label}
        </Text>
        <Text variant="labelStrong">{valueLabel}</Text>
      </View>
      <View aria-hidden>
        <ProgressBar value={value} total={total} color={color} />
      </View>
      {detail ? (
        <Text variant="caption" color={colors.textSecondary}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 5 },
  labels: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.grid },
  label: { flex: 1 },
});
