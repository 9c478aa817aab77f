import { EventEmitter } from 'node:events';

/** The sockets that are connected. A test emits a server event on them. */
export const connectedSockets = new Set<FakeSocket>();

class FakeSocket extends EventEmitter {
  connect(): this {
    connectedSockets.add(this);
    return this;
  }

  disconnect(): this {
    connectedSockets.delete(this);
    return this;
  }
}

export function io(): FakeSocket {
  return new FakeSocket();
}
