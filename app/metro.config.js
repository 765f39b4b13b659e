const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);

// The pose model's weights.
config.resolver.assetExts.push("tflite", "data");

module.exports = withNativeWind(config, { input: "./src/global.css", inlineRem: 16 });
