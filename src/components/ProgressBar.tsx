import React from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';
import { colors, radii } from '../constants/theme';

interface ProgressBarProps {
  value: number;
  total: number;
  color?: string;
}

export function ProgressBar({ value, total, color = colors.accent }: ProgressBarProps) {
  const progress = total > 0 ? Math.min(value / total, 1) : 0;
  return (
    <View style={styles.bar}>
      <PaperProgressBar animatedValue={progress} color={color} style={styles.bar} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radii.pill },
});
