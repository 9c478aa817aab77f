.sponsor-list {
  margin: 0;
}
.sponsor-list .link-row {
  min-height: 64px;
  padding: 8px 0;
}
.sponsor-list form,
.sponsor-shared {
  flex: none;
}
.sponsor-list .button {
  min-height: 44px;
}
.sponsor-shared {
  display: flex;
  align-items: center;
  gap: 6px;
  color: var(--success);
  font-size: 0.875rem;
}
.sponsor-list .sponsor-shared svg {
  color: inherit;
}
