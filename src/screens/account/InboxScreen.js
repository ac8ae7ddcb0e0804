// Order updates, answers, points and PIN changes, newest first.
import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, PagedList, Screen } from '@/components';
import { useHasUnreadMessages, useInbox, useInboxActions } from '@/hooks/useInbox';
import { openTab } from '@/navigation/navigationRef';
import { InboxMessage } from './InboxMessage';

export function InboxScreen() {
  const { t } = useTranslation('account');
  const query = useInbox();
  const hasUnread = useHasUnreadMessages();
  const { markRead, markAllAction } = useInboxActions();
  return (
    <Screen
      title={t('inbox.title')}
      isScrollable={false}
      actions={
        hasUnread && (
          <IconButton
            icon="checkmark-done"
            color="primary"
            label={t('inbox.markAllRead')}
            onPress={markAllAction.run}
          />
        )
      }
    >
      <PagedList
        query={query}
        renderItem={({ item }) => <InboxMessage message={item} onRead={markRead} />}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title={t('inbox.emptyTitle')}
            message={t('inbox.emptyMessage')}
            action={{ label: t('common:seeSchedule'), onPress: () => openTab('Schedule') }}
          />
        }
      />
    </Screen>
  );
}
