/** Expo writes the setting into the bundle when the app is built. */
const origin = process.env.EXPO_PUBLIC_API_URL;
if (!origin) throw new Error("Set EXPO_PUBLIC_API_URL to your server's address, and build again.");

export const SERVER_ORIGIN = origin.trim().replace(/\/$/, "");
