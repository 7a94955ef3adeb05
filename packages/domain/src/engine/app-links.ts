/** The server's addresses that people share, and that a phone opens in the app. */
export const APP_LINK_PATH_PREFIXES = ['/link/', '/meet/'];
