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

input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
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
