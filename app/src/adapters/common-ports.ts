import type { Ports } from '../ports';
import { watchNetwork } from './network';
import { createErrorReporter } from './sentry';
import { createSocketTransport } from './socket-io';

export function createCommonPorts(
  apiUrl: string,
): Pick<Ports, 'apiUrl' | 'socketTransport' | 'watchNetwork' | 'reportError'> {
  return {
    apiUrl,
    socketTransport: createSocketTransport(apiUrl),
    watchNetwork,
    reportError: createErrorReporter(),
  };
}
