import React from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { colors, radii, shadows, sizes } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  filled: colors.text,
  outlined: colors.accentText,
  text: colors.accentText,
  danger: colors.textInverse,
  dangerText: colors.danger,
};

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'filled', icon, isLoading, isDisabled, style } = props;
  const color = CONTENT_COLORS[variant];
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, variantStyles[variant], style]}
    >
      {isLoading && <ActivityIndicator size={18} color={color} />}
      {icon && !isLoading && !isLargeText && <Icon name={icon} color={color} />}
      <Text variant="button" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: sizes.control,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1 },
});

const variantStyles = StyleSheet.create({
  filled: { backgroundColor: colors.accent, boxShadow: shadows.accent },
  outlined: { borderWidth: 1, borderColor: colors.accent, backgroundColor: colors.surface },
  text: { minHeight: sizes.touchTarget },
  danger: { backgroundColor: colors.danger },
  dangerText: { minHeight: sizes.touchTarget },
});
