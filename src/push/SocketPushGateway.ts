import type { Socket } from 'socket.io-client';
import { postAnnouncement } from '../api/agenda';
import type { PushGateway, PushListener } from './PushGateway';

/** Receives pushes on the open event's socket, so none arrives while that event is not open. */
export class SocketPushGateway implements PushGateway {
  constructor(private readonly socket: Socket) {}

  registerDevice(deviceId: string, onPush: PushListener): () => void {
    const { socket } = this;
    // A registration ends with its connection.
    const sendRegistration = () => socket.emit('register_device', deviceId);
    socket.on('connect', sendRegistration).on('push', onPush);
    if (socket.connected) {
      sendRegistration();
    }
    return () => {
      socket.off('connect', sendRegistration).off('push', onPush);
      if (socket.connected) {
        socket.emit('unregister_device');
      }
    };
  }

  sendAnnouncement(eventId: string, text: string, options: { toSignage: boolean }): Promise<void> {
    return postAnnouncement(eventId, { text, ...options });
  }
}
