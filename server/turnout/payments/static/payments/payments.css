.payment-summary {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  margin: 0;
}
.payment-summary div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
}
.payment-summary dt {
  flex: none;
  max-width: 70%;
  color: var(--text-secondary);
}
.payment-summary dd {
  margin: 0;
  font-weight: 600;
  text-align: right;
}
.payment-amount {
  white-space: nowrap;
}
.payment-summary .total {
  padding-top: 12px;
  border-top: 1px solid var(--border);
  font-size: 1.125rem;
}
.payment-summary .total dt,
.payment-summary .total dd {
  color: var(--text);
  font-weight: 700;
}
.payment-note {
  text-align: center;
}
