.content-row {
  padding: 12px 0;
  line-height: 1.3;
}
.content-row small {
  display: block;
  margin-top: 2px;
  font-weight: 400;
}
.content-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 12px;
  background: var(--accent-well);
}
.content-row .content-icon svg:last-child {
  color: var(--accent-text);
}
