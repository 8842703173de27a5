import { createBrowserPorts } from '@lintel/app/src/adapters/browser/ports';
import { createApp } from '@lintel/app/src/create-app';
import { registerRootComponent } from 'expo';
import { getDevApiUrl } from './client/api-url';

registerRootComponent(createApp(createBrowserPorts(getDevApiUrl(new URL(window.location.href)))));
