import { Alert, List } from '@mantine/core';
import { ShopError } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { ErrorAlert, TaskProgress } from '../../components/index.js';
import { useErrorFormatter } from '../../hooks/useErrorFormatter.js';

/** The progress of `move` (from useOrderMove), then each order that did not move and why. */
export function MoveStatus({ move: { isPending, progress, result, error } }) {
  const { t } = useTranslation('orders');
  const formatError = useErrorFormatter();
  if (isPending && progress) {
    return (
      <TaskProgress
        label={t('move.progress', progress)}
        percent={(progress.sentCount / progress.totalCount) * 100}
      />
    );
  }
  if (!result?.failures.length) return <ErrorAlert error={error} />;
  return (
    <Alert color="error" title={t('move.failed', { count: result.failures.length })}>
      <List size="sm">
        {result.failures.map(({ orderId, orderNumber, code, details }) => (
          <List.Item
            key={orderId}
          >{`${orderNumber}: ${formatError(new ShopError(code, details))}`}</List.Item>
        ))}
      </List>
    </Alert>
  );
}
