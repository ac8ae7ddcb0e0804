import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { useIsOnline } from '@/hooks/useIsOnline';
import { EmptyState } from './EmptyState';
import { ListSkeleton } from './Skeleton';

/** Renders `children(data)` once `query` has data; until then its offline, error or loading state. */
export function QueryState({ query, skeleton = <ListSkeleton />, children }) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const isOnline = useIsOnline();

  if (query.data !== undefined) return children(query.data);
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('offline.title')}
        message={t('offline.message')}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('loadFailed')}
        message={formatError(query.error)}
        action={{ label: t('retry'), onPress: query.refetch }}
      />
    );
  }
  return skeleton;
}
