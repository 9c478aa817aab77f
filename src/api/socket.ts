import { io, type Socket } from 'socket.io-client';
import { getServerUrl } from './client';

export function createEventSocket(credentials: { token: string; eventId: string }): Socket {
  return io(getServerUrl(), {
    auth: credentials,
    autoConnect: false,
    forceNew: true,
    // Long polling needs sticky sessions, which several server workers do not give.
    transports: ['websocket'],
  });
}
