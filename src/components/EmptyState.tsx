import React, { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, radii, shadows, spacing } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons that lead out of this state. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.artwork}>
        <Svg viewBox="0 0 180 140" style={StyleSheet.absoluteFill}>
          <Path
            d="M28 58C34 22 74 4 112 12c36 8 56 36 46 72-9 34-48 54-86 46C38 123 23 90 28 58z"
            fill={colors.accentWell}
          />
          <Circle cx={152} cy={24} r={12} fill={colors.accentBorder} />
          <Circle cx={24} cy={108} r={8} fill={colors.accentBackdrop} />
          <Circle cx={166} cy={104} r={4} fill={colors.accent} />
        </Svg>
        <View style={styles.iconCard}>
          <Icon name={icon} size={34} color={colors.accentText} />
        </View>
      </View>
      <Text variant="title" role="heading" align="center">
        {title}
      </Text>
      <Text color={colors.textSecondary} align="center">
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 6,
    width: '100%',
    maxWidth: 360,
    padding: spacing.gutter,
  },
  artwork: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 180,
    height: 140,
    marginBottom: spacing.grid,
  },
  iconCard: {
    padding: 19,
    borderRadius: radii.dialog,
    backgroundColor: colors.surface,
    boxShadow: shadows.accent,
    transform: [{ rotate: '-6deg' }],
  },
  actions: { alignSelf: 'stretch', gap: spacing.grid, marginTop: spacing.card },
});
