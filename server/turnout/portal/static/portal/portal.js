// Enhancements only: every page works without this file.

const SCHEDULE_FORMAT = {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  hour: 'numeric',
  minute: '2-digit',
};

function showViewerTime(element) {
  const { startsAt, endsAt, timeZone } = element.dataset;
  const formatSchedule = options =>
    new Intl.DateTimeFormat(undefined, options).formatRange(new Date(startsAt), new Date(endsAt));
  const viewerSchedule = formatSchedule(SCHEDULE_FORMAT);
  element.querySelector('strong').textContent = viewerSchedule;
  element.hidden = viewerSchedule === formatSchedule({ ...SCHEDULE_FORMAT, timeZone });
}

function startCountdown(element) {
  // The server gives a duration, so a wrong clock on the device has no effect.
  const deadline = Date.now() + Number(element.dataset.secondsLeft) * 1000;
  const intervalId = setInterval(() => {
    const secondsLeft = Math.ceil((deadline - Date.now()) / 1000);
    if (secondsLeft > 0) {
      showTimeLeft(element, secondsLeft);
    } else {
      clearInterval(intervalId);
      document.querySelector('[data-before-opening]').hidden = true;
      document.querySelector('[data-after-opening]').hidden = false;
    }
  }, 250);
}

function showTimeLeft(element, secondsLeft) {
  const valuesByUnit = {
    days: Math.floor(secondsLeft / 86400),
    hours: Math.floor(secondsLeft / 3600) % 24,
    minutes: Math.floor(secondsLeft / 60) % 60,
    seconds: secondsLeft % 60,
  };
  for (const cell of element.querySelectorAll('[data-unit]')) {
    cell.textContent = String(valuesByUnit[cell.dataset.unit]).padStart(2, '0');
  }
}

/** Keeps a one-time notice out of reloads and bookmarks. */
function removeNoticeParameter() {
  const url = new URL(window.location.href);
  if (url.searchParams.has('notice')) {
    url.searchParams.delete('notice');
    window.history.replaceState(null, '', url);
  }
}

removeNoticeParameter();
document.querySelectorAll('[data-seconds-left]').forEach(startCountdown);
document.querySelectorAll('[data-viewer-time]').forEach(showViewerTime);
