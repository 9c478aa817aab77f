import React from 'react';
import { StyleSheet, View } from 'react-native';
import { fontScales, radii, spacing, type Tone, tones } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message: string;
  action?: { label: string; onPress(): void };
  /** For a banner outside the scrolling content. It limits the text size. */
  isPinned?: boolean;
}

export function Banner({ icon, tone = 'warning', title, message, action, isPinned }: BannerProps) {
  const { text, background } = tones[tone];
  const textProps = {
    color: text,
    maxFontSizeMultiplier: isPinned ? fontScales.maxPinned : undefined,
  };
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: background }]}>
      <Icon name={icon} color={text} />
      <View style={styles.text}>
        {title && (
          <Text variant="button" {...textProps}>
            {title}
          </Text>
        )}
        <Text variant={title ? 'detail' : 'label'} {...textProps}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="labelStrong" {...textProps} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.grid,
    borderRadius: radii.panel,
  },
  text: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginVertical: -9, paddingVertical: 13 },
  actionLabel: { textDecorationLine: 'underline' },
});
