// One order, followed live, with the actions that its status allows.
import { Button, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { canTransitionOrder, shipmentCorrectionSchema } from '@showcart/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../appModules.js';
import {
  ConfirmDialog,
  FormPanel,
  QueryState,
  SelectField,
  SidePanel,
  TextField,
} from '../../components/index.js';
import { useOperatorAction } from '../../hooks/useAction.js';
import { useActionForm } from '../../hooks/useActionForm.js';
import { useLiveQuery } from '../../hooks/useSourceQuery.js';
import { MoveButtons } from './MoveButtons.jsx';
import { OrderDetails } from './OrderDetails.jsx';
import { useCarrierOptions } from './useCarrierOptions.js';

function CancelDialog({ order, onClose }) {
  const { t } = useTranslation('orders');
  const { formatWon } = useFormat();
  const action = useOperatorAction('cancelOrder', {
    successMessage: t('cancel.done'),
    onSuccess: onClose,
    isErrorInline: true,
  });
  return (
    <ConfirmDialog
      title={t('cancel.title')}
      message={t(order.total > 0 ? 'cancel.message' : 'cancel.unchargedMessage', {
        amount: formatWon(order.total),
      })}
      confirmLabel={t('cancel.confirm')}
      cancelLabel={t('cancel.keep')}
      action={action}
      onConfirm={() => action.run({ orderId: order.id })}
      onClose={onClose}
    />
  );
}

function CorrectionPanel({ order, onClose }) {
  const { t } = useTranslation('orders');
  const carrierOptions = useCarrierOptions();
  const panel = useActionForm({
    actionName: 'correctShipment',
    schema: shipmentCorrectionSchema,
    createValues: () => ({ orderId: order.id, shipment: order.shipment }),
    onClose,
  });
  return (
    <FormPanel {...panel} title={`${t('correctTracking')} · ${order.orderNumber}`}>
      <SelectField
        form={panel.form}
        name="shipment.carrier"
        label={t('carrier')}
        data={carrierOptions}
      />
      <TextField
        form={panel.form}
        name="shipment.trackingNumber"
        label={t('trackingNumber')}
        data-autofocus
      />
    </FormPanel>
  );
}

export function OrderPanel({ orderId, onClose }) {
  const { t } = useTranslation('orders');
  const query = useLiveQuery({ document: `orders/${orderId}` });
  const [isCancelling, cancellation] = useDisclosure();
  const [isCorrecting, correction] = useDisclosure();
  const order = query.data;

  const footer = order && (
    <Group gap={8} justify="flex-end">
      {canTransitionOrder(order.status, 'cancelled') ? (
        <Button variant="subtle" color="error" mr="auto" onClick={cancellation.open}>
          {t('cancel.label')}
        </Button>
      ) : (
        <Button variant="default" onClick={onClose}>
          {t('backToList')}
        </Button>
      )}
      {order.status === 'shipped' && (
        <Button variant="outline" onClick={correction.open}>
          {t('correctTracking')}
        </Button>
      )}
      <MoveButtons orders={[order]} />
    </Group>
  );
  return (
    <SidePanel title={order?.orderNumber ?? t('order')} footer={footer} onClose={onClose}>
      <QueryState query={query}>
        {() => (order ? <OrderDetails order={order} /> : t('errors:NOT_FOUND'))}
      </QueryState>
      {isCancelling && <CancelDialog order={order} onClose={cancellation.close} />}
      {isCorrecting && <CorrectionPanel order={order} onClose={correction.close} />}
    </SidePanel>
  );
}
