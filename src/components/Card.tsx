import React from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, shadows, spacing } from '../constants/theme';

interface CardProps extends ViewProps {
  /** For a card of ListRows, which bring their own vertical padding. */
  isList?: boolean;
}

export function Card({ isList, style, ...props }: CardProps) {
  return <View style={[styles.card, isList && styles.list, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.grid,
    padding: spacing.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  list: { gap: 0, paddingVertical: 2 },
});
