import { ErrorCode, getDayKey, ShopError } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction.js';
import { useNow } from '../../hooks/useServerStatus.js';
import { useServices } from '../../hooks/useServices.js';
import { downloadBlob } from '../../services/download.js';
import { readOldestOrdersToShip, readOrdersByNumber } from '../../services/orders.js';
import { UNSHIPPED_STATUSES } from '../../services/queues.js';
import { showToast } from '../../services/toast.js';

/** `run(selectedOrders?)` downloads the packing list of the selection, or of the whole queue. */
export function usePackingListExport() {
  const { t, i18n } = useTranslation('orders');
  const { backend } = useServices();
  const now = useNow();
  return useAction(async (selectedOrders) => {
    // A selection is read again, so an order cancelled since then is not packed.
    const orders = selectedOrders
      ? await readOrdersByNumber(
          backend,
          selectedOrders.map((order) => order.orderNumber),
        )
      : await readOldestOrdersToShip(backend);
    const unshippedOrders = orders.filter((order) => UNSHIPPED_STATUSES.includes(order.status));
    if (unshippedOrders.length === 0)
      throw new ShopError(ErrorCode.NOT_FOUND, { reason: 'nothingToPack' });

    const { writePackingList } = await import('../../files/writeWorkbooks.js');
    const workbook = await writePackingList(unshippedOrders, i18n.language);
    downloadBlob(workbook, `packing-list-${getDayKey(now)}.xlsx`);
    showToast(t('packingList.done', { count: unshippedOrders.length }));
  });
}
