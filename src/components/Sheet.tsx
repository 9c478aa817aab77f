import React, { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, fontScales, radii, sizes, spacing } from '../constants/theme';
import { ConfirmationHost } from './confirmation';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { ToastHost } from './toast';

const ENTRY_DURATION_MS = 160;

interface SheetProps {
  title: string;
  onClose(): void;
  footer?: ReactNode;
  /** False for a sheet whose child is its own list. The sheet then takes its full height. */
  isScrollable?: boolean;
  /** Called once the sheet is in place. Before that, a field in it cannot take the focus. */
  onShown?(): void;
  children: ReactNode;
}

/** A bottom sheet, open while it is mounted. */
export function Sheet(props: SheetProps) {
  const { title, onClose, footer, isScrollable = true, onShown, children } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const reportShown = useEffectEvent(() => onShown?.());

  useEffect(() => {
    const timer = setTimeout(() => reportShown(), 2 * ENTRY_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + spacing.gutter }]}
      >
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          entering={FadeInDown.duration(ENTRY_DURATION_MS)}
          style={[styles.sheet, !isScrollable && styles.fill, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <Text
              variant="title"
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={fontScales.maxPinned}
              style={styles.fill}
            >
              {title}
            </Text>
            <IconButton icon="x" label={t('common.close')} onPress={onClose} />
          </View>
          {isScrollable ? (
            <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
      {/* A native modal covers the root's hosts. */}
      <ConfirmationHost />
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.wideBreakpoint,
    borderTopLeftRadius: radii.cover,
    borderTopRightRadius: radii.cover,
    backgroundColor: colors.surface,
  },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.grid,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.card,
    paddingBottom: spacing.grid,
  },
  content: { gap: spacing.card, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  footer: {
    gap: 8,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.grid,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
