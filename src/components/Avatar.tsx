import React from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: number;
  backgroundColor?: string;
}

export function Avatar({ name, size = 40, backgroundColor = colors.accentWell }: AvatarProps) {
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Text
        variant="button"
        color={colors.accentText}
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

function getInitials(name: string): string {
  const initials = name
    .split(' ')
    .filter(Boolean)
    .map(word => Array.from(word)[0]);
  return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase();
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
