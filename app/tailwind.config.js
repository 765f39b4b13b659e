const { colors, fonts, motion } = require("./src/lib/tokens.json");

// A browser needs the fallbacks for letters that our faces lack. Phones take only the first name.
const fontFamily = Object.fromEntries(
  Object.entries(fonts).map(([role, face]) => [role, [face, "system-ui", "sans-serif"]]),
);

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: { relative: true, files: ["./src/**/*.{ts,tsx}"] },
  // `Text` makes these from its tone.
  safelist: Object.keys(colors).map((tone) => `text-${tone}`),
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
      keyframes: {
        fade: { from: { opacity: "0" } },
        swell: {
          from: { transform: `scale(${motion.popScale.from})` },
          [`${motion.popScale.peakAt * 100}%`]: { transform: `scale(${motion.popScale.peak})` },
        },
        dim: { to: { opacity: `${motion.pulseOpacity}` } },
      },
      animation: {
        fade: `fade ${motion.fadeMs}ms ease-in-out`,
        pop: `fade ${motion.fadeMs}ms ease-in-out, swell ${motion.fadeMs}ms ease-in-out`,
        dim: `dim ${motion.pulseMs}ms ease-in-out infinite alternate`,
      },
    },
  },
  // For page.css, which does not pass through Tailwind.
  plugins: [
    ({ addBase }) =>
      addBase({ ":root": { "--page": colors.page, "--selection": `${colors.lime}4D` } }),
  ],
};
