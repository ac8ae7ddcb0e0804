// The inbox and its unread marks.
import { useEffect } from 'react';
import { useAdapters } from '@/context/AdaptersContext';
import { useSession } from '@/context/SessionContext';
import { recordBackgroundError } from '@/services/diagnostics';
import {
  getInboxSource,
  markAllMessagesRead,
  markMessagesRead,
  UNREAD_FILTER,
} from '@/services/inbox';
import { useAction } from './useAction';
import { useLivePagedQuery } from './useLivePagedQuery';
import { useOwnCollection } from './useOwnCollection';

export function useInbox() {
  return useLivePagedQuery(getInboxSource(useSession().userId));
}

/** Not a count, so that Home pays one read for it. */
export function useHasUnreadMessages() {
  return useOwnCollection('inbox', { where: [UNREAD_FILTER], limit: 1 }).data?.length > 0;
}

export function useUnreadAnswers() {
  const where = [UNREAD_FILTER, ['type', '==', 'inquiryAnswered']];
  return useOwnCollection('inbox', { where }).data ?? [];
}

export function useInboxActions() {
  const { backend } = useAdapters();
  const { userId } = useSession();
  return {
    markRead: (message) =>
      markMessagesRead(backend, userId, [message]).catch(recordBackgroundError),
    markAllAction: useAction(() => markAllMessagesRead(backend, userId)),
  };
}

/** For the screen that shows an inquiry: its answer counts as read, however it was reached. */
export function useMarkAnswerRead(inquiryId) {
  const { backend } = useAdapters();
  const { userId } = useSession();
  const id = useUnreadAnswers().find(({ subjectId }) => subjectId === inquiryId)?.id;
  useEffect(() => {
    if (id) markMessagesRead(backend, userId, [{ id }]).catch(recordBackgroundError);
  }, [backend, userId, id]);
}
