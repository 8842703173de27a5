import { registerRootComponent } from 'expo';
import { createPhonePorts } from './src/adapters/phone/ports';
import { createApp } from './src/create-app';
import { requireHttpsUrl } from './src/utils/https-url';

const apiUrl = requireHttpsUrl('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(createApp(createPhonePorts(apiUrl)));
