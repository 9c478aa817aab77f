/* eslint-env browser */
document.getElementById('print-button').addEventListener('click', () => window.print());
window.addEventListener('load', () => window.print());
