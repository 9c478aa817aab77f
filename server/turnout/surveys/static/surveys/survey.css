.survey-question {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  min-width: 0;
  margin: 0;
}
.survey-question:has(.field-error) {
  border-color: var(--danger);
}
/* A floated legend is laid out as an ordinary child, and not on the border. */
.survey-question legend {
  float: left;
  margin-bottom: 4px;
  padding: 0;
  font-weight: 600;
}
.survey-question legend .secondary {
  font-weight: 400;
  white-space: nowrap;
}
.survey-note {
  text-align: center;
}

.survey-scale,
.survey-stars {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 6px;
}
.survey-scale label,
.survey-stars label {
  position: relative;
  min-width: 44px;
}
.survey-scale label {
  flex: 0 0 calc((100% - 31px) / 6);
}
/* Six 44 px targets no longer fit in a row. */
@media (max-width: 368px) {
  .survey-scale label {
    flex-basis: calc((100% - 19px) / 4);
  }
}
.survey-stars label {
  flex: 1;
}
.survey-scale input,
.survey-stars input {
  position: absolute;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}
.survey-scale span,
.survey-stars span {
  display: grid;
  place-items: center;
  min-height: 48px;
  border-radius: 12px;
}
.survey-scale input:focus-visible + span,
.survey-stars input:focus-visible + span {
  outline: 3px solid var(--info);
  outline-offset: 2px;
}

.survey-scale span {
  border: 1px solid var(--input-border);
  font-weight: 600;
}
.survey-scale input:hover + span {
  background: var(--accent-well);
}
.survey-scale input:checked + span {
  border: 2px solid var(--accent-text);
  background: var(--accent);
}
.survey-scale-ends {
  display: flex;
  justify-content: space-between;
  gap: 12px;
  font-size: 0.75rem;
}

.survey-stars {
  gap: 0;
}
.survey-stars svg {
  width: 36px;
  height: 36px;
  color: var(--input-border);
  stroke-width: 1.4;
}
/* The checked star and every star before it. */
.survey-stars input:checked + span svg,
.survey-stars label:has(~ label input:checked) svg {
  color: var(--accent-text);
  fill: var(--accent);
}

.survey-option {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  padding: 8px 14px;
  border: 1px solid var(--border);
  border-radius: 12px;
  cursor: pointer;
}
.survey-option:has(:checked) {
  border-color: var(--accent);
  background: var(--accent-well);
}
.survey-option input {
  flex: none;
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: var(--accent-text);
}
