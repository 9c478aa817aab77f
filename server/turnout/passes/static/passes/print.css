body {
  background: none;
}
.page-footer,
.page > :not(.preview) {
  display: none;
}
.page,
.preview {
  display: block;
  max-width: none;
  margin: 0;
  padding: 0;
  border: 0;
  background: none;
}
/* Out of the flow, so that rounding cannot push the image onto a second page. */
.preview img {
  position: fixed;
  top: 0;
  left: 0;
  width: var(--badge-width);
  max-width: none;
  height: var(--badge-height);
  max-height: none;
  border-radius: 0;
  box-shadow: none;
}
