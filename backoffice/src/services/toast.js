import { notifications } from '@mantine/notifications';
import { i18n } from '../locales/index.js';

/** `tone` is "success" or "error". A message that is already showing is not repeated. */
export function showToast(message, tone = 'success') {
  notifications.show({
    id: message,
    message,
    color: tone,
    closeButtonProps: { 'aria-label': i18n.t('common:close') },
  });
}
