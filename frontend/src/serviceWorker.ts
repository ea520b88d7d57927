import { PrecacheFallbackPlugin, precacheAndRoute } from "workbox-precaching";
import { NavigationRoute, registerRoute } from "workbox-routing";
import { NetworkOnly } from "workbox-strategies";

/** Filled in by the web build. */
declare const APP_FILES: { url: string; revision: string }[];

// The page comes from the server whenever that answers, so an upgrade shows at once.
registerRoute(
  new NavigationRoute(
    new NetworkOnly({
      networkTimeoutSeconds: 5,
      plugins: [new PrecacheFallbackPlugin({ fallbackURL: "/index.html" })],
    }),
    { allowlist: [/^\/($|\?|app\/)/] },
  ),
);
// The map along saved routes is kept by the app, which asks past the cache when it renews it.
registerRoute(
  ({ url, request }) =>
    /^\/(tiles|map\/glyphs)\//.test(url.pathname) &&
    request.cache !== "no-cache",
  async ({ request }) =>
    (await caches.match(request, { ignoreVary: true })) ?? fetch(request),
);
precacheAndRoute(APP_FILES);
