import React, { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../constants/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The label above a control, and the hint or error below it. */
export function FieldFrame(props: FieldFrameProps & { children: ReactNode }) {
  const { label, hint, error, children } = props;
  return (
    <View style={styles.frame}>
      <Text variant="labelStrong">{label}</Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color={colors.textSecondary}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }) {
  return (
    <View role="alert" aria-live="polite" style={styles.error}>
      <Icon name="circle-alert" size={17} color={colors.danger} />
      <Text variant="label" color={colors.danger} style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  error: { flexDirection: 'row', gap: 6 },
  errorText: { flex: 1 },
});

/** The outline that all input controls share. */
export const controlStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
});
