// In a browser only the chart needs the gesture library, and it brings its own root.
export { Fragment as GestureRoot } from "react";
