import { Button, Skeleton, Stack } from '@mantine/core';
import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { IoAlertCircleOutline } from 'react-icons/io5';
import { useErrorFormatter } from '../hooks/useErrorFormatter.js';
import { EmptyState } from './EmptyState.jsx';

/** Renders `children(query.data)`, or a skeleton, or the error with Retry. */
export function QueryState({ query, skeletonRowCount = 5, children }) {
  const { t } = useTranslation();
  const formatError = useErrorFormatter();
  if (query.data !== undefined) return children(query.data);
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
