.preview {
  display: grid;
  place-items: center;
  padding: 20px;
  background: var(--track);
}
.preview img {
  width: auto;
  max-width: 100%;
  height: auto;
  max-height: 26rem;
  border-radius: 4px;
  box-shadow: 0 4px 16px rgb(0 0 0 / 12%);
}
.print-note {
  text-align: center;
}
