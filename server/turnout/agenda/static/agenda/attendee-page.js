/** Keeps the server-rendered #live-region of an attendee's page current. */
import { watchAgenda } from './live-updates.js';

/** Spreads the requests of a whole audience, which receives each change at the same moment. */
const MAX_REFRESH_DELAY_MS = 3000;

const region = document.getElementById('live-region');
let renderedHtml = region.innerHTML;
let staleTimer;

function formatTime(instant, timeZone) {
  const options = { weekday: 'short', hour: '2-digit', minute: '2-digit', timeZone };
  return new Date(instant).toLocaleString(undefined, options);
}

function showViewerTimes() {
  for (const element of region.querySelectorAll('.viewer-time')) {
    const viewerTime = formatTime(element.dateTime);
    if (viewerTime !== formatTime(element.dateTime, element.dataset.eventZone)) {
      element.textContent = `${viewerTime} your time`;
    }
  }
}

function updateRegion(html) {
  const page = new DOMParser().parseFromString(html, 'text/html');
  const source = page.getElementById('live-region');
  clearTimeout(staleTimer);
  if (source.dataset.staleInSeconds) {
    staleTimer = setTimeout(scheduleRefresh, source.dataset.staleInSeconds * 1000);
  }
  // Unchanged content stays, so that it keeps the focus and is not read out again.
  if (source.innerHTML !== renderedHtml) {
    renderedHtml = source.innerHTML;
    for (const details of region.querySelectorAll('details[open]')) {
      page.getElementById(details.id)?.setAttribute('open', '');
    }
    region.replaceChildren(...source.childNodes);
    showViewerTimes();
  }
}

const { scheduleRefresh } = watchAgenda({
  url: region.dataset.url,
  credentials: { portalToken: region.dataset.portalToken },
  maxDelayMs: MAX_REFRESH_DELAY_MS,
  onUpdate: updateRegion,
});
showViewerTimes();
