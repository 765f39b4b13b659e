const { colors, fonts } = require("./src/lib/tokens.json");

// A browser needs the fallbacks for letters that our faces lack. Phones take only the first name.
const fontFamily = Object.fromEntries(
  Object.entries(fonts).map(([role, face]) => [role, [face, "system-ui", "sans-serif"]]),
);

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: { relative: true, files: ["./src/**/*.{ts,tsx}"] },
  presets: [require("nativewind/preset")],
  darkMode: "class",
  // Each weight is a face of its own. A weight class would only thicken the regular one.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { ...colors, transparent: "transparent" },
    extend: {
      fontFamily,
      borderRadius: { card: "14px", control: "12px", inner: "10px" },
      maxWidth: { page: "640px" },
    },
  },
  // For page.css, which does not pass through Tailwind.
  plugins: [
    ({ addBase }) =>
      addBase({ ":root": { "--page": colors.page, "--selection": `${colors.lime}4D` } }),
  ],
};
