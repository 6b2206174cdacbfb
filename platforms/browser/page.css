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

/* A toast must never take a tap meant for the control beneath it. */
[data-sonner-toaster] {
  pointer-events: none;
}
