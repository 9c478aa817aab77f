import { io } from './vendor/socket.io.esm.min.js';

/** `connect` is among them, because changes may have been missed while the socket was closed. */
const REFRESH_EVENTS = ['connect', 'agenda:update', 'announcement', 'event:update'];
const RETRY_DELAY_MS = 5000;
/** With the default of 20 s, one unanswered attempt keeps a display stale for that long. */
const CONNECT_TIMEOUT_MS = 4000;

/**
 * Calls `onUpdate` with the body of `url` whenever the event's agenda may have changed, after a
 * random delay of up to `maxDelayMs`. Reloads the page once its link has stopped working.
 */
export function watchAgenda({ url, credentials, maxDelayMs, onUpdate }) {
  const socket = io({ auth: credentials, transports: ['websocket'], timeout: CONNECT_TIMEOUT_MS });
  let isRefreshScheduled = false;
  let latestRequestId = 0;

  function scheduleRefresh() {
    if (!isRefreshScheduled) {
      isRefreshScheduled = true;
      setTimeout(refreshContent, Math.random() * maxDelayMs);
    }
  }

  async function refreshContent() {
    isRefreshScheduled = false;
    const requestId = ++latestRequestId;
    const response = await fetch(url).catch(() => null);
    if (response?.status === 404) {
      location.reload();
      return;
    }
    const body = response?.ok ? await response.text().catch(() => null) : null;
    if (requestId !== latestRequestId) {
      return;
    }
    if (body === null) {
      setTimeout(scheduleRefresh, RETRY_DELAY_MS);
    } else {
      onUpdate(body);
    }
  }

  // The client reconnects by itself, except after the server has closed or refused the socket.
  function handleClose() {
    if (!socket.active) {
      scheduleRefresh();
      setTimeout(() => socket.connect(), RETRY_DELAY_MS);
    }
  }

  REFRESH_EVENTS.forEach(name => socket.on(name, scheduleRefresh));
  socket.on('disconnect', handleClose).on('connect_error', handleClose);
  return { socket, scheduleRefresh };
}
