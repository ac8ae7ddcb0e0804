import { clearBrowsingHistory } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components';
import { useClock } from '@/context/ClockContext';
import { useSession } from '@/context/SessionContext';
import { useAction } from '@/hooks/useAction';
import { useBrowsingHistory } from '@/hooks/useBrowsingHistory';
import { showToast } from '@/services/toast';

export function ClearHistorySheet({ onClose }) {
  const { t } = useTranslation('recommendations');
  const clock = useClock();
  const { userId } = useSession();
  const { updateHistory } = useBrowsingHistory();

  async function clearHistory() {
    await updateHistory((history) => clearBrowsingHistory(history, clock.getNow()));
    onClose();
    showToast(t('history.cleared'));
  }
  const { run, isPending, error } = useAction(clearHistory, { isErrorInline: true });

  return (
    <ConfirmSheet
      title={t('history.confirmTitle')}
      message={t(userId ? 'history.confirmMessage' : 'history.guestConfirmMessage')}
      confirmLabel={t('history.confirm')}
      isDestructive
      isPending={isPending}
      error={error}
      onConfirm={run}
      onClose={onClose}
    />
  );
}
