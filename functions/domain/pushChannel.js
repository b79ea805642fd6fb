/** The Android notification channel that the app creates and that each push names. */
export const ALERT_CHANNEL_ID = 'nearby-alerts';
