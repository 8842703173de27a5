/** Returns `url` without a trailing slash. Tokens must never be sent over plain HTTP. */
export function requireHttpsUrl(settingName: string, url: string | undefined): string {
  if (!url?.startsWith('https://')) {
    throw new Error(`${settingName} must be an https:// URL, but is "${url ?? ''}"`);
  }
  return url.replace(/\/+$/, '');
}
