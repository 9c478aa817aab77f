import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import React, { type ReactNode, useCallback, useState } from 'react';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '../../adapters/AdaptersContext';
import type { ScanTone } from '../../adapters/types';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { CodeDebouncer } from '../../domain/CodeDebouncer';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { SCAN_CARD_MIN_HEIGHT, type ScanCardAction } from './ScanResultCard';
import { ScannerHeader, ScannerToolbar } from './ScannerControls';
import { useCameraPermission } from './useCameraPermission';
import { Brackets, CameraUnavailable } from './Viewfinder';

interface ScannerFrameProps {
  heading: ReactNode;
  /** The result of the last scan. */
  card: ReactNode;
  tone?: ScanTone;
  /** Shown in place of the card while the camera works. */
  prompt: { icon: IconName; title: string; message: string };
  fallbackHint?: string;
  toolbarActions: readonly ScanCardAction[];
  /** While a sheet covers the card, a scan would have no visible result. */
  isPaused: boolean;
  /** Called once each time that a code comes into view. */
  onScan(text: string): void;
}

/** The full-screen camera with its controls, above the sheet that holds the result. */
export function ScannerFrame(props: ScannerFrameProps) {
  const { heading, card, tone, prompt, fallbackHint, toolbarActions, isPaused, onScan } = props;
  const { QrCamera, setKeepAwake } = useAdapters();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const permission = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [debouncer] = useState(() => new CodeDebouncer());
  const hasCamera = permission === 'granted' || permission === null;

  useFocusEffect(
    useCallback(() => {
      setKeepAwake(true);
      return () => setKeepAwake(false);
    }, [setKeepAwake]),
  );

  function handleCodeRead(text: string): void {
    const now = Date.now();
    // A code that stays in view during a pause is still the same scan afterwards.
    if (isPaused && !debouncer.isInView(text, now)) {
      return;
    }
    if (debouncer.recordRead(text, now)) {
      onScan(text);
    }
  }

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      {isFocused && permission === 'granted' && (
        <View style={StyleSheet.absoluteFill}>
          <QrCamera isTorchOn={isTorchOn} onCodeRead={handleCodeRead} />
        </View>
      )}
      <ScannerHeader
        heading={heading}
        isTorchOn={hasCamera ? isTorchOn : null}
        onTorchChange={setIsTorchOn}
      />
      <View style={styles.viewfinder}>
        {hasCamera ? (
          <Brackets tone={tone} />
        ) : (
          <CameraUnavailable permission={permission} fallbackHint={fallbackHint} />
        )}
      </View>
      <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <ScrollView bounces={false}>{card || (hasCamera && <Prompt {...prompt} />)}</ScrollView>
        <ScannerToolbar actions={toolbarActions} />
      </View>
    </View>
  );
}

function Prompt({ icon, title, message }: ScannerFrameProps['prompt']) {
  return (
    <View style={styles.prompt}>
      <Icon name={icon} size={36} color={colors.accent} />
      <Text variant="title" color={colors.textInverse} align="center">
        {title}
      </Text>
      <Text variant="detail" color={colors.scannerTextSecondary} align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.scanner },
  viewfinder: { flex: 1 },
  sheet: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.wideBreakpoint,
    maxHeight: '72%',
    paddingHorizontal: spacing.grid,
    paddingTop: spacing.grid,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.scanner,
  },
  prompt: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: SCAN_CARD_MIN_HEIGHT,
    padding: 24,
    borderRadius: radii.cover,
    backgroundColor: colors.scannerRaised,
  },
});
