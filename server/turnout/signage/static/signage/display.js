import { watchAgenda } from '../agenda/live-updates.js';
import { getDisplayState } from './display-state.js';

const RENDER_INTERVAL_MS = 1000;
const MAX_REFRESH_DELAY_MS = 300;
const MAX_AVATAR_COUNT = 4;
const LONG_ANNOUNCEMENT_LENGTH = 140;
const INSTANT_KEYS = ['startsAt', 'endsAt', 'postedAt', 'serverTime'];

const display = document.getElementById('display');
let content = null;
/** A TV's own clock is often wrong. */
let clockOffsetMs = 0;
let renderedStateJson = '';

function fillFields(root, fields) {
  for (const [name, text] of Object.entries(fields)) {
    root.querySelector(`[data-field="${name}"]`).textContent = text;
  }
}

function createFromTemplate(templateId, fields) {
  const element = document.importNode(document.getElementById(templateId).content, true);
  fillFields(element, fields);
  return element;
}

function createAvatar({ photoUrl, initials }) {
  return photoUrl
    ? Object.assign(document.createElement('img'), { src: photoUrl, alt: '' })
    : Object.assign(document.createElement('span'), { textContent: initials });
}

function createCurrentCard({ fields, speakers, progress }) {
  const card = createFromTemplate('now-template', fields);
  card.querySelector('.avatars').append(...speakers.slice(0, MAX_AVATAR_COUNT).map(createAvatar));
  card.querySelector('progress').value = progress;
  return card;
}

function renderDisplay() {
  const state = getDisplayState(content, Date.now() + clockOffsetMs);
  // Progress alone changes every second. It is redrawn with the minutes that remain.
  const stateJson = JSON.stringify(state, (key, value) => (key === 'progress' ? null : value));
  if (stateJson === renderedStateJson) {
    return;
  }
  renderedStateJson = stateJson;

  const { fields, current, next } = state;
  fillFields(display, fields);
  const nowList = document.getElementById('now-list');
  nowList.replaceChildren(...current.map(createCurrentCard));
  nowList.dataset.count = current.length;
  const nextList = document.getElementById('next-list');
  nextList.replaceChildren(...next.map(row => createFromTemplate('next-template', row)));
  nextList.style.setProperty('--row-count', next.length);
  document.getElementById('now').hidden = current.length === 0;
  document.getElementById('interlude').hidden = current.length > 0;
  document.getElementById('next').hidden = next.length === 0;
  const announcement = document.getElementById('announcement');
  announcement.hidden = !fields.announcementText;
  announcement.classList.toggle('long', fields.announcementText.length > LONG_ANNOUNCEMENT_LENGTH);
}

function storeContent(json) {
  content = JSON.parse(json, (key, value) =>
    INSTANT_KEYS.includes(key) ? Date.parse(value) : value,
  );
  clockOffsetMs = content.serverTime - Date.now();
  renderDisplay();
}

const { socket, scheduleRefresh } = watchAgenda({
  url: display.dataset.url,
  credentials: { signageToken: display.dataset.signageToken },
  maxDelayMs: MAX_REFRESH_DELAY_MS,
  onUpdate: storeContent,
});
scheduleRefresh();
setInterval(() => {
  document.getElementById('connection').hidden = socket.connected;
  if (content) {
    renderDisplay();
  }
}, RENDER_INTERVAL_MS);
