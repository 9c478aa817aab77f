import { Lucide } from '@react-native-vector-icons/lucide/static';
import React, { type ComponentProps, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, type Tone, tones } from '../constants/theme';

export type IconName = ComponentProps<typeof Lucide>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control that contains an icon carries the label. */
export const Icon = memo(({ name, size = 20, color = colors.text }: IconProps) => (
  <Lucide name={name} size={size} color={color} aria-hidden />
));

interface IconWellProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconWell({ name, tone = 'accent', size = 40 }: IconWellProps) {
  const { text, background } = tones[tone];
  return (
    <View style={[styles.well, { width: size, height: size, backgroundColor: background }]}>
      <Icon name={name} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  well: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
});
