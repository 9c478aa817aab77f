import { httpClient } from '../../src/api/client';
import { queryClient } from '../../src/api/queryClient';
import type { Event, Schemas } from '../../src/api/types';
import { startSession, useSessionStore } from '../../src/stores/session';
import { previewAdapters } from '../adapters';
import { renderQrImage } from '../adapters/qrImage';
import { deviceLog, useCameraScene, useDeviceSettings } from './deviceState';
import { setFontScale } from './fontScale';

/** What the panel and the end-to-end tests can do to the simulated phone. */
export const previewControls = {
  deviceLog,
  settings: useDeviceSettings,
  cameraScene: useCameraScene,
  setFontScale,

  isReady: () => useSessionStore.getState().isRestored,

  listEvents: () => queryClient.getQueryData<Event[]>(['events']) ?? [],

  async signIn(email: string, displayName?: string): Promise<void> {
    const { deviceId } = useSessionStore.getState();
    const { data } = await httpClient.post('/dev/logins', { email, displayName, deviceId });
    await previewControls.startSession(data);
  },

  startSession: (session: Schemas['AuthSession']) =>
    startSession(previewAdapters.keychain, session),

  /** Holds an image in front of the camera, or removes it for null. */
  showImage(imageUrl: string | null): void {
    useCameraScene.setState({ imageUrl });
  },

  async showQrCode(payload: string): Promise<void> {
    previewControls.showImage(await renderQrImage(payload));
  },
};

export type PreviewControls = typeof previewControls;

declare global {
  interface Window {
    preview: PreviewControls;
  }
}
