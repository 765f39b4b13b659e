// Lets the web app open without a network. It keeps the app's own files, never the API's answers.
import { clientsClaim } from "workbox-core";
import { precacheAndRoute, type PrecacheEntry, PrecacheFallbackPlugin } from "workbox-precaching";
import { NavigationRoute, registerRoute } from "workbox-routing";
import { NetworkFirst, NetworkOnly } from "workbox-strategies";

/** The page, its scripts, styles and fonts. The build fills this in. */
declare const SHELL_FILES: PrecacheEntry[];
declare const self: { registration: { scope: string }; skipWaiting(): Promise<void> };

/** With one bar of signal, a request can hang without ever failing. */
const networkTimeoutSeconds = 3;

void self.skipWaiting();
clientsClaim();

// The server's page comes first, so that a new version shows at the next load.
const keptPage = new PrecacheFallbackPlugin({ fallbackURL: "index.html" });
registerRoute(new NavigationRoute(new NetworkOnly({ networkTimeoutSeconds, plugins: [keptPage] })));

precacheAndRoute(SHELL_FILES);

// The pose model and the chart engine are large, so each is kept only once it has been used.
registerRoute(
  ({ url }) => url.href.startsWith(self.registration.scope),
  new NetworkFirst({ networkTimeoutSeconds }),
);
