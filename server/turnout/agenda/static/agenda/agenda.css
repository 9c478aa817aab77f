/* Its children are rows of the page's grid, so it adds no gap while it is empty. */
#live-region {
  display: contents;
}

.announcement {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 14px;
  border: 1px solid var(--accent-border);
  border-radius: 16px;
  background: var(--surface);
  color: var(--text);
  text-decoration: none;
}
.announcement svg {
  width: 20px;
  height: 20px;
}
.announcement > svg {
  color: var(--text-secondary);
}
.announcement-icon {
  display: grid;
  flex: none;
  align-self: flex-start;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 12px;
  background: var(--accent);
}
.announcement-body {
  flex: 1;
  min-width: 0;
  font-size: 0.875rem;
  font-weight: 600;
}
.announcement-body .secondary {
  margin-top: 2px;
  font-size: 0.75rem;
  font-weight: 400;
}
/* On the personal page, a long text must not push the QR code off the screen. */
a.announcement p:first-child {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}

.earlier-announcements {
  margin-top: -12px;
}
.earlier-announcements summary {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 4px;
  min-height: 44px;
  color: var(--accent-text);
  font-size: 0.875rem;
  font-weight: 600;
  cursor: pointer;
  list-style: none;
}
.earlier-announcements summary::-webkit-details-marker {
  display: none;
}
.earlier-announcements summary svg {
  width: 18px;
  height: 18px;
}
.earlier-announcements[open] summary svg {
  transform: rotate(180deg);
}
.earlier-announcements .announcement {
  border-color: var(--border);
}
.earlier-announcements .announcement-icon {
  background: var(--accent-well);
  color: var(--accent-text);
}

.viewer-time {
  display: block;
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 500;
}

.agenda-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 12px;
  margin-top: 8px;
}
.agenda-heading h2 {
  font-size: 1.125rem;
}
.agenda-list {
  margin: 0;
  padding: 0;
  list-style: none;
}

.session {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
}
.session-time {
  display: flex;
  align-items: flex-start;
  justify-content: space-between;
  gap: 12px;
  color: var(--accent-text);
  font-size: 0.875rem;
  font-weight: 700;
}
.session-chip {
  flex: none;
  padding: 2px 10px;
  border-radius: 999px;
  background: var(--track);
  font-size: 0.75rem;
  font-weight: 600;
}
.session.is-now {
  border-color: var(--accent);
  box-shadow: 0 4px 16px rgb(255 138 60 / 18%);
}
.session.is-now .session-chip {
  background: var(--accent);
  color: var(--text);
}
.session.is-over {
  background: var(--panel);
}
.session.is-over h3,
.session.is-over .session-time {
  color: var(--text-secondary);
}
.session-room {
  display: flex;
  align-items: center;
  gap: 4px;
}
.session-room svg {
  width: 15px;
  height: 15px;
}
.session-speakers {
  display: flex;
  flex-wrap: wrap;
  gap: 0 16px;
  margin-bottom: -6px;
}
.session-speakers a {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  color: var(--text);
  font-size: 0.875rem;
  font-weight: 500;
  text-decoration: none;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.5em;
  height: 2.5em;
  border-radius: 50%;
  background: var(--accent-well);
  color: var(--accent-text);
  font-size: 0.75rem;
  font-weight: 700;
}

.speaker {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: center;
  gap: 10px 12px;
  scroll-margin-top: 20px;
}
.speaker:target {
  border-color: var(--accent);
}
.speaker .avatar {
  font-size: 1.25rem;
}
.speaker-bio {
  grid-column: 1 / -1;
  font-size: 0.875rem;
}
