import { useEffect, useEffectEvent } from 'react';
import type { Socket } from 'socket.io-client';
import type { Event } from '../api/types';
import { createRequiredContext } from '../hooks/createRequiredContext';

/** `useEvent` returns the open event in every screen of the event stack. */
export const [EventContext, useEvent] = createRequiredContext<Event>('Event');

export const [EventSocketContext, useEventSocket] = createRequiredContext<Socket>('EventSocket');

/** Calls `handler` for each socket event `name`. `connect` also fires after a reconnection. */
export function useSocketEvent<Data>(name: string, handler: (data: Data) => void): void {
  const socket = useEventSocket();
  const handleEvent = useEffectEvent(handler);

  useEffect(() => {
    const listener = (data: Data) => handleEvent(data);
    socket.on(name, listener);
    return () => {
      socket.off(name, listener);
    };
  }, [socket, name]);
}
