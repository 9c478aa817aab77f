import React, { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastShowParams } from 'react-native-toast-message';
import { colors, radii, shadows, spacing } from '../constants/theme';
import { describeError } from '../i18n/describeError';
import { Text } from './Text';

const ERROR_DURATION_MS = 6_000;
/** A toast that is younger than this when its sheet closes is shown again in the host below. */
const HANDOVER_WINDOW_MS = 1_000;

let lastToast: { params: ToastShowParams; shownAt: number } | null = null;

function presentToast(params: ToastShowParams): void {
  lastToast = { params, shownAt: Date.now() };
  Toast.show(params);
}

function handOverToast(): void {
  if (lastToast && Date.now() - lastToast.shownAt < HANDOVER_WINDOW_MS) {
    Toast.show(lastToast.params);
  }
}

export function showToast(message: string): void {
  presentToast({ type: 'success', text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Takes an error, or a message in the user's words. */
export function showErrorToast(error: unknown): void {
  const message = typeof error === 'string' ? error : describeError(error);
  presentToast({ type: 'error', text1: message, visibilityTime: ERROR_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastCard({ message, color }: { message?: string; color: string }) {
  return message ? (
    <View role="alert" style={styles.card}>
      <View style={[styles.bar, { backgroundColor: color }]} />
      <Text variant="labelStrong" style={styles.message}>
        {message}
      </Text>
    </View>
  ) : null;
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastCard message={text1} color={colors.success} />,
  error: ({ text1 }) => <ToastCard message={text1} color={colors.danger} />,
};

export function ToastHost() {
  useEffect(() => handOverToast, []);
  // Below the header, so that a toast never covers the back button.
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + 58} />;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.grid,
    width: '90%',
    maxWidth: 420,
    padding: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  bar: { alignSelf: 'stretch', width: 5, minHeight: 24, borderRadius: radii.pill },
  message: { flex: 1, minWidth: 0 },
});
