import { Button, Skeleton, Stack } from '@mantine/core';
import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { IoAlertCircleOutline, IoCloudOfflineOutline } from 'react-icons/io5';
import { useIsOnline } from '../appModules.js';
import { useErrorFormatter } from '../hooks/useErrorFormatter.js';
import { EmptyState } from './EmptyState.jsx';

/** Renders `children(query.data)`, or the offline state, the error with Retry, or a skeleton. */
export function QueryState({ query, skeletonRowCount = 5, children }) {
  const { t } = useTranslation();
  const formatError = useErrorFormatter();
  const isOnline = useIsOnline();
  if (query.data !== undefined) return children(query.data);
  if (!isOnline) {
    return (
      <EmptyState
        icon={IoCloudOfflineOutline}
        tone="warning"
        title={t('offline.title')}
        message={t('offline.message')}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon={IoAlertCircleOutline}
        tone="error"
        title={t('loadFailed')}
        message={formatError(query.error)}
      >
        <Button variant="outline" onClick={() => query.refetch()}>
          {t('retry')}
        </Button>
      </EmptyState>
    );
  }
  return (
    <Stack gap={12} role="progressbar" aria-label={t('loading')}>
      {range(skeletonRowCount).map((index) => (
        <Skeleton key={index} h={48} />
      ))}
    </Stack>
  );
}
