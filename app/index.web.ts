import { registerRootComponent } from 'expo';
import { createBrowserPorts } from './src/adapters/browser/ports';
import { registerServiceWorker } from './src/adapters/browser/register-service-worker';
import { createApp } from './src/create-app';
import { requireHttpsUrl } from './src/utils/https-url';

const apiUrl = requireHttpsUrl('The page origin', window.location.origin);

registerRootComponent(createApp(createBrowserPorts(apiUrl)));
registerServiceWorker();
