@import "@fontsource/bitter/latin-700.css";

html,
body,
#root {
  height: 100%;
  margin: 0;
}

html {
  color-scheme: light dark;
  background: light-dark(#fbf7ef, #16120b);
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

:focus-visible {
  outline: 3px solid light-dark(#2b6cb0, #74aeeb);
  outline-offset: -2px;
}

/* React Navigation hides a covered screen with `display: none`, after which Back lays out all its rows again. */
@supports (content-visibility: hidden) {
  #root [aria-hidden="true"][style*="display: none"] {
    /* biome-ignore lint/complexity/noImportantStyles: it overrides an inline style */
    display: flex !important;
    content-visibility: hidden;
  }
}
