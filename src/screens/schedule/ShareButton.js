import { formatClockTime } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { shareLink } from '@/services/sharing';
import { showToast } from '@/services/toast';

/** Shares the deep link `path`. */
export function ShareButton({ path, title, ...buttonProps }) {
  const { t } = useTranslation('schedule');

  async function handlePress() {
    const { isCopied } = await shareLink({ path, title });
    if (isCopied) showToast(t('share.copied'));
  }

  return (
    <IconButton
      icon="share-outline"
      label={t('share.label')}
      onPress={handlePress}
      {...buttonProps}
    />
  );
}

export function ShareSlotButton({ slot, product, ...buttonProps }) {
  const { t } = useTranslation('schedule');
  const { formatDate, localizeField } = useFormat();
  const title = t('share.slotTitle', {
    name: localizeField(product, 'name'),
    day: formatDate(slot.startAt, 'weekdayMonthDay'),
    time: formatClockTime(slot.startAt),
  });
  return (
    <ShareButton
      path={`schedule/${slot.id}`}
      title={title}
      label={t('share.slotLabel')}
      {...buttonProps}
    />
  );
}
