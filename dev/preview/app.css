@import '@fontsource-variable/inter';

@font-face {
  font-family: Lucide;
  src: url('@react-native-vector-icons/lucide/fonts/Lucide.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}

/* Stands in for the phone's system font. */
body *:not([style*='Lucide']) {
  font-family: 'Inter Variable', system-ui, sans-serif !important;
}
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

/* safe-area-context measures this element. The padding stands in for a status bar and a home bar. */
body > div[style*='safe-area-inset'] {
  padding: 44px 0 20px !important;
}

/* FlashList mounts every row under `display: none`, which the stack gives to covered screens. */
#root div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
