import React, { lazy, Suspense } from 'react';
import type { DeviceAdapters } from '../../src/adapters/types';
import { showToast } from '../../src/components/toast';
import { deviceLog, useDeviceSettings } from '../preview/deviceState';
import { DateTimePicker } from './DateTimePicker';
import { pickFile, shareFile } from './files';
import { QrCamera } from './QrCamera';
import { VenueMap } from './VenueMap';

const TOKEN_KEY = 'preview/keychain';
const SOUND_URLS = import.meta.glob<string>('../../android/app/src/main/res/raw/scan_*.wav', {
  eager: true,
  import: 'default',
});

const SOUNDS = new Map(
  Object.entries(SOUND_URLS).map(([path, src]) => [
    path,
    Object.assign(new Audio(), { preload: 'none', src }),
  ]),
);

const LazyPdfView = lazy(() => import('./PdfView'));

export const previewAdapters: DeviceAdapters = {
  QrCamera,
  DateTimePicker,
  VenueMap,
  PdfView: props => (
    <Suspense>
      <LazyPdfView {...props} />
    </Suspense>
  ),
  keychain: {
    loadToken: async () => localStorage.getItem(TOKEN_KEY),
    saveToken: async token => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
  checkCameraPermission: async () => useDeviceSettings.getState().cameraPermission,
  requestCameraPermission: async () => {
    if (useDeviceSettings.getState().cameraPermission === 'undetermined') {
      useDeviceSettings.setState({ cameraPermission: 'granted' });
    }
    return useDeviceSettings.getState().cameraPermission;
  },
  openSettings: async () => {
    deviceLog.settingsOpenCount += 1;
    showToast('A phone opens its settings here. In the preview, use the panel.');
  },
  playScanSound: tone => {
    deviceLog.sounds.push(tone);
    const sound = SOUNDS.get(`../../android/app/src/main/res/raw/scan_${tone}.wav`);
    // A browser refuses to play before the first user gesture.
    sound?.play().catch(() => undefined);
  },
  setKeepAwake: isEnabled => {
    deviceLog.isKeptAwake = isEnabled;
  },
  pickFile,
  shareFile,
  shareText: async text => {
    deviceLog.sharedTexts.push(text);
    showToast(`A phone opens its share sheet with: ${text}`);
  },
  copyText: text => {
    deviceLog.copiedTexts.push(text);
    navigator.clipboard.writeText(text).catch(() => undefined);
  },
};
