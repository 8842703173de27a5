import { createPhonePorts } from '@lintel/app/src/adapters/phone/ports';
import { createApp } from '@lintel/app/src/create-app';
import { isRunningInExpoGo, registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getDevApiUrl } from './client/api-url';
import { createLocalPushGateway } from './client/local-push-gateway';
import { createPhoneNotifier } from './client/phone-notifier';

const bundlerUrl = new URL(`http://${Constants.expoConfig?.hostUri}`);

registerRootComponent(
  createApp({
    ...createPhonePorts(getDevApiUrl(bundlerUrl)),
    webOrigin: bundlerUrl.origin,
    pushGateway: isRunningInExpoGo() ? undefined : createLocalPushGateway(createPhoneNotifier),
  }),
);
