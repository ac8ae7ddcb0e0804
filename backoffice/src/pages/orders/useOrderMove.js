import { MAX_ORDERS_PER_MOVE } from '@showcart/domain';
import { chunk } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useServices.js';
import { showToast } from '../../services/toast.js';

/**
 * `run(moves)` sends `{ orderId, orderNumber, shipment? }` to `status` in batches and tracks
 * `progress`. `onComplete` is called if every order moved; otherwise `result` has the failures.
 */
export function useOrderMove(status, onComplete) {
  const { t } = useTranslation('orders');
  const { runOperatorAction } = useServices();
  const [progress, setProgress] = useState(null);

  async function moveOrders(moves) {
    const failures = [];
    for (const [index, orders] of chunk(moves, MAX_ORDERS_PER_MOVE).entries()) {
      setProgress({ sentCount: index * MAX_ORDERS_PER_MOVE, totalCount: moves.length });
      const result = await runOperatorAction('moveOrders', { status, orders });
      for (const failure of result.failures) {
        failures.push({ ...orders.find(({ orderId }) => orderId === failure.orderId), ...failure });
      }
    }
    return { movedCount: moves.length - failures.length, failures };
  }

  function reportResult({ movedCount, failures }) {
    if (movedCount > 0) showToast(t(`move.${status}.done`, { count: movedCount }));
    if (failures.length === 0) onComplete();
  }

  return { ...useAction(moveOrders, { isErrorInline: true, onSuccess: reportResult }), progress };
}
