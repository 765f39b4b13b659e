// Stands in for the CSS files, which only Metro compiles.
export {};
