import React, { type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Section } from '../../components/Section';
import { colors, spacing } from '../../constants/theme';

/** A Section below a divider, whose children are spaced as form fields. */
export function FormSection({ children, ...props }: ComponentProps<typeof Section>) {
  return (
    <View style={styles.section}>
      <Section {...props}>
        <View style={styles.fields}>{children}</View>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    marginTop: 4,
    paddingTop: spacing.grid,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  fields: { gap: spacing.field },
});
