export const APP_URL_PREFIX = 'setward://';

/** Returns the HTTPS URL of the page that opens `appPath`, such as `locations/ID`, in the app. */
export function buildShareUrl(publicBaseUrl, appPath) {
  return `${publicBaseUrl}/openLink/${appPath}`;
}
