import React, { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Announcement } from '../api/agenda';
import { IconWell } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { colors, radii, shadows, sizes, spacing } from '../constants/theme';
import { useSessionStore } from '../stores/session';
import { usePreferencesStore } from '../stores/preferences';
import { usePushGateway } from './PushGateway';

const VISIBLE_DURATION_MS = 12_000;
/** With the line limit, this keeps the banner above the scanner's result card at any text size. */
const MAX_FONT_SCALE = 1.2;

/** Registers an opted-in device, and shows each push at the top of the screen. */
export function PushBanner({ onOpen }: { onOpen(): void }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const gateway = usePushGateway();
  const deviceId = useSessionStore(state => state.deviceId);
  const isPushEnabled = usePreferencesStore(state => state.isPushEnabled);
  const [announcement, setAnnouncement] = useState<Announcement | null>(null);

  useEffect(
    () => (isPushEnabled ? gateway.registerDevice(deviceId, setAnnouncement) : undefined),
    [deviceId, gateway, isPushEnabled],
  );

  useEffect(() => {
    if (announcement) {
      AccessibilityInfo.announceForAccessibility(announcement.text);
      const timer = setTimeout(() => setAnnouncement(null), VISIBLE_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [announcement]);

  if (!announcement) {
    return null;
  }

  function handlePress(): void {
    setAnnouncement(null);
    onOpen();
  }

  return (
    <View style={[styles.frame, { top: insets.top + 4 }]}>
      <Animated.View testID="push-banner" entering={FadeInUp.duration(160)} style={styles.banner}>
        <Touchable onPress={handlePress} style={styles.content}>
          <IconWell name="megaphone" />
          <View style={styles.text}>
            <Text
              variant="captionStrong"
              color={colors.accentText}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {t('agenda.announcement')}
            </Text>
            <Text variant="labelStrong" numberOfLines={3} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {announcement.text}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon="x"
          variant="plain"
          label={t('agenda.dismissAnnouncement')}
          onPress={() => setAnnouncement(null)}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: spacing.grid,
    right: spacing.grid,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: sizes.wideBreakpoint,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    borderRadius: radii.dialog,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.grid,
    paddingLeft: spacing.grid,
    paddingVertical: spacing.grid,
  },
  text: { flex: 1 },
});
