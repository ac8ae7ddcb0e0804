// A button for each status that some of the orders can move to, and the step that confirms it.
import { Button, Group, Text } from '@mantine/core';
import {
  canMoveOrder,
  CARRIER_IDS,
  OPERATOR_TARGET_STATUSES,
  orderShipmentSchema,
  PAGE_SIZE,
  trackingNumberField,
} from '@showcart/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { array } from 'yup';
import { useForm } from '../../appModules.js';
import { Dialog, FormPanel, SelectField, TextField } from '../../components/index.js';
import { ImportTrackingDialog } from './ImportTrackingDialog.jsx';
import { MoveStatus } from './MoveStatus.jsx';
import { useCarrierOptions } from './useCarrierOptions.js';
import { useOrderMove } from './useOrderMove.js';

const shipmentsSchema = orderShipmentSchema
  .pick(['carrier'])
  .shape({ trackingNumbers: array(trackingNumberField) });

function ShipPanel({ orders, onComplete, onClose }) {
  const { t } = useTranslation('orders');
  const carrierOptions = useCarrierOptions();
  const move = useOrderMove('shipped', onComplete);

  function shipOrders({ carrier, trackingNumbers }) {
    const moves = orders.map(({ id, orderNumber }, index) => ({
      orderId: id,
      orderNumber,
      shipment: { carrier, trackingNumber: trackingNumbers[index] },
    }));
    return move.run(moves);
  }

  const form = useForm({
    schema: shipmentsSchema,
    initialValues: { carrier: CARRIER_IDS[0], trackingNumbers: orders.map(() => '') },
    onSubmit: shipOrders,
  });
  const title = t('move.shipped.submit', { count: orders.length });
  return (
    <FormPanel title={title} submitLabel={title} form={form} action={move} onClose={onClose}>
      {!move.error && <MoveStatus move={move} />}
      <SelectField form={form} name="carrier" label={t('carrier')} data={carrierOptions} />
      {orders.map((order, index) => (
        <TextField
          key={order.id}
          form={form}
          name={`trackingNumbers.${index}`}
          label={`${t('trackingNumber')} · ${order.orderNumber}`}
          description={`${order.recipient.name}, ${order.recipient.address.line1}`}
          autoComplete="off"
          data-autofocus
        />
      ))}
    </FormPanel>
  );
}

function MoveDialog({ status, orders, onComplete, onClose }) {
  const { t } = useTranslation('orders');
  const move = useOrderMove(status, onComplete);
  const moves = orders.map(({ id, orderNumber }) => ({ orderId: id, orderNumber }));
  const closeDialog = move.result ? onComplete : onClose;
  return (
    <Dialog title={t(`move.${status}.label`)} isBusy={move.isPending} onClose={closeDialog}>
      <Text>{t(`move.${status}.message`)}</Text>
      <MoveStatus move={move} />
      <Group justify="flex-end" gap={8}>
        <Button variant="default" disabled={move.isPending} onClick={closeDialog}>
          {move.result ? t('move.dismiss') : t('common:cancel')}
        </Button>
        {!move.result && (
          <Button loading={move.isPending} onClick={() => move.run(moves)}>
            {t(`move.${status}.submit`, { count: orders.length })}
          </Button>
        )}
      </Group>
    </Dialog>
  );
}

function MoveStep(props) {
  if (props.status !== 'shipped') return <MoveDialog {...props} />;
  // More than a page of tracking numbers comes from a file.
  return props.orders.length > PAGE_SIZE ? (
    <ImportTrackingDialog onClose={props.onComplete} />
  ) : (
    <ShipPanel {...props} />
  );
}

export function MoveButtons({ orders, onMoved }) {
  const { t } = useTranslation('orders');
  const [request, setRequest] = useState(null);
  const possibleRequests = OPERATOR_TARGET_STATUSES.map((status) => ({
    status,
    orders: orders.filter((order) => canMoveOrder(order.status, status)),
  })).filter((candidate) => candidate.orders.length > 0);

  function completeMove() {
    setRequest(null);
    onMoved?.();
  }

  return (
    <>
      {possibleRequests.map((candidate, index) => (
        <Button
          key={candidate.status}
          variant={index === possibleRequests.length - 1 ? 'filled' : 'outline'}
          onClick={() => setRequest(candidate)}
        >
          {t(`move.${candidate.status}.label`)}
        </Button>
      ))}
      {request && (
        <MoveStep {...request} onComplete={completeMove} onClose={() => setRequest(null)} />
      )}
    </>
  );
}
