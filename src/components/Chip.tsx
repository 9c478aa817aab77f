import React from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, type Tone, tones } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  iconColor?: string;
  dotColor?: string;
}

export function Chip({ label, tone = 'neutral', icon, iconColor, dotColor }: ChipProps) {
  const { text, background } = tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: background }]}>
      {dotColor && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
      {icon && <Icon name={icon} size={14} color={iconColor ?? text} />}
      <Text variant="captionStrong" color={text} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radii.pill,
  },
  dot: { width: 7, height: 7, borderRadius: radii.pill },
});
