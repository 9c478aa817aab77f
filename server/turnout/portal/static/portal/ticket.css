.ticket {
  overflow: hidden;
  border-radius: 24px;
  background: var(--surface);
  box-shadow: 0 12px 32px rgb(184 74 0 / 10%);
}
.ticket-body {
  display: grid;
  justify-items: center;
  gap: 2px;
  padding: 12px 20px 20px;
  text-align: center;
}
.ticket-body.spacious {
  padding-block: 24px;
}
.ticket-body > .chip:last-child {
  margin-top: 8px;
}
.ticket-action {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  width: 100%;
  margin-top: 16px;
}
.ticket-action .chip {
  justify-self: center;
}
.ticket-stub,
.event-facts {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  padding: 16px 20px;
}
.ticket-stub {
  border-top: 2px dashed var(--border);
}
.amount-due {
  margin: 6px 0;
  font-size: 2.25rem;
  font-weight: 700;
  letter-spacing: -0.02em;
}

.countdown {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  gap: 8px;
}
.countdown p {
  padding: 10px 0;
  border-radius: 12px;
  background: var(--accent-well);
  color: var(--text-secondary);
  font-size: 0.75rem;
}
.countdown strong {
  display: block;
  color: var(--text);
  font-size: 1.75rem;
  font-variant-numeric: tabular-nums;
  line-height: 1.2;
}

.qr-code {
  width: min(100%, 17rem);
}
.qr-code svg {
  display: block;
  shape-rendering: crispEdges;
}

.cover {
  position: relative;
  color: #ffffff;
}
.cover > svg {
  position: absolute;
  width: 100%;
  height: 100%;
}
.cover-text {
  position: relative;
  padding: 64px 20px 18px;
  background: linear-gradient(transparent 16px, rgb(0 0 0 / 40%) 76px, rgb(0 0 0 / 50%));
  text-wrap: balance;
}
.cover-text .long {
  font-size: 1.125rem;
}
.cover-text p {
  margin-top: 4px;
  font-size: 0.875rem;
  font-weight: 500;
}

@media (min-width: 56rem) {
  .wide .cover-text {
    padding-top: 120px;
  }
}
