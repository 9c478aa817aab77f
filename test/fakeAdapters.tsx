import React from 'react';
import { View } from 'react-native';
import type { DeviceAdapters } from '../src/adapters/types';

/** Each component renders a View with its props, so a test calls them with `fireEvent`. */
function createFakeComponent<Props extends object>(testID: string) {
  return (props: Props) => <View testID={testID} {...props} />;
}

export function createFakeAdapters(overrides: Partial<DeviceAdapters> = {}): DeviceAdapters {
  let token: string | null = null;
  return {
    QrCamera: createFakeComponent('qr-camera'),
    DateTimePicker: createFakeComponent('date-time-picker'),
    VenueMap: createFakeComponent('venue-map'),
    PdfView: createFakeComponent('pdf-view'),
    keychain: {
      loadToken: async () => token,
      saveToken: async value => {
        token = value;
      },
      deleteToken: async () => {
        token = null;
      },
    },
    checkCameraPermission: jest.fn().mockResolvedValue('granted'),
    requestCameraPermission: jest.fn().mockResolvedValue('granted'),
    openSettings: jest.fn().mockResolvedValue(undefined),
    playScanSound: jest.fn(),
    setKeepAwake: jest.fn(),
    pickFile: jest.fn().mockResolvedValue(null),
    shareFile: jest.fn().mockResolvedValue(undefined),
    shareText: jest.fn().mockResolvedValue(undefined),
    copyText: jest.fn(),
    ...overrides,
  };
}
