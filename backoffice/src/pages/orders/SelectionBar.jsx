// The bulk actions on the selected orders.
import { Button, Group, Paper, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useServices.js';
import { useCountQuery } from '../../hooks/useSourceQuery.js';
import { MAX_BULK_ORDERS } from '../../services/orders.js';
import { MoveButtons } from './MoveButtons.jsx';
import { usePackingListExport } from './usePackingListExport.js';

export function SelectionBar({ source, orders, onChange }) {
  const { t } = useTranslation('orders');
  const { backend } = useServices();
  const bulkSource = { ...source, limit: MAX_BULK_ORDERS };
  const { data: selectableCount } = useCountQuery(bulkSource);
  const selectAll = useAction(() => backend.readSource(bulkSource), {
    onSuccess: (allOrders) => onChange(allOrders),
  });
  const exportAction = usePackingListExport();
  const clearSelection = () => onChange([]);
  return (
    <Paper
      pos="sticky"
      bottom={16}
      py={10}
      px={16}
      radius="lg"
      shadow="md"
      bd="1px solid var(--sc-primary)"
    >
      <Group gap={8}>
        <Text fw={700} role="status">
          {t('selection.count', { amount: orders.length })}
        </Text>
        {selectableCount > orders.length && (
          <Button
            variant="subtle"
            size="sm"
            px={10}
            loading={selectAll.isPending}
            onClick={() => selectAll.run()}
          >
            {t(selectableCount < MAX_BULK_ORDERS ? 'selection.all' : 'selection.first', {
              amount: selectableCount,
            })}
          </Button>
        )}
        <Button variant="subtle" color="neutral" size="sm" px={10} onClick={clearSelection}>
          {t('selection.clear')}
        </Button>
        <Button
          variant="outline"
          ml="auto"
          loading={exportAction.isPending}
          onClick={() => exportAction.run(orders)}
        >
          {t('packingList.label')}
        </Button>
        <MoveButtons orders={orders} onMoved={clearSelection} />
      </Group>
    </Paper>
  );
}
