import { t } from 'i18next';
import { showToast } from '../../stores/toast';

function offerReload(): void {
  showToast(t('common.updateReady'), { tone: 'info', onPress: () => window.location.reload() });
}

/** Offers a reload when a new release is cached. Reloading unasked would lose what was typed. */
function watchReleases(container: ServiceWorkerContainer): void {
  let hasController = container.controller !== null;
  let isOutdated = false;

  container.addEventListener('controllerchange', () => {
    isOutdated = hasController;
    hasController = true;
    if (isOutdated) offerReload();
  });

  // The browser looks for a new worker only when a page loads, and a tab can stay open for weeks.
  document.addEventListener('visibilitychange', () => {
    if (document.hidden) return;
    if (isOutdated) offerReload();
    else container.ready.then((registration) => registration.update()).catch(console.warn);
  });
}

/** Caches the web app for offline use. Where that fails, the app still works online. */
export function registerServiceWorker(): void {
  if (!('serviceWorker' in navigator)) return;
  watchReleases(navigator.serviceWorker);
  // The default scope, /app/, would exclude the URLs / and /app.
  navigator.serviceWorker.register('/app/service-worker.js', { scope: '/' }).catch(console.warn);
}
