/* The page around the web app. Phones ignore this file. */

html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  background: var(--page);
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

::selection {
  background: var(--selection);
}

/* view-shot finds a font's baseline with an inline image, which Tailwind would make a block. */
body > div > img {
  display: inline;
}
