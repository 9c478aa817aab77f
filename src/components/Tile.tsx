import React from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, type Tone } from '../constants/theme';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { type IconName, IconWell } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TileProps {
  icon: IconName;
  title: string;
  subtitle: string;
  tone?: Tone;
  onPress(): void;
}

export function Tile({ icon, title, subtitle, tone, onPress }: TileProps) {
  const isNarrow = useIsNarrowWindow();
  return (
    <Touchable onPress={onPress} style={[styles.tile, !isNarrow && styles.row]}>
      <IconWell name={icon} tone={tone} />
      <View style={styles.text}>
        <Text variant="labelStrong">{title}</Text>
        <Text variant="caption" color={colors.textSecondary}>
          {subtitle}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: 10,
    padding: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1 },
});
