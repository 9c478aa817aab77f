import { readFile, writeFile } from '@dr.pogodin/react-native-fs';
import { pick } from '@react-native-documents/picker';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { fireEvent, render, screen } from '@testing-library/react-native';
import React from 'react';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import Share from 'react-native-share';
import Sound from 'react-native-sound';
import '../../i18n';
import { nativeAdapters } from '.';
import { VenueMap } from './VenueMap';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  readFile: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  types: { allFiles: '*/*', images: 'image/*' },
  pick: jest.fn(),
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-camera-kit', () => ({ Camera: 'Camera', CameraType: { Back: 'back' } }));
jest.mock('react-native-date-picker', () => 'DatePicker');
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-sound', () =>
  Object.assign(
    jest.fn(() => ({ play: jest.fn(), stop: jest.fn(callback => callback()) })),
    { MAIN_BUNDLE: '/bundle', setCategory: jest.fn() },
  ),
);

const { QrCamera, DateTimePicker, PdfView, keychain } = nativeAdapters;

beforeEach(() => jest.clearAllMocks());

describe('camera', () => {
  it('passes on the text of a code', () => {
    const onCodeRead = jest.fn();
    render(<QrCamera isTorchOn={false} onCodeRead={onCodeRead} />);
    fireEvent(screen.root, 'readCode', { nativeEvent: { codeStringValue: 'abc.def' } });
    expect(onCodeRead).toHaveBeenCalledWith('abc.def');
  });

  it('reads only QR codes, four times a second', () => {
    render(<QrCamera isTorchOn onCodeRead={jest.fn()} />);
    expect(screen.root.props).toMatchObject({
      allowedBarcodeTypes: ['qr'],
      scanThrottleDelay: 250,
      torchMode: 'on',
    });
  });
});

describe('camera permission', () => {
  function loadWithStatus(status: string) {
    let adapter!: typeof import('./cameraPermission');
    jest.isolateModules(() => {
      const { check, request } = require('react-native-permissions');
      check.mockResolvedValue(status);
      request.mockResolvedValue(status);
      adapter = require('./cameraPermission');
    });
    return adapter;
  }

  it.each([
    ['granted', 'granted'],
    ['denied', 'undetermined'],
    ['blocked', 'denied'],
    ['unavailable', 'unavailable'],
  ])('reports "%s" before a request as "%s"', async (status, expected) => {
    expect(await loadWithStatus(status).checkCameraPermission()).toBe(expected);
  });

  it('remembers a refusal that Android reports as still requestable', async () => {
    const adapter = loadWithStatus('denied');
    await adapter.requestCameraPermission();
    expect(await adapter.checkCameraPermission()).toBe('denied');
  });
});

it('picks a wall-clock time in UTC, whatever the zone of the phone', () => {
  const onConfirm = jest.fn();
  render(
    <DateTimePicker
      title="Starts"
      value="2027-03-28T01:30"
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );
  fireEvent(screen.root, 'confirm', new Date('2027-09-26T02:30:00Z'));

  expect(screen.root.props).toMatchObject({
    date: new Date('2027-03-28T01:30:00Z'),
    timeZoneOffsetInMinutes: 0,
  });
  expect(onConfirm).toHaveBeenCalledWith('2027-09-26T02:30');
});

describe('map', () => {
  const coordinate = { latitude: 38.7, longitude: -9.1 };

  it.each(['press', 'poiClick'])('moves the pin on %s', eventName => {
    const onPinChange = jest.fn();
    render(<VenueMap pin={null} onPinChange={onPinChange} />);
    fireEvent(screen.root, eventName, { nativeEvent: { coordinate } });
    expect(onPinChange).toHaveBeenCalledWith(coordinate);
  });

  it('stays on the pin when it is read-only', () => {
    render(<VenueMap pin={coordinate} />);
    expect(screen.root.props).toMatchObject({ region: coordinate, scrollEnabled: false });
  });

  it('is absent on Android without an API key', () => {
    jest.isolateModules(() => {
      jest.doMock('../../../app.json', () => ({ googleMapsApiKey: '' }));
      const platform = jest.replaceProperty(require('react-native').Platform, 'OS', 'android');
      expect(require('.').nativeAdapters.VenueMap).toBeNull();
      platform.restore();
    });
  });
});

it('validates the certificate of a PDF address', () => {
  render(<PdfView url="https://example.org/badge.pdf" onLoad={jest.fn()} onError={jest.fn()} />);
  expect(screen.root.props.trustAllCerts).toBe(false);
});

describe('keychain', () => {
  it('loads null when no token is stored', async () => {
    jest.mocked(getGenericPassword).mockResolvedValue(false);
    expect(await keychain.loadToken()).toBeNull();
  });

  it('loads the token that it saved', async () => {
    jest.mocked(setGenericPassword).mockImplementation(async (username, password, options) => {
      const entry = { username, password, service: options?.service };
      jest
        .mocked(getGenericPassword)
        .mockImplementation(async query => query?.service === entry.service && (entry as never));
      return entry as never;
    });
    await keychain.saveToken('secret');
    expect(await keychain.loadToken()).toBe('secret');
  });

  it('rejects when the token was not stored', async () => {
    jest.mocked(setGenericPassword).mockResolvedValue(false);
    await expect(keychain.saveToken('secret')).rejects.toThrow('did not store');
  });
});

describe('files', () => {
  it.each([
    ['file:///tmp/guest%20list.csv', '/tmp/guest list.csv'],
    ['content://documents/primary%3Aguests.csv', 'content://documents/primary%3Aguests.csv'],
  ])('reads the picked %s', async (uri, expectedPath) => {
    jest.mocked(pick).mockResolvedValue([{ uri, name: 'guests.csv', size: 12 }] as never);
    const file = await nativeAdapters.pickFile('csv');
    await file?.readBase64();
    expect(jest.mocked(readFile).mock.calls).toEqual([
      [expect.stringContaining(expectedPath), 'base64'],
    ]);
  });

  it('resolves to null when the picker is cancelled', async () => {
    jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await nativeAdapters.pickFile('csv')).toBeNull();
  });

  it('rejects when the picker fails', async () => {
    jest.mocked(pick).mockRejectedValue(new Error('No activity'));
    await expect(nativeAdapters.pickFile('csv')).rejects.toThrow('No activity');
  });

  it('shares a file from the cache directory, whatever its name', async () => {
    const file = { fileName: 'Q1/Q2 #1.csv', mimeType: 'text/csv', contentBase64: 'YQ==' };
    await nativeAdapters.shareFile(file);
    expect(writeFile).toHaveBeenCalledWith('/cache/Q1-Q2 #1.csv', 'YQ==', 'base64');
    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///cache/Q1-Q2%20%231.csv',
      type: 'text/csv',
      failOnCancel: false,
    });
  });
});

describe('scan sounds', () => {
  const SoundMock = jest.mocked(Sound);

  function finishLoading(error: Error | null) {
    SoundMock.mock.lastCall?.[2]?.(error, {});
  }

  it('loads a sound once and plays it for every scan', () => {
    nativeAdapters.playScanSound('accepted');
    finishLoading(null);
    nativeAdapters.playScanSound('accepted');

    expect(SoundMock.mock.calls).toEqual([['scan_accepted.wav', '/bundle', expect.any(Function)]]);
    expect(SoundMock.mock.results[0]?.value.play).toHaveBeenCalledTimes(2);
  });

  it('loads a sound again after a failure', () => {
    nativeAdapters.playScanSound('rejected');
    finishLoading(new Error('resource not found'));
    nativeAdapters.playScanSound('rejected');
    expect(SoundMock).toHaveBeenCalledTimes(2);
  });
});

it.each([
  [true, activateKeepAwake],
  [false, deactivateKeepAwake],
])('sets keep-awake to %s', (isEnabled, expectedCall) => {
  nativeAdapters.setKeepAwake(isEnabled);
  expect(expectedCall).toHaveBeenCalled();
});
