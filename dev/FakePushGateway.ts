import type { Announcement } from '../src/api/agenda';
import type { PushGateway, PushListener } from '../src/push/PushGateway';

/** Records sends in memory, and hands each one to the registered devices. */
export class FakePushGateway implements PushGateway {
  readonly sentAnnouncements: Announcement[] = [];
  readonly listenersByDeviceId = new Map<string, PushListener>();

  registerDevice(deviceId: string, onPush: PushListener): () => void {
    this.listenersByDeviceId.set(deviceId, onPush);
    return () => this.listenersByDeviceId.delete(deviceId);
  }

  async sendAnnouncement(
    eventId: string,
    text: string,
    options: { toSignage: boolean },
  ): Promise<void> {
    const id = String(this.sentAnnouncements.length + 1);
    const announcement = { id, eventId, text, postedAt: new Date().toISOString(), ...options };
    this.sentAnnouncements.push(announcement);
    this.listenersByDeviceId.forEach(onPush => onPush(announcement));
  }
}
