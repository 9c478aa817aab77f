import React from 'react';
import { StyleSheet } from 'react-native';
import { Camera, CameraType, type CodeFormat } from 'react-native-camera-kit';
import type { QrCameraProps } from '../types';

// The default of 2 s applies across all codes and would delay the next attendee.
const SCAN_THROTTLE_MS = 250;
const CODE_FORMATS: CodeFormat[] = ['qr'];

export function QrCamera({ isTorchOn, onCodeRead }: QrCameraProps) {
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      cameraType={CameraType.Back}
      resizeMode="cover"
      torchMode={isTorchOn ? 'on' : 'off'}
      scanBarcode
      allowedBarcodeTypes={CODE_FORMATS}
      scanThrottleDelay={SCAN_THROTTLE_MS}
      onReadCode={({ nativeEvent }) => onCodeRead(nativeEvent.codeStringValue)}
    />
  );
}
