import React from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  variant?: 'outlined' | 'plain' | 'dark';
  isDisabled?: boolean;
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, onPress, variant = 'outlined', isDisabled } = props;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant]]}
    >
      <Icon name={icon} size={21} color={variant === 'dark' ? colors.textInverse : colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
  },
  outlined: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  dark: { borderWidth: 1, borderColor: colors.lightOverlay, backgroundColor: colors.darkOverlay },
});
