import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from '../i18n/getErrorMessage';

export const TOAST_DURATION_MS = 4500;

/** `options` are the `tone`, `actionLabel` and `onAction` props of <Notice>. */
export function showToast(message, options) {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'notice',
    visibilityTime: TOAST_DURATION_MS,
    props: { message, tone: 'success', ...options },
  });
}

export function showErrorToast(error) {
  showToast(getErrorMessage(error), { tone: 'error' });
}
