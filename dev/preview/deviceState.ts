import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { CameraPermission, ScanTone } from '../../src/adapters/types';

export interface DeviceSettings {
  isAirplaneMode: boolean;
  cameraPermission: CameraPermission;
}

/** The simulated phone's settings, which survive a reload as they would survive a restart. */
export const useDeviceSettings = create<DeviceSettings>()(
  persist((): DeviceSettings => ({ isAirplaneMode: false, cameraPermission: 'granted' }), {
    name: 'preview/device',
  }),
);

export interface CameraScene {
  /** The URL of the image in front of the camera. */
  imageUrl: string | null;
  isWebcamOn: boolean;
}

export const useCameraScene = create<CameraScene>(() => ({ imageUrl: null, isWebcamOn: false }));

/** What the app has asked the simulated phone to do, for the end-to-end tests. */
export const deviceLog = {
  sounds: [] as ScanTone[],
  sharedTexts: [] as string[],
  copiedTexts: [] as string[],
  settingsOpenCount: 0,
  isKeptAwake: false,
};
