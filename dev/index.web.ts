import { createBrowserPorts } from '@lintel/app/src/adapters/browser/ports';
import { createApp } from '@lintel/app/src/create-app';
import { registerRootComponent } from 'expo';
import { getDevApiUrl } from './client/api-url';
import { createBrowserNotifier } from './client/browser-notifier';
import { createLocalPushGateway } from './client/local-push-gateway';

const pageUrl = new URL(window.location.href);
// The bundler speaks plain HTTP. Over HTTPS, this is an export that the API server itself serves.
const apiUrl = pageUrl.protocol === 'https:' ? pageUrl.origin : getDevApiUrl(pageUrl);

// Safari on iOS has no Notification API.
const pushGateway =
  'Notification' in window ? createLocalPushGateway(createBrowserNotifier) : undefined;

registerRootComponent(createApp({ ...createBrowserPorts(apiUrl), pushGateway }));
