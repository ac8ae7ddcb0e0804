// Opens addresses outside the app.
import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { i18n } from '@/locales';
import { showToast } from './toast';

/** A web page opens in the in-app browser, and a "tel:" or "mailto:" address in its own app. */
export async function openExternalUrl(url) {
  try {
    await (url.startsWith('http') ? openBrowserAsync(url) : openURL(url));
  } catch {
    showToast(i18n.t('account:linkFailed'), { tone: 'error' });
  }
}
