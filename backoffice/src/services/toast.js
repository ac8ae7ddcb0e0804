import { notifications } from '@mantine/notifications';
import { i18n } from '../locales/index.js';

/** `tone` is "success" or "error". */
export function showToast(message, tone = 'success') {
  notifications.show({
    message,
    color: tone,
    closeButtonProps: { 'aria-label': i18n.t('common:close') },
  });
}
