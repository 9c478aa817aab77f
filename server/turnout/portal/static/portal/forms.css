.form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 20px;
  padding: 20px;
}
.form fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
.form legend {
  margin-bottom: 6px;
  padding: 0;
  font-size: 0.875rem;
  font-weight: 600;
}

.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(11.5rem, 100%), 1fr));
  align-items: start;
  gap: 20px 12px;
}
.field {
  display: grid;
  gap: 6px;
  font-size: 0.875rem;
  font-weight: 600;
}
.field input,
.field textarea,
.field select {
  width: 100%;
  min-height: 52px;
  padding: 12px 14px;
  border: 1px solid var(--input-border);
  border-radius: 8px;
  background: var(--surface);
  color: inherit;
  font:
    400 1rem/1.4 system-ui,
    sans-serif;
}
.field [aria-invalid='true'] {
  border: 2px solid var(--danger);
}
.field-error {
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 500;
}
.optional {
  color: var(--text-secondary);
  font-weight: 400;
}

.ticket-option {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 14px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  cursor: pointer;
}
.ticket-option input {
  flex: none;
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: var(--accent-text);
}
.ticket-option > strong {
  white-space: nowrap;
}
.ticket-option b {
  color: var(--accent-text);
  font-weight: 600;
  white-space: nowrap;
}
.ticket-option-text {
  display: grid;
  flex: 1;
}
.ticket-option:has(:checked) {
  border-color: var(--accent);
  background: var(--accent-well);
  box-shadow: inset 0 0 0 1px var(--accent);
}
.ticket-option:has(:disabled) {
  border-color: var(--border);
  background: var(--panel);
  color: var(--text-secondary);
  cursor: not-allowed;
}
