:root {
  --accent: #ff8a3c;
  --accent-text: #b84a00;
  --accent-well: #fff3eb;
  --accent-border: #ffe0cc;
  --page: #fff8f3;
  --surface: #ffffff;
  --panel: #fafafa;
  --track: #f0f0f0;
  --border: #ededed;
  --input-border: #8f8f8f;
  --text: #1f1f1f;
  --text-secondary: #666666;
  --success: #2e7d32;
  --success-tint: #e8f5e9;
  --warning: #7a5200;
  --warning-tint: #fff4d6;
  --danger: #c62828;
  --danger-tint: #ffebee;
  --info: #1565c0;
  --info-tint: #e3f2fd;
}

*,
*::before,
*::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.45 system-ui,
    -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
h3,
p {
  margin: 0;
}
h1 {
  font-size: 1.5rem;
  line-height: 1.2;
  letter-spacing: -0.01em;
}
h2 {
  font-size: 1.25rem;
  line-height: 1.25;
}
h3 {
  font-size: 1rem;
  font-weight: 600;
}
a {
  color: var(--accent-text);
}
svg {
  flex: none;
}
:focus-visible {
  outline: 3px solid var(--info);
  outline-offset: 2px;
}
[hidden] {
  display: none !important;
}
hr {
  width: 100%;
  margin: 4px 0;
  border: 0;
  border-top: 1px solid var(--border);
}

.secondary {
  color: var(--text-secondary);
  font-size: 0.875rem;
}
.eyebrow {
  color: var(--accent-text);
  font-size: 0.875rem;
  font-weight: 600;
}
.fine-print {
  color: var(--text-secondary);
  font-size: 0.75rem;
  text-align: center;
}
.prose {
  font-size: 0.9375rem;
}
.prose p + p {
  margin-top: 0.75em;
}
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
}

.page {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  max-width: 30rem;
  margin: 0 auto;
  padding: clamp(20px, 5vw, 56px) 20px 0;
}
@media (max-width: 22rem) {
  .page {
    padding-inline: 12px;
  }
}
@media (min-width: 56rem) {
  .page.wide {
    grid-template-columns: repeat(2, minmax(0, 1fr));
    align-items: start;
    gap: 24px;
    max-width: 60rem;
  }
  .page.wide .narrow-only {
    display: none;
  }
}
.page-header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 4px;
}
.page-header h1 {
  font-size: 1.25rem;
}
.page-footer {
  padding: 24px;
  color: var(--text-secondary);
  font-size: 0.75rem;
  text-align: center;
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.card-title {
  font-size: 1rem;
  font-weight: 600;
}

.fact {
  display: flex;
  align-items: center;
  gap: 12px;
}
.fact strong {
  font-weight: 600;
}
.icon-well {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 12px;
  background: var(--accent-well);
  color: var(--accent-text);
}
.icon-well svg {
  width: 20px;
  height: 20px;
}

.chip {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  padding: 4px 12px;
  border-radius: 999px;
  background: var(--tint, var(--accent-well));
  color: var(--tone, var(--accent-text));
  font-size: 0.875rem;
  font-weight: 600;
}
.chip svg {
  width: 16px;
  height: 16px;
}

.status {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 32px 24px;
  text-align: center;
}
.status-icon {
  display: grid;
  place-items: center;
  width: 64px;
  height: 64px;
  margin-bottom: 8px;
  border-radius: 50%;
  background: var(--tint, var(--accent-well));
  color: var(--tone, var(--accent-text));
}
.status-icon svg {
  width: 30px;
  height: 30px;
}

.success {
  --tone: var(--success);
  --tint: var(--success-tint);
}
.warning {
  --tone: var(--warning);
  --tint: var(--warning-tint);
}
.danger {
  --tone: var(--danger);
  --tint: var(--danger-tint);
}
.info {
  --tone: var(--info);
  --tint: var(--info-tint);
}

.notice {
  display: flex;
  gap: 10px;
  padding: 14px 16px;
  border-radius: 16px;
  text-align: start;
  background: var(--tint, var(--accent-well));
  color: var(--tone, var(--text));
  font-size: 0.875rem;
  font-weight: 500;
}
.notice svg {
  width: 20px;
  height: 20px;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  width: 100%;
  min-height: 52px;
  padding: 8px 16px;
  border: 1px solid var(--accent);
  border-radius: 14px;
  background: var(--accent);
  color: var(--text);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
.button svg {
  width: 20px;
  height: 20px;
}
.button:hover {
  filter: brightness(0.97);
}
.button:active {
  filter: brightness(0.92);
}
.button.outlined {
  background: var(--surface);
  color: var(--accent-text);
}
.button.destructive {
  border-color: var(--danger);
  background: var(--danger);
  color: #ffffff;
}
.button.dark {
  border-color: var(--text);
  background: var(--text);
  color: #ffffff;
}
.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}
.button-row .button {
  flex: 1;
  min-width: fit-content;
  padding-inline: 6px;
}
.round-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border: 1px solid var(--border);
  border-radius: 50%;
  background: var(--surface);
  color: var(--text);
}

.link-list {
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
.link-row {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 52px;
  padding: 10px 0;
  color: var(--text);
  font-weight: 600;
  text-decoration: none;
}
.link-row + .link-row {
  border-top: 1px solid var(--border);
}
.link-row:hover,
.link-row:active {
  color: var(--accent-text);
}
.link-row span {
  flex: 1;
}
.link-row svg {
  width: 20px;
  height: 20px;
  color: var(--accent-text);
}
.link-row svg:last-child {
  color: var(--text-secondary);
}
