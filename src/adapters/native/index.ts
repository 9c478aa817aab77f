import Clipboard from '@react-native-clipboard/clipboard';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Linking, Platform, Share } from 'react-native';
import { googleMapsApiKey } from '../../../app.json';
import type { DeviceAdapters } from '../types';
import { checkCameraPermission, requestCameraPermission } from './cameraPermission';
import { DateTimePicker } from './DateTimePicker';
import { pickFile, shareFile } from './files';
import { keychain } from './keychain';
import { PdfView } from './PdfView';
import { QrCamera } from './QrCamera';
import { playScanSound } from './scanSounds';
import { VenueMap } from './VenueMap';

// Google Maps crashes the app when it is mounted without an API key. iOS uses Apple Maps.
const canShowMap = Platform.OS === 'ios' || googleMapsApiKey !== '';

export const nativeAdapters: DeviceAdapters = {
  QrCamera,
  DateTimePicker,
  VenueMap: canShowMap ? VenueMap : null,
  PdfView,
  keychain,
  checkCameraPermission,
  requestCameraPermission,
  openSettings: () => Linking.openSettings(),
  playScanSound,
  setKeepAwake: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
  pickFile,
  shareFile,
  shareText: async text => {
    await Share.share({ message: text });
  },
  copyText: text => Clipboard.setString(text),
};
