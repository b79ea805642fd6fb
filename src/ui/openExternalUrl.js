import { Linking } from 'react-native';
import { i18n } from '../i18n/i18n';
import { showToast } from './toast';

export function openExternalUrl(url) {
  return Linking.openURL(url).catch(() =>
    showToast(i18n.t('errors.cannot_open_link'), { tone: 'error' }),
  );
}
