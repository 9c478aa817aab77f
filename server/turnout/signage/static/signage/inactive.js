/** Brings the display back once signage is on again. A blind reload could end on an error page. */
const CHECK_INTERVAL_MS = 10000;

setInterval(async () => {
  const response = await fetch(location.href, { method: 'HEAD' }).catch(() => null);
  if (response?.ok) {
    location.reload();
  }
}, CHECK_INTERVAL_MS);
