/* Every size is in rem, and 1rem is 16px on a 720p screen, so each resolution looks the same. */
html {
  --accent: #ff8a3c;
  --accent-text: #b84a00;
  --accent-well: #fff3eb;
  --text: #1f1f1f;
  --text-secondary: #666666;
  --track: #f0f0f0;
  --dimmed: rgba(255, 255, 255, 0.82);
  font:
    calc(100vmin / 45) / 1.25 system-ui,
    -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
}
* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  overflow: hidden;
  background: #121212;
  color: #ffffff;
  cursor: none;
  overflow-wrap: anywhere;
}
h1,
h3,
.announcement-text {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: var(--line-count, 1);
}
.room,
.speaker-names,
.next-details,
.masthead p {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.backdrop {
  position: fixed;
  width: 100%;
  height: 100%;
}
.display {
  position: fixed;
  display: flex;
  flex-direction: column;
  gap: 1.25rem;
  width: 100%;
  height: 100%;
  padding: 2rem 3rem 2.25rem;
  background: linear-gradient(rgba(0, 0, 0, 0.1), rgba(0, 0, 0, 0.5));
}

.masthead {
  display: flex;
  align-items: center;
  gap: 2rem;
}
.masthead > div {
  flex: 1;
}
.masthead h1 {
  font-size: 2.25rem;
  letter-spacing: -0.02em;
}
.masthead h1 + p {
  color: var(--dimmed);
  font-size: 1.25rem;
  font-weight: 500;
}
.clock {
  flex: none;
  font-size: 3.75rem;
  font-weight: 700;
  letter-spacing: -0.03em;
  line-height: 1.1;
}
.connection {
  display: flex;
  flex: none;
  align-items: center;
  gap: 0.5rem;
  padding: 0.4rem 0.9rem;
  border-radius: 2rem;
  background: rgba(0, 0, 0, 0.5);
  font-weight: 600;
}
.connection svg {
  width: 1.1rem;
  height: 1.1rem;
}

.schedule {
  display: flex;
  flex: 1;
  gap: 2rem;
  min-height: 0;
}
.schedule > * {
  flex: 7;
  min-height: 0;
}
#next {
  flex: 5;
}
#interlude:not([hidden]) + #next {
  justify-content: center;
}
.column {
  display: flex;
  flex-direction: column;
  gap: 0.75rem;
}
.column h2 {
  display: flex;
  align-items: center;
  gap: 0.6rem;
  font-size: 1.25rem;
  font-weight: 600;
}
.now-heading::before {
  width: 0.7rem;
  height: 0.7rem;
  border-radius: 50%;
  background: var(--accent);
  box-shadow: 0 0 0 0.25rem rgba(255, 138, 60, 0.3);
  content: '';
}
.now-heading span {
  margin-left: auto;
  color: var(--dimmed);
  font-size: 1rem;
}

/* A card's sizes are in em, and shrink with the number of cards. */
.now-list {
  display: grid;
  flex: 1;
  grid-auto-rows: minmax(0, 1fr);
  gap: 0.75rem;
  min-height: 0;
}
.now-list[data-count='1'] {
  --line-count: 4;
  font-size: 1.55rem;
}
.now-list[data-count='2'] {
  --line-count: 2;
  font-size: 1.1rem;
}
.now-list[data-count='3'] {
  font-size: 0.95rem;
}
.now-card {
  display: grid;
  grid-template: auto minmax(0, 1fr) auto / minmax(0, 1fr) auto;
  align-items: center;
  gap: 0.2em 1em;
  padding: 0.85em 1.4em;
  border-radius: 1.5rem;
  background: #ffffff;
  color: var(--text);
}
.now-card h3 {
  grid-column: 1 / -1;
  max-height: 100%;
  font-size: 1.75em;
  letter-spacing: -0.02em;
  line-height: 1.18;
}
.now-meta {
  display: flex;
  grid-column: 1 / -1;
  align-items: center;
  gap: 0.75em;
  color: var(--text-secondary);
  font-weight: 600;
}
.now-meta :last-child {
  flex: none;
}
.room {
  padding: 0.2em 0.75em;
  border-radius: 1em;
  background: var(--accent-well);
  color: var(--accent-text);
  font-weight: 700;
}
.room:empty {
  display: none;
}
.speakers {
  display: flex;
  align-items: center;
  gap: 0.9em;
  font-weight: 600;
}
.avatars {
  display: flex;
  flex: none;
}
.avatars > * {
  display: grid;
  place-items: center;
  width: 2.8em;
  height: 2.8em;
  margin-right: -0.5em;
  border: 0.15em solid #ffffff;
  border-radius: 50%;
  background: var(--accent-well);
  color: var(--accent-text);
  font-size: 0.75em;
  font-weight: 700;
}
.remaining {
  display: flex;
  align-items: center;
  gap: 0.6em;
  color: var(--text-secondary);
  font-weight: 500;
  white-space: nowrap;
}
progress {
  flex: 1 0 5em;
  width: 5em;
  height: 0.45em;
  overflow: hidden;
  border: 0;
  border-radius: 1em;
  background: var(--track);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: var(--track);
}
progress::-webkit-progress-value {
  border-radius: 1em;
  background: var(--accent);
}
progress::-moz-progress-bar {
  background: var(--accent);
}
[data-count='1'] .now-card {
  gap: 0.6em;
  padding: 1.2em 1.4em;
}
[data-count='1'] .now-card h3 {
  --line-count: 3;
  font-size: 2em;
}
[data-count='1'] .speakers,
[data-count='1'] .remaining {
  grid-column: 1 / -1;
}

.next-list {
  display: grid;
  flex: 0 1 calc(var(--row-count) * 8rem);
  grid-auto-rows: minmax(0, 1fr);
  min-height: 0;
  padding: 0.25rem 1.5rem;
  border: 1px solid rgba(255, 255, 255, 0.16);
  border-radius: 1.5rem;
  background: rgba(0, 0, 0, 0.4);
}
.next-row {
  --line-count: 2;
  display: grid;
  grid-template-columns: minmax(5.5rem, auto) minmax(0, 1fr);
  align-items: center;
  gap: 1rem;
}
.next-row + .next-row {
  border-top: 1px solid rgba(255, 255, 255, 0.16);
}
.next-row h3 {
  font-size: 1.3rem;
  font-weight: 600;
  line-height: 1.2;
}
.next-time {
  display: grid;
  white-space: nowrap;
}
.next-time strong {
  font-size: 1.5rem;
}
.next-time span {
  color: #ffc59c;
  font-weight: 600;
}
.next-details {
  margin-top: 0.15rem;
  color: var(--dimmed);
  font-size: 1.05rem;
}

.interlude {
  display: grid;
  align-content: center;
  gap: 0.75rem;
}
.interlude h2 {
  font-size: 5rem;
  letter-spacing: -0.035em;
  line-height: 1.05;
}
.interlude p {
  color: var(--dimmed);
  font-size: 2rem;
  font-weight: 500;
}

.announcement {
  display: flex;
  flex: none;
  align-items: center;
  gap: 1.25rem;
  height: 6.25rem;
  padding: 0 1.75rem 0 1.25rem;
  border-radius: 1.5rem;
  background: var(--accent);
  color: var(--text);
}
.announcement-icon,
.inactive-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 3.75rem;
  height: 3.75rem;
  border-radius: 1rem;
  background: var(--text);
  color: var(--accent);
}
.announcement-icon svg,
.inactive-icon svg {
  width: 50%;
  height: 50%;
}
.announcement-text {
  --line-count: 2;
  flex: 1;
  font-size: 1.6rem;
  font-weight: 700;
  letter-spacing: -0.01em;
  line-height: 1.2;
}
.long .announcement-text {
  --line-count: 4;
  font-size: 1.2rem;
}
.announcement-time {
  flex: none;
  font-size: 1.1rem;
  font-weight: 600;
}

.inactive {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 1rem;
  height: 100vh;
  padding: 3rem;
  text-align: center;
}
.inactive-icon {
  width: 6rem;
  height: 6rem;
  border-radius: 1.5rem;
  background: #242424;
}
.inactive h1 {
  font-size: 3rem;
  letter-spacing: -0.02em;
}
.inactive p {
  max-width: 42rem;
  color: var(--dimmed);
  font-size: 1.5rem;
  line-height: 1.4;
}

@media (orientation: portrait) {
  .display {
    padding: 2.5rem 2rem;
  }
  .masthead h1 {
    --line-count: 2;
  }
  .schedule {
    flex-direction: column;
  }
  .announcement {
    height: auto;
    padding-block: 1.25rem;
  }
  .announcement .announcement-text {
    --line-count: 10;
  }
}
