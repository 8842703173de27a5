// Serves the web app from the device, so that it opens offline. API responses are never cached.
import { clientsClaim } from 'workbox-core';
import { PrecacheController, PrecacheRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

declare const self: ServiceWorkerGlobalScope;

/** The root, which redirects to the app, and every path below /app that has no file extension. */
const SCREEN_URL = /^\/(app(\/[^.?]*)?)?(\?|$)/;

const precache = new PrecacheController();
precache.addToCacheList(self.__WB_MANIFEST);
const serveIndexPage = precache.createHandlerBoundToURL('index.html');

/** Workbox's default is to do this on activation, which breaks the tabs of the previous release. */
async function deleteUnusedReleases(event: FetchEvent): Promise<void> {
  const tabs = await self.clients.matchAll({ includeUncontrolled: true });
  const hasOtherTab = tabs.some((tab) => tab.id !== event.resultingClientId);
  // A worker that is being installed writes to the same cache.
  const { installing, waiting } = self.registration;
  if (!hasOtherTab && !installing && !waiting) await precache.activate(event);
}

// A new release takes over as soon as it is cached, so the next load of any tab runs it.
self.addEventListener('install', (event) => {
  event.waitUntil(precache.install(event).then(() => self.skipWaiting()));
});
clientsClaim();

registerRoute(
  new NavigationRoute(
    async (options) => {
      if (options.url.pathname === '/') return Response.redirect('/app/');
      options.event.waitUntil(deleteUnusedReleases(options.event as FetchEvent));
      return serveIndexPage(options);
    },
    { allowlist: [SCREEN_URL] },
  ),
);

registerRoute(new PrecacheRoute(precache));

// A tab of a previous release loads its files on demand, and the server no longer has them.
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && url.pathname.startsWith('/app/'),
  async ({ request }) => (await caches.match(request)) ?? fetch(request),
);
