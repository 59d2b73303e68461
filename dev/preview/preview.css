@tailwind base;
@tailwind components;
@tailwind utilities;

/* Makes the browser's elements behave like the phone's views. */
* {
  scrollbar-width: none;
  overflow-anchor: none;
  -webkit-tap-highlight-color: transparent;
}

body {
  user-select: none;
}

#root {
  overflow: clip;
}

input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}

/* On a phone, text orders its words by its own script, while its margins and alignment follow the layout. */
[dir='auto'] {
  direction: inherit;
  unicode-bidi: plaintext;
}

[dir='rtl'] .text-left:not(.text-center) {
  text-align: right;
}

[dir='rtl'] .text-right {
  text-align: left;
}

#phone-frame {
  position: fixed;
  inset: 0;
  width: 390px;
  height: min(844px, 100vh - 32px);
  margin: auto;
  border-radius: 24px;
  box-shadow:
    0 0 0 8px #0f172a,
    0 0 0 100vmax #cbd5e1;
}

/* react-native-safe-area-context measures its frame only after a transition of this element, so a resize starts one. */
body > div[style*='safe-area-inset'] {
  width: 1vw !important;
  height: 1vh !important;
  transition: all 1ms !important;
}
