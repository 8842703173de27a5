import { DEFAULT_PORTS } from '../default-ports';

/**
 * The API runs on the bundler's host, and `PORT_OFFSET` moves both ports alike. The host name must
 * match the page's, or the browser does not send the refresh cookie.
 */
export function getDevApiUrl(bundlerUrl: URL): string {
  const portOffset = Number(bundlerUrl.port) - DEFAULT_PORTS.app;
  return `http://${bundlerUrl.hostname}:${DEFAULT_PORTS.api + portOffset}`;
}
