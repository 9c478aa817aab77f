import React from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../constants/theme';
import { Card } from './Card';
import { Text } from './Text';

interface StatCardProps {
  label: string;
  value: string;
  detail?: string;
}

export function StatCard({ label, value, detail }: StatCardProps) {
  return (
    <Card accessible style={styles.card}>
      <Text variant="detail" color={colors.textSecondary}>
        {label}
      </Text>
      <Text variant="title">{value}</Text>
      {detail && (
        <Text variant="caption" color={colors.textSecondary}>
          {detail}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 2, padding: 12 },
});
