// The order of these two imports matters: the first must run before the polyfills.
import { createPlatformDateFormat } from './platform-date-format';
import './intl-polyfills';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { Ports } from '../../ports';
import { createCommonPorts } from '../common-ports';
import { androidStorage } from './android-storage';
import { describePhone } from './device';
import { phoneFileStore } from './file-store';
import { iosCalendar } from './ios-calendar';
import { createSecureTokenStore } from './secure-token-store';

export function createPhonePorts(apiUrl: string): Ports {
  return {
    ...createCommonPorts(apiUrl),
    webOrigin: apiUrl,
    tokenStore: createSecureTokenStore(),
    storage: Platform.OS === 'android' ? androidStorage : AsyncStorage,
    fileStore: phoneFileStore,
    // Calendar is not in the iOS share sheet, so it cannot take an .ics file from there.
    calendar: Platform.OS === 'ios' ? iosCalendar : undefined,
    device: describePhone(),
    createDateFormat: createPlatformDateFormat,
  };
}
