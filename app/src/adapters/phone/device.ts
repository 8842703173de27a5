import type { Device } from '@lintel/core/contract/account-security';
import { Platform } from 'react-native';

/** Uses the model, because the name that owners give a phone often holds their own. */
export function describePhone(): Device {
  if (Platform.OS === 'android') return { type: 'phone', name: Platform.constants.Model };
  return { type: 'phone', name: Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone' };
}
