import type { Announcement } from '../api/agenda';
import { createRequiredContext } from '../hooks/createRequiredContext';

export type PushListener = (announcement: Announcement) => void;

export interface PushGateway {
  /** Opts the device in to announcements. Returns a function that opts it out. */
  registerDevice(deviceId: string, onPush: PushListener): () => void;
  /** Posts an announcement, which every registered device receives. */
  sendAnnouncement(eventId: string, text: string, options: { toSignage: boolean }): Promise<void>;
}

export const [PushGatewayContext, usePushGateway] =
  createRequiredContext<PushGateway>('PushGateway');
