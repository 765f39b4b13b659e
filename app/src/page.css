/* The page around the web app. Phones ignore this file. */

html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  background: theme("colors.page");
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

:focus-visible {
  outline: 2px solid theme("colors.ink");
  outline-offset: -2px;
}

::selection {
  background: theme("colors.dimLime");
}

/* view-shot finds a font's baseline with an inline image, which Tailwind would make a block. */
body > div > img {
  display: inline;
}
