import { createPhonePorts } from '@lintel/app/src/adapters/phone/ports';
import { createApp } from '@lintel/app/src/create-app';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getDevApiUrl } from './client/api-url';

const bundlerUrl = new URL(`http://${Constants.expoConfig?.hostUri}`);

registerRootComponent(
  createApp({ ...createPhonePorts(getDevApiUrl(bundlerUrl)), webOrigin: bundlerUrl.origin }),
);
