import React from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { colors, typography } from '../constants/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: string;
  align?: 'left' | 'center' | 'right';
}

/** `align` defaults to left, so that a right-to-left name lines up with the text around it. */
export function Text({
  variant = 'body',
  color = colors.text,
  align = 'left',
  style,
  ...props
}: TextProps) {
  return (
    <NativeText style={[typography[variant], { color, textAlign: align }, style]} {...props} />
  );
}
