import React, { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../constants/theme';
import { Text } from './Text';

interface SectionProps {
  title: string;
  description?: string;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, description, trailing, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <View style={styles.text}>
          <Text variant="header" role="heading">
            {title}
          </Text>
          {description && (
            <Text variant="detail" color={colors.textSecondary}>
              {description}
            </Text>
          )}
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.grid, marginTop: 8 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.grid },
  text: { flex: 1, gap: 2 },
});
