import React from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors } from '../constants/theme';

/** Four modules of the smallest code that Turnout shows, which has 29 modules a side. */
const QUIET_ZONE_RATIO = 4 / 29;

interface QrCodeProps {
  value: string;
  /** Read by screen readers. */
  label: string;
  size?: number;
}

export function QrCode({ value, label, size = 200 }: QrCodeProps) {
  return (
    <View
      role="img"
      aria-label={label}
      style={[styles.frame, { padding: size * QUIET_ZONE_RATIO }]}
    >
      <QRCode value={value} size={size} color={colors.black} backgroundColor={colors.surface} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', backgroundColor: colors.surface },
});
